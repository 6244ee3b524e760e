export default {
  title: 'Notificaciones',
  unread: 'Sin leer',
  unreadCount_one: '{{formattedCount}} sin leer',
  unreadCount_other: '{{formattedCount}} sin leer',
  markRead: 'Marcar como leída',
  markAllRead: 'Marcar todas como leídas',
  emptyTitle: 'No hay notificaciones',
  emptyMessage: 'Aquí verás las novedades de tus {{appraisals}}.',
  refresh: 'Buscar novedades',
  olderFailed: 'No se cargaron las más antiguas',
  unavailable: '{{ThisAppraisal}} ya no está disponible.',
  dismiss: 'Cerrar aviso',
};
