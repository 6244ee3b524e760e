import type es from '../es/home';

export default {
  greeting: {
    morning: 'Bom dia, {{name}}',
    afternoon: 'Boa tarde, {{name}}',
    evening: 'Boa noite, {{name}}',
  },
  nextVisit: {
    label: 'Próxima vistoria',
    inMinutes: 'Próxima vistoria · em {{minutes}} min',
    inProgress: 'Vistoria em andamento',
    open: 'Abrir avaliação',
  },
  counts: {
    assigned: 'A agendar',
    visited: 'A enviar',
    returned: 'Devolvidas',
  },
  todayVisits: 'Vistorias de hoje',
  attention: {
    title: 'Precisa da sua atenção',
    comment: '“{{comment}}”',
    needsVisit: 'Falta agendar a vistoria',
    visitOn: 'Vistoria: {{date}}',
    needsSubmit: 'Falta enviar para revisão',
    visitUnmarked: 'Vistoria não marcada',
    showMore: 'Ver mais',
  },
  lastSynced: 'Última sincronização: {{time}}',
  empty: {
    title: 'Nenhuma avaliação atribuída',
    message: 'Elas aparecem aqui quando seu escritório atribuir trabalho a você.',
    action: 'Buscar novidades',
  },
} satisfies typeof es;
