/** `standalone` counts ("veintiuno"); the others precede a noun ("veintiún", "veintiuna"). */
type SpanishForm = 'standalone' | 'masculine' | 'feminine';

const BELOW_THIRTY = (
  'cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince ' +
  'dieciséis diecisiete dieciocho diecinueve veinte veintiuno veintidós veintitrés veinticuatro ' +
  'veinticinco veintiséis veintisiete veintiocho veintinueve'
).split(' ');
const TENS_FROM_THIRTY = 'treinta cuarenta cincuenta sesenta setenta ochenta noventa'.split(' ');
const HUNDREDS = (
  'ciento doscientos trescientos cuatrocientos quinientos seiscientos setecientos ochocientos ' +
  'novecientos'
).split(' ');

function spellBelowHundred(value: number): string {
  if (value < 30) return BELOW_THIRTY[value] ?? '';
  const tens = TENS_FROM_THIRTY[Math.floor(value / 10) - 3] ?? '';
  return value % 10 === 0 ? tens : `${tens} y ${BELOW_THIRTY[value % 10]}`;
}

function spellBelowThousand(value: number, form: SpanishForm): string {
  if (value === 100) return 'cien';
  const words = [
    HUNDREDS[Math.floor(value / 100) - 1],
    value % 100 && spellBelowHundred(value % 100),
  ]
    .filter(Boolean)
    .join(' ');
  if (form === 'feminine') return words.replace('ientos', 'ientas').replace(/uno$/, 'una');
  if (form === 'masculine') return words.replace(/veintiuno$/, 'veintiún').replace(/uno$/, 'un');
  return words;
}

function spellBelowMillion(value: number, form: SpanishForm): string {
  const thousands = Math.floor(value / 1000);
  const multiplier = spellBelowThousand(thousands, form === 'feminine' ? 'feminine' : 'masculine');
  return [
    thousands > 1 && multiplier,
    thousands > 0 && 'mil',
    spellBelowThousand(value % 1000, form),
  ]
    .filter(Boolean)
    .join(' ');
}

function spellScale(count: number, singular: string, plural: string): string {
  if (count === 0) return '';
  return `${spellBelowMillion(count, 'masculine')} ${count === 1 ? singular : plural}`;
}

/** Spells a non-negative safe integer on the long scale, where 10^9 is "mil millones". */
export function spellSpanishInteger(value: number, form: SpanishForm): string {
  if (value === 0) return 'cero';
  return [
    spellScale(Math.floor(value / 1e12), 'billón', 'billones'),
    spellScale(Math.floor(value / 1e6) % 1e6, 'millón', 'millones'),
    spellBelowMillion(value % 1e6, form),
  ]
    .filter(Boolean)
    .join(' ');
}
