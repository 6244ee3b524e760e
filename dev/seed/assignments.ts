import type { PropertyType } from '../../server/src/domain/appraisal';

/** How far the demo takes an assignment. `resubmitted` ends in review, after one return. */
export type Scenario =
  | 'assigned'
  | 'scheduled'
  | 'visited'
  | 'ready_to_submit'
  | 'in_review'
  | 'returned'
  | 'resubmitted'
  | 'approved'
  | 'delivered';

export const DEMO_BANKS = [
  { code: 'LITORAL', name: 'Banco del Litoral', countryCode: 'CO' },
  { code: 'CREDIANDES', name: 'Crediandes', countryCode: 'CO' },
  { code: 'MAGUEY', name: 'Hipotecaria Maguey', countryCode: 'MX' },
  { code: 'COPIHUE', name: 'Banco Copihue', countryCode: 'CL' },
  { code: 'AMANCAES', name: 'Caja Amancaes', countryCode: 'PE' },
  { code: 'OMBU', name: 'Banco Ombú', countryCode: 'AR' },
  { code: 'JACARANDA', name: 'Banco Jacarandá', countryCode: 'BR' },
] as const;

/** The test login's bank; it has a house template of its own. */
export const MAIN_BANK = DEMO_BANKS[0];

type Row = [Scenario, PropertyType, address: string, neighborhood: string, clientName: string];

interface AssignmentGroup {
  bank: (typeof DEMO_BANKS)[number];
  city: string;
  lat: number;
  lng: number;
  phonePrefix: string;
  isTestAppraiser: boolean;
  rows: Row[];
}

const BARRANQUILLA = {
  city: 'Barranquilla',
  lat: 10.997,
  lng: -74.812,
  phonePrefix: '+57 300 555',
};
const CARTAGENA = { city: 'Cartagena', lat: 10.405, lng: -75.512, phonePrefix: '+57 301 555' };

