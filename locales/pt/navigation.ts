import type es from '../es/navigation';

export default {
  tabs: {
    home: 'Início',
    appraisals: 'Avaliações',
    schedule: 'Agenda',
    tracking: 'Acompanhamento',
  },
  menu: {
    open: 'Abrir menu',
    title: 'Menu',
    syncStatus: 'Sincronização',
    profile: 'Perfil',
    changePassword: 'Alterar senha',
    privacy: 'Privacidade',
    signOut: 'Sair',
  },
  notifications: 'Notificações',
  unreadNotifications_one: 'Notificações, {{count}} não lida',
  unreadNotifications_other: 'Notificações, {{count}} não lidas',
  sync: {
    offline: 'Trabalhando sem conexão',
    syncing: 'Sincronizando',
    synced: 'Tudo sincronizado',
    pending_one: '{{count}} alteração a enviar',
    pending_other: '{{count}} alterações a enviar',
    failed_one: '{{count}} alteração não foi enviada',
    failed_other: '{{count}} alterações não foram enviadas',
  },
  notFound: {
    title: 'Esta página não existe',
    message: 'O link está incompleto ou não é mais válido.',
    action: 'Ir para o início',
  },
} satisfies typeof es;
