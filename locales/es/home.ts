export default {
  greeting: {
    morning: 'Buenos días, {{name}}',
    afternoon: 'Buenas tardes, {{name}}',
    evening: 'Buenas noches, {{name}}',
  },
  nextVisit: {
    label: 'Próxima visita',
    inMinutes: 'Próxima visita · en {{minutes}} min',
    inProgress: 'Visita en curso',
    open: 'Abrir {{appraisal}}',
  },
  counts: {
    assigned: 'Por agendar',
    visited: 'Por enviar',
    returned: 'Devuelt{{o}}s',
  },
  todayVisits: 'Visitas de hoy',
  attention: {
    title: 'Requiere tu atención',
    comment: '«{{comment}}»',
    needsVisit: 'Falta agendar la visita',
    visitOn: 'Visita: {{date}}',
    needsSubmit: 'Falta enviar a revisión',
    visitUnmarked: 'Visita sin marcar',
    showMore: 'Ver más',
  },
  lastSynced: 'Última sincronización: {{time}}',
  empty: {
    title: 'No tienes {{appraisals}} asignad{{o}}s',
    message: 'Aparecerán aquí cuando tu oficina te asigne trabajo.',
    action: 'Buscar novedades',
  },
};