/** The groups of the test appraiser hold exactly 45 rows. */
export const ASSIGNMENT_GROUPS: AssignmentGroup[] = [
  {
    ...BARRANQUILLA,
    bank: DEMO_BANKS[0],
    isTestAppraiser: true,
    rows: [
      ['scheduled', 'house', 'Carrera 35 # 72-35', 'Olaya', 'Marta Núñez'],
      ['scheduled', 'apartment', 'Carrera 46 # 93-18, apto 704', 'La Castellana', 'Iván Barraza'],
      ['ready_to_submit', 'house', 'Calle 70 # 27-36', 'El Silencio', 'Sofía Marín'],
      ['returned', 'apartment', 'Calle 84 # 51B-32, apto 502', 'Alto Prado', 'Jorge Ibáñez'],
      ['in_review', 'commercial', 'Carrera 53 # 75-98', 'El Prado', 'Panadería La Espiga'],
      ['in_review', 'house', 'Calle 79B # 42-116', 'Ciudad Jardín', 'Rocío Peña'],
      ['resubmitted', 'house', 'Carrera 59 # 86-40', 'Riomar', 'Esteban Quiñones'],
      ['assigned', 'house', 'Cra. 35 # 70B-40', 'Las Delicias', 'Luis Ortega'],
      ['assigned', 'warehouse', 'Vía 40 # 71-197, bodega 12', 'La Concepción', 'Fríos del Caribe'],
      ['assigned', 'apartment', 'Calle 98 # 56-21, apto 1103', 'Buenavista', 'Daniela Charris'],
      ['assigned', 'land', 'Km 3 vía a Juan Mina, lote 8', 'Juan Mina', 'Agrícola El Trupillo'],
      ['scheduled', 'commercial', 'Calle 72 # 48-15, local 2', 'Colombia', 'Óptica Mirador'],
      ['visited', 'apartment', 'KR 35 B 84 215, apto 301', 'Las Estrellas', 'Andrés Peña'],
      ['approved', 'commercial', 'CR. 35 # 45-10', 'Chiquinquirá', 'Inversiones Río Alto'],
      ['approved', 'house', 'Calle 64 # 50-22', 'Boston', 'Graciela Fontalvo'],
      ['delivered', 'house', 'Carrera 42F # 80-67', 'Los Nogales', 'Hernán Solano'],
      [
        'delivered',
        'apartment',
        'Carrera 52 # 106-14, apto 902',
        'Villa Santos',
        'Paola Gutiérrez',
      ],
      ['delivered', 'warehouse', 'Calle 110 # 6-335, bodega 4', 'Circunvalar', 'Empaques Malambo'],
    ],
  },
  {
    ...CARTAGENA,
    bank: DEMO_BANKS[0],
    isTestAppraiser: true,
    rows: [
      ['assigned', 'house', 'Calle 26 # 21-48', 'Manga', 'Beatriz Lemaitre'],
      ['scheduled', 'apartment', 'Carrera 3 # 8-59, apto 1502', 'Bocagrande', 'Tomás Echeverri'],
      ['in_review', 'land', 'Anillo Vial km 9, lote 21', 'La Boquilla', 'Constructora Manglar'],
      ['delivered', 'house', 'Calle 30 # 10B-24', 'Getsemaní', 'Amparo Díaz'],
    ],
  },
  {
    bank: DEMO_BANKS[1],
    city: 'Bogotá',
    lat: 4.668,
    lng: -74.062,
    phonePrefix: '+57 310 555',
    isTestAppraiser: true,
    rows: [
      ['assigned', 'house', 'Calle 45 # 7-12', 'Chapinero', 'Germán Cárdenas'],
      ['assigned', 'apartment', 'Av. Calle 127 # 15-36, apto 403', 'Usaquén', 'Natalia Muñoz'],
      ['scheduled', 'house', 'Diagonal 40A # 18-09', 'Teusaquillo', 'Álvaro Rincón'],
      ['scheduled', 'warehouse', 'Transversal 93 # 53-48, bodega 7', 'Álamos', 'Logística Sabana'],
      ['visited', 'house', 'Carrera 70C # 117-25', 'Niza', 'Clara Bermúdez'],
      ['returned', 'house', 'Calle 7 # 45-12', 'Puente Aranda', 'Wilson Acuña'],
      ['approved', 'apartment', 'Carrera 4 # 26B-31, apto 601', 'La Macarena', 'Julián Téllez'],
      ['delivered', 'commercial', 'Calle 85 # 12-46, local 101', 'El Retiro', 'Café Páramo'],
    ],
  },
  {
    bank: DEMO_BANKS[2],
    city: 'Ciudad de México',
    lat: 19.372,
    lng: -99.163,
    phonePrefix: '+52 55 5555',
    isTestAppraiser: true,
    rows: [
      ['assigned', 'apartment', 'Av. Coyoacán 1435, depto 302', 'Col. del Valle', 'Ximena Robles'],
      ['in_review', 'house', 'Cerrada de Abasolo 18', 'Coyoacán', 'Rodrigo Zúñiga'],
      ['delivered', 'commercial', 'Calz. de Tlalpan 1120', 'Col. Nativitas', 'Papelería El Faro'],
    ],
  },
  {
    bank: DEMO_BANKS[3],
    city: 'Santiago',
    lat: -33.444,
    lng: -70.612,
    phonePrefix: '+56 9 5555',
    isTestAppraiser: true,
    rows: [
      ['scheduled', 'house', 'Pasaje Los Aromos 2841', 'Ñuñoa', 'Francisca Araya'],
      ['approved', 'apartment', "Av. O'Higgins 292, depto 1408", 'Lastarria', 'Matías Valdés'],
      ['visited', 'land', 'Camino El Roble, parcela 14', 'Huechuraba', 'Viña Los Boldos'],
    ],
  },
  {
    bank: DEMO_BANKS[4],
    city: 'Lima',
    lat: -12.108,
    lng: -77.028,
    phonePrefix: '+51 95 555',
    isTestAppraiser: true,
    rows: [
      ['assigned', 'house', 'Jr. Las Begonias Mz. D Lt. 4', 'Surco', 'Milagros Quispe'],
      ['in_review', 'apartment', 'Av. Gral. Arenales 2250, dpto 801', 'Lince', 'Renzo Huamán'],
      ['delivered', 'warehouse', 'Av. Los Frutales 419', 'Ate', 'Textiles Pachacámac'],
    ],
  },
  {
    bank: DEMO_BANKS[5],
    city: 'Buenos Aires',
    lat: -34.601,
    lng: -58.437,
    phonePrefix: '+54 11 5555',
    isTestAppraiser: true,
    rows: [
      ['assigned', 'commercial', 'Av. Corrientes 5240', 'Villa Crespo', 'Librería del Pasaje'],
      ['scheduled', 'apartment', 'Gorriti 4380, 3.º B', 'Palermo', 'Agustina Ferraro'],
      ['delivered', 'house', 'Pje. El Maestro 65', 'Caballito', 'Facundo Ledesma'],
    ],
  },
  {
    bank: DEMO_BANKS[6],
    city: 'São Paulo',
    lat: -23.561,
    lng: -46.681,
    phonePrefix: '+55 11 95555',
    isTestAppraiser: true,
    rows: [
      ['assigned', 'house', 'Rua Girassol, 742', 'Vila Madalena', 'João Conceição'],
      ['approved', 'apartment', 'Al. Lorena, 1280, apto 91', 'Jardim Paulista', 'Letícia Araújo'],
      ['delivered', 'land', 'Estrada do Alvarenga, quadra 6', 'Pedreira', 'Construtora Ipê Roxo'],
    ],
  },
  {
    ...BARRANQUILLA,
    bank: DEMO_BANKS[0],
    isTestAppraiser: false,
    rows: [
      ['assigned', 'apartment', 'Carrera 64 # 91-30, apto 205', 'Andalucía', 'Yolanda Pacheco'],
      ['scheduled', 'house', 'Calle 45B # 21-77', 'San José', 'Édgar Cantillo'],
      ['in_review', 'warehouse', 'Calle 30 # 4B-260', 'La Magdalena', 'Maderas del Puerto'],
      ['delivered', 'house', 'Carrera 44 # 69-15', 'América', 'Nubia Escorcia'],
    ],
  },
];
