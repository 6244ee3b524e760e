export default {
  titleWithCode: 'Informe {{code}}',
  open: 'Ver informe en PDF',
  preparing: 'Preparando el informe',
  draft: 'Es un borrador hasta que se apruebe.',
  unsentChanges: 'Aún no incluye los cambios que faltan por enviar.',
  outdatedCopy: 'Sin conexión. Esta copia es anterior a los últimos cambios.',
  offlineTitle: 'El informe necesita conexión',
  offlineMessage: 'Una vez descargado podrás abrirlo sin señal.',
  unavailableTitle: 'El informe no está disponible',
  unavailableMessage: 'Aún no se ha entregado, o ya no tienes acceso a {{thisAppraisal}}.',
};
