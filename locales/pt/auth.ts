import type es from '../es/auth';

export default {
  tagline: 'Avaliações em campo',
  title: 'Acesse sua conta',
  email: 'E-mail',
  password: 'Senha',
  submit: 'Entrar',
  emailInvalid: 'Digite um e-mail completo, como nome@empresa.com',
  passwordRequired: 'Digite sua senha',
  forgotPassword: 'Esqueceu a senha?',
  forgotPasswordHelp:
    'Peça uma nova senha ao administrador da sua empresa. O trabalho não enviado continua neste celular e será enviado quando você entrar de novo.',
  offline:
    'Sem conexão com o servidor. Você precisa de internet para entrar; depois pode trabalhar sem sinal.',
  rateLimited_one: 'Muitas tentativas. Tente de novo em {{count}} minuto.',
  rateLimited_other: 'Muitas tentativas. Tente de novo em {{count}} minutos.',
  sessionExpired:
    'Sua sessão expirou. Entre de novo; o trabalho não enviado continua neste celular.',
} satisfies typeof es;
