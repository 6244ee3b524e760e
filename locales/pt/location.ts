import type es from '../es/location';

export default {
  capture: 'Capturar localização',
  recapture: 'Capturar de novo',
  placeManually: 'Colocar o pino manualmente',
  confirm: 'Confirmar localização',
  saved: 'Localização salva',
  map: 'Mapa do imóvel',
  noMap: 'Mapa indisponível. As coordenadas são salvas mesmo assim.',
  empty: {
    title: 'Ainda sem localização',
    message: 'Fique em frente ao imóvel, a céu aberto. O GPS funciona sem sinal.',
    readOnlyMessage: 'Ela aparece aqui quando o avaliador capturar.',
  },
  capturing: {
    searching: 'Procurando sinal de GPS',
    improving: 'Melhorando a precisão',
    secondsLeft: '{{seconds}} s',
    useReading: 'Usar esta leitura',
  },
  accuracy: 'Precisão ±{{meters}} m',
  accuracyUnknown: 'Precisão desconhecida',
  unconfirmed: 'Não confirmada',
  source: {
    gps: 'GPS',
    adjusted: 'Ajustada',
    manual: 'Manual',
  },
  placeHint: 'Toque no mapa onde fica o imóvel.',
  adjustHint: 'Arraste o pino ou mova {{meters}} m com as setas.',
  adjustHintWithoutMap: 'Cada seta move o pino {{meters}} m.',
  nudge: {
    north: 'Mover para o norte',
    south: 'Mover para o sul',
    west: 'Mover para o oeste',
    east: 'Mover para o leste',
  },
  problem: {
    denied: {
      title: 'O Lindero não tem permissão de localização',
      message:
        'O banco precisa das coordenadas do imóvel. Permita o acesso em Ajustes, ou coloque o pino você mesmo e ele ficará marcado como manual.',
    },
    services_off: {
      title: 'A localização do celular está desligada',
      message: 'Ligue nos ajustes rápidos ou de privacidade do celular e capture de novo.',
    },
    approximate: {
      title: 'Só há localização aproximada',
      message:
        'Ela pode errar por quilômetros. Ative a localização precisa em Ajustes e capture de novo.',
    },
    timeout: {
      title: 'Sem sinal de GPS em {{seconds}} segundos',
      message: 'Vá para um lugar aberto e capture de novo, ou coloque o pino manualmente.',
    },
    failed: {
      title: 'O GPS não respondeu',
      message: 'Capture de novo, ou coloque o pino manualmente.',
    },
  },
  warning: {
    lowAccuracy: 'Precisão baixa: a margem de erro passa de {{meters}} m.',
    outsideCountry: 'O pino está fora do país do banco.',
    mocked: 'A leitura veio de um app de localização simulada.',
  },
  coordinates: {
    title: 'Digitar coordenadas',
    lat: 'Latitude',
    lng: 'Longitude',
    hint: 'Em graus decimais. Sul e oeste levam sinal de menos. Você pode colar as duas em Latitude.',
    invalid: 'Digite um número entre -{{limit}} e {{limit}}',
    apply: 'Colocar pino',
  },
} satisfies typeof es;
