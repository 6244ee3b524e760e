import Big from 'big.js';
import extenso from 'extenso';
import { parseCurrencyCode, type CurrencyCode } from '../currencies';
import { roundMoney } from '../numbers/decimal';
import { spellSpanishInteger } from './spanishNumbers';

interface Noun {
  singular: string;
  plural: string;
  isFeminine?: boolean;
}

type SpanishCurrencyCode = Exclude<CurrencyCode, 'BRL'>;

const PESO = { singular: 'peso', plural: 'pesos' };
const UNIT_NOUNS: Record<SpanishCurrencyCode, Noun> = {
  ARS: PESO,
  BOB: { singular: 'boliviano', plural: 'bolivianos' },
  CLF: { singular: 'unidad de fomento', plural: 'unidades de fomento', isFeminine: true },
  CLP: PESO,
  COP: PESO,
  CRC: { singular: 'colón', plural: 'colones' },
  CUP: PESO,
  DOP: PESO,
  GTQ: { singular: 'quetzal', plural: 'quetzales' },
  HNL: { singular: 'lempira', plural: 'lempiras' },
  MXN: PESO,
  NIO: { singular: 'córdoba', plural: 'córdobas' },
  PAB: { singular: 'balboa', plural: 'balboas' },
  PEN: { singular: 'sol', plural: 'soles' },
  PYG: { singular: 'guaraní', plural: 'guaraníes' },
  USD: { singular: 'dólar', plural: 'dólares' },
  UYU: PESO,
  VES: { singular: 'bolívar', plural: 'bolívares' },
};

const CENTAVO = { singular: 'centavo', plural: 'centavos' };
const CENTIMO = { singular: 'céntimo', plural: 'céntimos' };
const CENTESIMO = { singular: 'centésimo', plural: 'centésimos' };
const SUBUNIT_NOUNS: Partial<Record<SpanishCurrencyCode, Noun>> = {
  CLF: { singular: 'centésima', plural: 'centésimas', isFeminine: true },
  CRC: CENTIMO,
  PAB: CENTESIMO,
  PEN: CENTIMO,
  UYU: CENTESIMO,
  VES: CENTIMO,
};

function splitAmount(amount: string, currencyCode: string): { units: number; cents: string } {
  const roundedAmount = roundMoney(new Big(amount), currencyCode);
  if (roundedAmount.lt(0) || roundedAmount.gt(Number.MAX_SAFE_INTEGER)) {
    throw new RangeError(`amount ${amount} is outside 0 to ${Number.MAX_SAFE_INTEGER}`);
  }
  const [units = '0', cents = '00'] = roundedAmount.toFixed(2).split('.');
  return { units: Number(units), cents };
}

function spellCount(count: number, noun: Noun): string {
  const words = spellSpanishInteger(count, noun.isFeminine ? 'feminine' : 'masculine');
  // A whole number of millions takes "de": un millón de pesos.
  const preposition = count > 0 && count % 1e6 === 0 ? ' de' : '';
  return `${words}${preposition} ${count === 1 ? noun.singular : noun.plural}`;
}

/** Lower-case text: Portuguese for BRL, Spanish for every other currency. */
export function formatAmountInWords(amount: string, currencyCode: string): string {
  const code = parseCurrencyCode(currencyCode);
  const { units, cents } = splitAmount(amount, code);
  if (code === 'BRL') {
    const isZero = units === 0 && cents === '00';
    return isZero ? 'zero reais' : extenso(`${units},${cents}`, { mode: 'currency' });
  }
  const unitWords = spellCount(units, UNIT_NOUNS[code]);
  if (cents === '00') return unitWords;
  return `${unitWords} con ${spellCount(Number(cents), SUBUNIT_NOUNS[code] ?? CENTAVO)}`;
}

/** The wording of a legal document in the country, with its customary suffix. */
export function formatLegalAmount(
  amount: string,
  currencyCode: string,
  countryCode: string,
): string {
  const { units, cents } = splitAmount(amount, currencyCode);
  if (currencyCode === 'MXN') return `${spellCount(units, PESO)} ${cents}/100 M.N.`;
  if (currencyCode === 'COP') return `${spellCount(units, PESO)} M/CTE`;
  if (countryCode === 'PE') {
    const noun = currencyCode === 'USD' ? 'dólares americanos' : 'soles';
    return `${spellSpanishInteger(units, 'standalone')} y ${cents}/100 ${noun}`;
  }
  return formatAmountInWords(amount, currencyCode);
}

export function capitalizeSentence(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
