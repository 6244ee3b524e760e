export default {
  capture: 'Capturar ubicación',
  recapture: 'Capturar de nuevo',
  placeManually: 'Colocar el pin a mano',
  confirm: 'Confirmar ubicación',
  saved: 'Ubicación guardada',
  map: 'Mapa del inmueble',
  noMap: 'Mapa no disponible. Las coordenadas se guardan igual.',
  empty: {
    title: 'Aún no hay ubicación',
    message: 'Párate frente al inmueble, a cielo abierto. El GPS funciona sin señal.',
    readOnlyMessage: 'Aparecerá aquí cuando el {{appraiser}} la capture.',
  },
  capturing: {
    searching: 'Buscando señal GPS',
    improving: 'Mejorando la precisión',
    secondsLeft: '{{seconds}} s',
    useReading: 'Usar esta lectura',
  },
  accuracy: 'Precisión ±{{meters}} m',
  accuracyUnknown: 'Precisión desconocida',
  unconfirmed: 'Sin confirmar',
  source: {
    gps: 'GPS',
    adjusted: 'Ajustada',
    manual: 'Manual',
  },
  placeHint: 'Toca el mapa donde está el inmueble.',
  adjustHint: 'Arrastra el pin o muévelo {{meters}} m con las flechas.',
  adjustHintWithoutMap: 'Cada flecha mueve el pin {{meters}} m.',
  nudge: {
    north: 'Mover al norte',
    south: 'Mover al sur',
    west: 'Mover al oeste',
    east: 'Mover al este',
  },
  problem: {
    denied: {
      title: 'Lindero no tiene permiso de ubicación',
      message:
        'El banco necesita las coordenadas del inmueble. Permite el acceso en Ajustes, o coloca el pin a mano y quedará marcado como manual.',
    },
    services_off: {
      title: 'La ubicación del teléfono está apagada',
      message: 'Enciéndela en los ajustes rápidos o de privacidad del teléfono y captura de nuevo.',
    },
    approximate: {
      title: 'Solo hay ubicación aproximada',
      message:
        'Puede fallar por kilómetros. Activa la ubicación precisa en Ajustes y captura de nuevo.',
    },
    timeout: {
      title: 'Sin señal GPS en {{seconds}} segundos',
      message: 'Sal a un lugar abierto y captura de nuevo, o coloca el pin a mano.',
    },
    failed: {
      title: 'El GPS no respondió',
      message: 'Captura de nuevo, o coloca el pin a mano.',
    },
  },
  warning: {
    lowAccuracy: 'Precisión baja: el margen de error supera los {{meters}} m.',
    outsideCountry: 'El pin está fuera del país del banco.',
    mocked: 'La lectura vino de una app de ubicación simulada.',
  },
  coordinates: {
    title: 'Escribir coordenadas',
    lat: 'Latitud',
    lng: 'Longitud',
    hint: 'En grados decimales. El sur y el oeste llevan signo menos. Puedes pegar ambas en Latitud.',
    invalid: 'Escribe un número entre -{{limit}} y {{limit}}',
    apply: 'Colocar pin',
  },
};
