export default {
  "title": "Sincronización",
  "state": {
    "synced": "Todo está al día",
    "syncing": "Sincronizando…",
    "offline": "Sin conexión",
    "pending": "Hay cambios por enviar",
    "stopped": "Algunos cambios necesitan tu atención",
    "error": "No se pudo sincronizar"
  },
  "lastSync": "Última sincronización: {{date}}",
  "neverSynced": "Aún no se sincroniza",
  "counts": {
    "pending": "Por enviar",
    "failed": "Con error",
    "rejected": "Rechazados"
  },
  "syncNow": "Sincronizar ahora",
  "retryAll": "Reintentar todo",
  "uploading": "Subiendo {{sent}} de {{total}}",
  "downloading": "Descargando {{appraisals}}: {{received}} de {{total}}",
  "empty": {
    "title": "Nada por enviar",
    "message": "Lo que hagas sin señal aparecerá aquí hasta que llegue al servidor."
  },
  "rejected": "Rechazado",
  "attempt": "Intento {{attempts}} de {{maxAttempts}}: {{reason}}",
  "reapply": "Volver a aplicar",
  "reapplyAll": "Volver a aplicar todo",
  "reapplied": "Se volvió a aplicar",
  "discardAll": "Descartar rechazados",
  "discard": {
    "title_one": "¿Descartar este cambio?",
    "title_other": "¿Descartar {{count}} cambios?",
    "message": "Se borra de este teléfono, con sus fotos o archivos. No se puede deshacer."
  },
  "storage": {
    "title": "Espacio en este teléfono",
    "unsent": "Archivos por enviar",
    "cached": "Archivos para ver sin conexión",
    "records": "{{Appraisals}} y formularios"
  },
  "change": {
    "form_one": "Formulario: {{count}} campo",
    "form_other": "Formulario: {{count}} campos",
    "location": "Ubicación",
    "photo": "Foto nueva: {{category}}",
    "photoDeleted": "Foto eliminada",
    "photoDetails": "Foto editada",
    "photoOrder": "Orden de las fotos",
    "mainPhoto": "Foto principal",
    "document": "Documento: {{fileName}}",
    "documentDeleted": "Documento eliminado",
    "documentDetails": "Documento editado",
    "documentReview": "Revisión de un documento",
    "visit": {
      "planned": "Visita: {{date}}",
      "done": "Visita realizada: {{date}}",
      "cancelled": "Visita cancelada: {{date}}"
    },
    "submit": "Envío a revisión",
    "approve": "Aprobación",
    "return": "Devolución"
  },
  "signOut": {
    "title": "¿Cerrar sesión?",
    "message": "Se borrarán de este teléfono los datos descargados. Todo tu trabajo ya está en el servidor.",
    "unsentTitle_one": "Tienes {{count}} cambio sin enviar",
    "unsentTitle_other": "Tienes {{count}} cambios sin enviar",
    "unsentMessage": "Nadie más los verá hasta que vuelvas a iniciar sesión en este teléfono. No desinstales la app.",
    "offline": "Estás sin conexión y la necesitarás para volver a entrar.",
    "syncFirst": "Sincronizar primero",
    "confirm": "Cerrar sesión",
    "confirmAnyway": "Cerrar sesión de todos modos"
  }
};
