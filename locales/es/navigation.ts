export default {
  tabs: {
    home: 'Inicio',
    appraisals: '{{Appraisals}}',
    schedule: 'Agenda',
    tracking: 'Seguimiento',
  },
  menu: {
    open: 'Abrir menú',
    title: 'Menú',
    syncStatus: 'Sincronización',
    profile: 'Perfil',
    changePassword: 'Cambiar contraseña',
    privacy: 'Privacidad',
    signOut: 'Cerrar sesión',
  },
  notifications: 'Notificaciones',
  unreadNotifications_one: 'Notificaciones, {{count}} sin leer',
  unreadNotifications_other: 'Notificaciones, {{count}} sin leer',
  sync: {
    offline: 'Trabajando sin conexión',
    syncing: 'Sincronizando',
    synced: 'Todo sincronizado',
    pending_one: '{{count}} cambio por enviar',
    pending_other: '{{count}} cambios por enviar',
    failed_one: '{{count}} cambio no se envió',
    failed_other: '{{count}} cambios no se enviaron',
  },
  notFound: {
    title: 'Esta página no existe',
    message: 'El enlace está incompleto o ya no es válido.',
    action: 'Ir al inicio',
  },
};
