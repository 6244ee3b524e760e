export default {
  title: 'Notificaciones',
  unread: 'Sin leer',
  markRead: 'Marcar como leída',
  markAllRead: 'Marcar todas como leídas',
  allRead: 'Todas marcadas como leídas',
  emptyTitle: 'No hay notificaciones',
  emptyMessage: 'Aquí verás las novedades de tus {{appraisals}}.',
  refresh: 'Buscar novedades',
  olderFailed: 'No se cargaron las más antiguas',
  unavailable: '{{ThisAppraisal}} ya no está disponible.',
  dismiss: 'Cerrar aviso',
};
