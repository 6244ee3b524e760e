import type es from '../es/appraisal';

export default {
  title: 'Avaliação',
  emptyValue: '(vazio)',
  notOnPhone: 'É preciso conexão para abri-la',
  notFound: {
    title: 'Não está mais disponível',
    message: 'Esta avaliação foi cancelada ou passou para outra pessoa.',
    action: 'Ir para o início',
  },
  tabs: {
    form: 'Formulário',
    photos: 'Fotos',
    location: 'Localização',
    documents: 'Documentos',
    history: 'Histórico',
  },
  stageDate: {
    assigned: 'Sem vistoria desde {{date}}',
    scheduled: 'Vistoria em {{date}}',
    visited: 'Vistoria realizada em {{date}}',
    in_review: 'Em revisão desde {{date}}',
    returned: 'Devolvida em {{date}}',
    approved: 'Aprovada em {{date}}',
    delivered: 'Entregue em {{date}}',
  },
  actions: {
    scheduleVisit: 'Agendar vistoria',
    editVisit: 'Editar vistoria',
    openReport: 'Ver laudo',
  },
  notice: {
    unsent_one: '{{count}} alteração não foi enviada',
    unsent_other: '{{count}} alterações não foram enviadas',
    returnedBy: 'Devolvida por {{name}}',
    in_review: 'Somente leitura enquanto está em revisão.',
    approved: 'Somente leitura: já foi aprovada.',
    delivered: 'Somente leitura: já foi entregue ao banco.',
    notSubmitted: 'Somente leitura: o trabalho de campo está em andamento.',
    offline: 'Sem conexão · tudo fica salvo neste telefone',
  },
  assignment: {
    title: 'Dados da solicitação',
    address: 'Endereço',
    client: 'Cliente',
    phone: 'Telefone',
    taxId: 'CPF ou CNPJ',
    bank: 'Banco',
    loanNumber: 'Contrato',
    dueDate: 'Prazo',
    appraiser: 'Avaliador',
  },
} satisfies typeof es;
