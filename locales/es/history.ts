export default {
  stages: 'Etapas',
  backOffice: 'Oficina',
  visitCancelled: 'Visita cancelada',
  withRound: '{{title}} · ronda {{reviewRound}}',
  stage: {
    assigned: 'Asignad{{o}}',
    scheduled: 'Visita agendada',
    visited: 'Visita realizada',
    in_review: 'Enviad{{o}} a revisión',
    returned: 'Devuelt{{o}}',
    approved: 'Aprobad{{o}}',
    delivered: 'Entregad{{o}} al banco',
  },
  overwritten: {
    title: 'Campos sobrescritos',
    explanation: 'Se editaron en dos dispositivos. Quedó la edición más reciente.',
    kept: 'Quedó: {{value}}',
    lost: 'Se reemplazó: {{value}}',
  },
};
