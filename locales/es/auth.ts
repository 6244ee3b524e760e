export default {
  tagline: '{{Appraisals}} en campo',
  title: 'Inicia sesión',
  email: 'Correo',
  password: 'Contraseña',
  submit: 'Entrar',
  emailInvalid: 'Escribe un correo completo, como nombre@empresa.com',
  passwordRequired: 'Escribe tu contraseña',
  forgotPassword: '¿Olvidaste tu contraseña?',
  forgotPasswordHelp:
    'Pide una contraseña nueva al administrador de tu empresa. El trabajo sin enviar sigue en este teléfono y se enviará cuando vuelvas a entrar.',
  offline:
    'No hay conexión con el servidor. Necesitas internet para iniciar sesión; después puedes trabajar sin señal.',
  rateLimited_one: 'Demasiados intentos. Vuelve a intentar en {{count}} minuto.',
  rateLimited_other: 'Demasiados intentos. Vuelve a intentar en {{count}} minutos.',
  sessionExpired: 'Tu sesión venció. Entra de nuevo; el trabajo sin enviar sigue en este teléfono.',
};
