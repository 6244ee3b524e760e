import type es from '../es/profile';

export default {
  title: 'Perfil',
  account: 'Conta',
  email: 'E-mail',
  bank: 'Banco',
  language: 'Idioma',
  appearance: 'Aparência',
  preferences: 'Preferências',
  theme: { system: 'Sistema', light: 'Clara', dark: 'Escura' },
  signOut: 'Sair',
  version: 'Lindero {{version}}',
  password: {
    title: 'Alterar senha',
    intro: 'A alteração encerra sua sessão nos outros aparelhos. Neste, ela continua aberta.',
    currentPassword: 'Senha atual',
    newPassword: 'Nova senha',
    confirmation: 'Repita a nova senha',
    hint: 'Pelo menos {{minimum}} caracteres. Uma frase é fácil de lembrar.',
    save: 'Salvar senha',
    saved: 'Senha alterada',
    errors: {
      required: 'Digite sua senha atual.',
      tooShort: 'Use pelo menos {{minimum}} caracteres.',
      tooLong: 'Use no máximo {{maximum}} caracteres.',
      unchanged: 'Escolha uma diferente da atual.',
      mismatch: 'As senhas não coincidem.',
    },
  },
  privacy: {
    title: 'Privacidade',
    intro:
      'O Lindero é uma ferramenta de trabalho da empresa de avaliação que criou sua conta. Essa empresa é a controladora dos dados.',
    data: {
      title: 'O que é guardado',
      text: 'Seu nome, e-mail e função; e, de cada imóvel, o formulário, as fotos, os documentos, as vistorias e os dados do cliente. Cada mudança de etapa registra quem a fez e quando. O servidor registra as solicitações que recebe, para segurança e suporte.',
    },
    location: {
      title: 'Localização',
      text: 'É lida quando você captura a localização de um imóvel e, se já deu permissão, ao tirar uma foto. De uma foto da galeria, ficam a data e o local que ela trouxer. Nunca é lida em segundo plano.',
    },
    camera: {
      title: 'Câmera e arquivos',
      text: 'O app recebe apenas as fotos que você tira e os arquivos que escolhe. Não usa o microfone nem seus contatos.',
    },
    access: {
      title: 'Quem vê o quê',
      text: 'Quem faz a vistoria vê apenas suas atribuições. Cada especialista vê as suas e as que ainda não têm especialista. O banco vê o andamento e a foto principal dos seus pedidos e, após a entrega, o valor e o laudo.',
    },
    device: {
      title: 'Neste celular',
      text: 'Uma cópia fica guardada para você trabalhar sem sinal. Ao sair, ela é apagada, exceto o trabalho não enviado, que espera você entrar de novo.',
    },
    thirdParties: {
      title: 'Terceiros',
      text: 'Não há publicidade nem análise de uso. O mapa é fornecido pelo Google Maps, que recebe a área que você está vendo.',
    },
    rights: {
      title: 'Seus direitos',
      text: 'Para consultar, corrigir ou excluir seus dados, ou saber por quanto tempo são mantidos, escreva para quem administra o Lindero na empresa de avaliação.',
    },
  },
} satisfies typeof es;
