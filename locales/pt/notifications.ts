import type es from '../es/notifications';

export default {
  title: 'Notificações',
  unread: 'Não lida',
  unreadCount_one: '{{formattedCount}} não lida',
  unreadCount_other: '{{formattedCount}} não lidas',
  markRead: 'Marcar como lida',
  markAllRead: 'Marcar todas como lidas',
  emptyTitle: 'Nenhuma notificação',
  emptyMessage: 'As novidades das suas avaliações aparecem aqui.',
  refresh: 'Buscar novidades',
  olderFailed: 'As mais antigas não foram carregadas',
  unavailable: 'Esta avaliação não está mais disponível.',
  dismiss: 'Fechar aviso',
} satisfies typeof es;
