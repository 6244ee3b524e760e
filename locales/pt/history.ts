import type es from '../es/history';

export default {
  stages: 'Etapas',
  backOffice: 'Escritório',
  visitCancelled: 'Vistoria cancelada',
  withRound: '{{title}} · rodada {{reviewRound}}',
  stage: {
    assigned: 'Atribuída',
    scheduled: 'Vistoria agendada',
    visited: 'Vistoria realizada',
    in_review: 'Enviada para revisão',
    returned: 'Devolvida',
    approved: 'Aprovada',
    delivered: 'Entregue ao banco',
  },
  overwritten: {
    title: 'Campos sobrescritos',
    explanation: 'Foram editados em dois aparelhos. Ficou a edição mais recente.',
    kept: 'Ficou: {{value}}',
    lost: 'Substituído: {{value}}',
  },
} satisfies typeof es;
