import { PROPERTY_TYPES } from '../../src/domain/appraisal';

export type Random = ReturnType<typeof createRandom>;

/** A Park-Miller generator, so that a failure repeats with the same seed. */
export function createRandom(seed: number) {
  let state = seed;
  const nextInteger = (limit: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
  const pickItem = <Item>(items: readonly Item[]) => items[nextInteger(items.length)]!;
  return { nextInteger, pickItem };
}

const splitList = (text: string) => text.split(/,\s+/);

const STREET_TYPES = splitList('Carrera, KR, Cra., CR, Calle, CL, Cll., Av., Diagonal, Tv.');
const NUMBER_SIGNS = ['# ', 'No. ', 'Nº', ''];
const UNITS = ['', '', '', ', apto 502', ' Mz 4 Lt 07', ' Edificio O’Higgins', ' s/n'];
const LOCALITIES = splitList(`Bogotá, Medellín, Cúcuta, Ibagué, Montería, Popayán, Santa Marta,
  Chiquinquirá, Barranquilla, Cartagena, Itagüí, Villavicencio, Zipaquirá, Pereira, Manizales`);
const GIVEN_NAMES = splitList(`Marta, Andrés, Sofía, João, Camila, Íñigo, Lucía, Jorge, Valentina,
  Óscar, Mariana, Héctor, Ximena, Raúl, Beatriz, Julián`);
const SURNAMES = splitList(`Núñez, Peña, Ibáñez, Gómez, Rodríguez, Conceição, Restrepo, Ortega,
  Marín, Muñoz, D'Alessandro, Quispe, Vargas, Londoño, Zúñiga, Herrera, Salazar, Castaño`);
const SYLLABLES = splitList('ba, ca, de, fi, go, ja, la, ma, ne, po, qui, ra, sa, te, va, yu, zo');

/** A Colombian assignment. Its second surname is one of about 83,000, so that some words are rare. */
export function buildSampleFields({ nextInteger, pickItem }: Random, index: number) {
  const street = `${pickItem(STREET_TYPES)} ${1 + nextInteger(130)}${pickItem(['', '', 'A', ' B'])}`;
  const plate = `${pickItem(NUMBER_SIGNS)}${1 + nextInteger(110)}-${String(nextInteger(100)).padStart(2, '0')}`;
  const rareSurname = Array.from({ length: 4 }, () => pickItem(SYLLABLES)).join('');
  const taxIdGroups = [10 + nextInteger(990), 100 + nextInteger(900), 100 + nextInteger(900)];
  return {
    code: `AV-2026-${String(index + 1).padStart(7, '0')}`,
    propertyType: pickItem(PROPERTY_TYPES),
    address: `${street} ${plate}${pickItem(UNITS)}`,
    locality: pickItem(LOCALITIES),
    clientName: `${pickItem(GIVEN_NAMES)} ${pickItem(SURNAMES)} ${rareSurname}`,
    clientTaxId: taxIdGroups.join(pickItem(['.', ''])),
    loanNumber: `${1000 + nextInteger(9000)}-${1000 + nextInteger(9000)}`,
  };
}

type SampleFields = ReturnType<typeof buildSampleFields>;

/** What a user might type to find `fields`: a whole or half-typed value, or words of two fields. */
export function buildSampleQuery({ nextInteger, pickItem }: Random, fields: SampleFields) {
  const clientWords = fields.clientName.split(' ');
  const street = fields.address.split(' ').slice(0, 2).join(' ');
  return pickItem([
    fields.address,
    street,
    `${pickItem(clientWords)} ${street}`,
    `${fields.locality} ${clientWords[1]}`.toUpperCase(),
    pickItem(clientWords).slice(0, 1 + nextInteger(8)),
    clientWords.at(-1)!,
    fields.code,
    fields.code.slice(-7),
    fields.clientTaxId.replaceAll('.', ''),
    fields.loanNumber,
  ]);
}
