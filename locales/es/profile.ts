export default {
  title: 'Perfil',
  account: 'Cuenta',
  email: 'Correo',
  bank: 'Banco',
  language: 'Idioma',
  appearance: 'Apariencia',
  preferences: 'Preferencias',
  theme: { system: 'Sistema', light: 'Clara', dark: 'Oscura' },
  signOut: 'Cerrar sesión',
  version: 'Lindero {{version}}',
  password: {
    title: 'Cambiar contraseña',
    intro: 'Al cambiarla se cierra tu sesión en los demás dispositivos. Aquí sigues dentro.',
    currentPassword: 'Contraseña actual',
    newPassword: 'Contraseña nueva',
    confirmation: 'Repite la contraseña nueva',
    hint: 'Al menos {{minimum}} caracteres. Una frase es fácil de recordar.',
    save: 'Guardar contraseña',
    saved: 'Contraseña cambiada',
    errors: {
      required: 'Escribe tu contraseña actual.',
      tooShort: 'Usa al menos {{minimum}} caracteres.',
      tooLong: 'Usa {{maximum}} caracteres o menos.',
      unchanged: 'Elige una distinta de la actual.',
      mismatch: 'Las contraseñas no coinciden.',
    },
  },
  privacy: {
    title: 'Privacidad',
    intro:
      'Lindero es una herramienta de trabajo de la empresa de valuación que creó tu cuenta. Esa empresa es la responsable de los datos.',
    data: {
      title: 'Qué se guarda',
      text: 'Tu nombre, correo y rol; y de cada inmueble, el formulario, las fotos, los documentos, las visitas y los datos del cliente. Cada cambio de etapa registra quién lo hizo y cuándo. El servidor anota las solicitudes que recibe, para su seguridad y soporte.',
    },
    location: {
      title: 'Ubicación',
      text: 'Se lee cuando capturas la ubicación de un inmueble y, si ya diste permiso, al tomar una foto. De una foto de la galería se guardan la fecha y el lugar que traiga. Nunca se lee en segundo plano.',
    },
    camera: {
      title: 'Cámara y archivos',
      text: 'La app solo recibe las fotos que tomas y los archivos que eliges. No usa el micrófono ni tus contactos.',
    },
    access: {
      title: 'Quién ve qué',
      text: 'Quien hace la visita ve solo sus asignaciones. Cada especialista ve las suyas y las que aún no tienen especialista. El banco ve el avance y la foto principal de sus solicitudes y, tras la entrega, el valor y el informe.',
    },
    device: {
      title: 'En este teléfono',
      text: 'Se guarda una copia para trabajar sin señal. Al cerrar sesión se borra, salvo el trabajo sin enviar, que espera a que vuelvas a entrar.',
    },
    thirdParties: {
      title: 'Terceros',
      text: 'No hay publicidad ni analítica. El mapa lo sirve Google Maps, que recibe la zona que estás viendo.',
    },
    rights: {
      title: 'Tus derechos',
      text: 'Para consultar, corregir o eliminar tus datos, o saber cuánto tiempo se conservan, escribe a quien administra Lindero en la empresa de valuación.',
    },
  },
};
