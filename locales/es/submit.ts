export default {
  "title": "Antes de enviar",
  "readyTitle": "Todo listo para enviar",
  "ready": "Todo listo",
  "missingCount_one": "Falta {{count}} requisito",
  "missingCount_other": "Faltan {{count}} requisitos",
  "showChecklist": "Ver lista",
  "submit": "Enviar a revisión",
  "confirm": "Enviar ahora",
  "lockWarning": "Después de enviar no podrás editar, a menos que te l{{o}} devuelvan.",
  "commentLabel": "¿Qué corregiste? (opcional)",
  "unmet": {
    "visit": "Marca la visita como realizada",
    "fields_one": "Completa {{count}} campo del formulario",
    "fields_other": "Completa {{count}} campos del formulario",
    "photoCount": "Se requieren al menos {{minimumCount}} fotos",
    "photoCountDetail": "Tienes {{actualCount}}",
    "facadePhoto": "Agrega una foto de la fachada",
    "mainPhoto": "Elige la foto principal",
    "location": "Captura la ubicación",
    "locationDetail": "Aún no hay coordenadas",
    "document": "Adjunta: {{name}}",
    "documentDetail": "El banco lo solicita"
  },
  "met": {
    "visit": "Visita realizada",
    "form": "Formulario completo",
    "photoCount": "Fotos suficientes",
    "mainPhoto": "Foto de fachada y foto principal",
    "location": "Ubicación capturada",
    "documents": "Documentos solicitados"
  },
  "visit": {
    "markDone": "Visita realizada",
    "title": "¿Ya hiciste la visita?",
    "message": "Agendada: {{date}}. El banco verá el avance y no se puede deshacer.",
    "confirm": "Sí, ya la hice",
    "saved": "Visita marcada como realizada"
  },
  "pending": {
    "submit": "En espera de envío",
    "approve": "Aprobación en espera de envío",
    "return": "Devolución en espera de envío",
    "online": "Sale cuando termine de subir lo anterior",
    "offline": "Saldrá cuando haya señal",
    "withdraw": "Deshacer"
  }
};
