import type es from '../es/submit';

export default {
  "title": "Antes de enviar",
  "readyTitle": "Tudo pronto para enviar",
  "ready": "Tudo pronto",
  "missingCount_one": "Falta {{count}} requisito",
  "missingCount_other": "Faltam {{count}} requisitos",
  "showChecklist": "Ver lista",
  "submit": "Enviar para revisão",
  "confirm": "Enviar agora",
  "lockWarning": "Depois de enviar você não poderá editar, a menos que ela seja devolvida.",
  "commentLabel": "O que você corrigiu? (opcional)",
  "unmet": {
    "visit": "Marque a vistoria como realizada",
    "fields_one": "Complete {{count}} campo do formulário",
    "fields_other": "Complete {{count}} campos do formulário",
    "photoCount": "São necessárias pelo menos {{minimumCount}} fotos",
    "photoCountDetail": "Você tem {{actualCount}}",
    "facadePhoto": "Adicione uma foto da fachada",
    "mainPhoto": "Escolha a foto principal",
    "location": "Capture a localização",
    "locationDetail": "Ainda não há coordenadas",
    "document": "Anexe: {{name}}",
    "documentDetail": "O banco solicita"
  },
  "met": {
    "visit": "Vistoria realizada",
    "form": "Formulário completo",
    "photoCount": "Fotos suficientes",
    "mainPhoto": "Foto da fachada e foto principal",
    "location": "Localização capturada",
    "documents": "Documentos solicitados"
  },
  "visit": {
    "markDone": "Vistoria realizada",
    "title": "Você já fez a vistoria?",
    "message": "Agendada: {{date}}. O banco verá o avanço e não é possível desfazer.",
    "confirm": "Sim, já fiz",
    "saved": "Vistoria marcada como realizada"
  },
  "pending": {
    "submit": "Aguardando envio",
    "approve": "Aprovação aguardando envio",
    "return": "Devolução aguardando envio",
    "online": "Segue quando o restante terminar de subir",
    "offline": "Seguirá quando houver sinal",
    "withdraw": "Desfazer"
  }
} satisfies typeof es;
