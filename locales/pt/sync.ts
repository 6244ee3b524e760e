import type es from '../es/sync';

export default {
  "title": "Sincronização",
  "state": {
    "synced": "Tudo em dia",
    "syncing": "Sincronizando…",
    "offline": "Sem conexão",
    "pending": "Há alterações a enviar",
    "stopped": "Algumas alterações precisam da sua atenção",
    "error": "Não foi possível sincronizar"
  },
  "lastSync": "Última sincronização: {{date}}",
  "neverSynced": "Ainda não sincronizou",
  "counts": {
    "pending": "A enviar",
    "failed": "Com erro",
    "rejected": "Recusadas"
  },
  "syncNow": "Sincronizar agora",
  "retryAll": "Tentar tudo de novo",
  "uploading": "Enviando {{sent}} de {{total}}",
  "downloading": "Baixando avaliações: {{received}} de {{total}}",
  "empty": {
    "title": "Nada a enviar",
    "message": "O que você fizer sem sinal aparece aqui até chegar ao servidor."
  },
  "rejected": "Recusada",
  "attempt": "Tentativa {{attempts}} de {{maxAttempts}}: {{reason}}",
  "reapply": "Aplicar de novo",
  "reapplyAll": "Aplicar tudo de novo",
  "reapplied": "Aplicado de novo",
  "discardAll": "Descartar recusadas",
  "discard": {
    "title_one": "Descartar esta alteração?",
    "title_other": "Descartar {{count}} alterações?",
    "message": "Será apagado deste telefone, com as fotos ou arquivos. Não é possível desfazer."
  },
  "storage": {
    "title": "Espaço neste telefone",
    "unsent": "Arquivos a enviar",
    "cached": "Arquivos para ver sem conexão",
    "records": "Avaliações e formulários"
  },
  "change": {
    "form_one": "Formulário: {{count}} campo",
    "form_other": "Formulário: {{count}} campos",
    "location": "Localização",
    "photo": "Foto nova: {{category}}",
    "photoDeleted": "Foto excluída",
    "photoDetails": "Foto editada",
    "photoOrder": "Ordem das fotos",
    "mainPhoto": "Foto principal",
    "document": "Documento: {{fileName}}",
    "documentDeleted": "Documento excluído",
    "documentDetails": "Documento editado",
    "documentReview": "Revisão de um documento",
    "visit": {
      "planned": "Vistoria: {{date}}",
      "done": "Vistoria realizada: {{date}}",
      "cancelled": "Vistoria cancelada: {{date}}"
    },
    "submit": "Envio para revisão",
    "approve": "Aprovação",
    "return": "Devolução"
  },
  "signOut": {
    "title": "Sair da conta?",
    "message": "Os dados baixados serão apagados deste telefone. Todo o seu trabalho já está no servidor.",
    "unsentTitle_one": "Você tem {{count}} alteração não enviada",
    "unsentTitle_other": "Você tem {{count}} alterações não enviadas",
    "unsentMessage": "Ninguém mais verá isso até você entrar de novo neste telefone. Não desinstale o app.",
    "offline": "Você está sem conexão e vai precisar dela para entrar de novo.",
    "syncFirst": "Sincronizar primeiro",
    "confirm": "Sair",
    "confirmAnyway": "Sair mesmo assim"
  }
} satisfies typeof es;
