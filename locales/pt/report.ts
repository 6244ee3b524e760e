import type es from '../es/report';

export default {
  titleWithCode: 'Laudo {{code}}',
  open: 'Ver laudo em PDF',
  preparing: 'Preparando o laudo',
  draft: 'É uma minuta até a aprovação.',
  unsentChanges: 'Ainda não inclui as alterações que faltam enviar.',
  outdatedCopy: 'Sem conexão. Esta cópia é anterior às últimas alterações.',
  offlineTitle: 'O laudo precisa de conexão',
  offlineMessage: 'Depois de baixado, ele abre mesmo sem sinal.',
  unavailableTitle: 'O laudo não está disponível',
  unavailableMessage: 'Ele ainda não foi entregue, ou você não tem mais acesso a esta avaliação.',
} satisfies typeof es;
