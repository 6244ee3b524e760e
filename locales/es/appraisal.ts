export default {
  "title": "{{Appraisal}}",
  "emptyValue": "(vacío)",
  "notOnPhone": "Necesitas conexión para abrirl{{o}}",
  "notFound": {
    "title": "Ya no está disponible",
    "message": "Se canceló {{thisAppraisal}} o pasó a otra persona.",
    "action": "Ir al inicio"
  },
  "tabs": {
    "form": "Formulario",
    "photos": "Fotos",
    "location": "Ubicación",
    "documents": "Documentos",
    "history": "Historial"
  },
  "stageDate": {
    "assigned": "Sin visita desde el {{date}}",
    "scheduled": "Visita el {{date}}",
    "visited": "Visita realizada el {{date}}",
    "in_review": "En revisión desde el {{date}}",
    "returned": "Devuelt{{o}} el {{date}}",
    "approved": "Aprobad{{o}} el {{date}}",
    "delivered": "Entregad{{o}} el {{date}}"
  },
  "actions": {
    "scheduleVisit": "Agendar visita",
    "editVisit": "Editar visita",
    "openReport": "Ver informe"
  },
  "notice": {
    "unsent_one": "{{count}} cambio no se envió",
    "unsent_other": "{{count}} cambios no se enviaron",
    "returnedBy": "Devuelt{{o}} por {{name}}",
    "in_review": "Solo lectura mientras está en revisión.",
    "approved": "Solo lectura: ya está aprobad{{o}}.",
    "delivered": "Solo lectura: ya se entregó al banco.",
    "notSubmitted": "Solo lectura: el trabajo de campo sigue en curso.",
    "offline": "Sin conexión · todo se guarda en este teléfono"
  },
  "assignment": {
    "title": "Datos de la solicitud",
    "address": "Dirección",
    "client": "Cliente",
    "phone": "Teléfono",
    "taxId": "Identificación",
    "bank": "Banco",
    "loanNumber": "Crédito",
    "dueDate": "Fecha límite",
    "appraiser": "{{Appraiser}}"
  }
};
