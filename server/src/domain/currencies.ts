interface Currency {
  symbol: string;
  fractionDigits: number;
}

const CURRENCIES = {
  ARS: { symbol: '$', fractionDigits: 2 },
  BOB: { symbol: 'Bs', fractionDigits: 2 },
  BRL: { symbol: 'R$', fractionDigits: 2 },
  CLF: { symbol: 'UF', fractionDigits: 2 },
  CLP: { symbol: '$', fractionDigits: 0 },
  COP: { symbol: '$', fractionDigits: 0 },
  CRC: { symbol: 'CRC', fractionDigits: 2 },
  CUP: { symbol: '$', fractionDigits: 2 },
  DOP: { symbol: 'RD$', fractionDigits: 2 },
  GTQ: { symbol: 'Q', fractionDigits: 2 },
  HNL: { symbol: 'L', fractionDigits: 2 },
  MXN: { symbol: '$', fractionDigits: 2 },
  NIO: { symbol: 'C$', fractionDigits: 2 },
  PAB: { symbol: 'B/.', fractionDigits: 2 },
  PEN: { symbol: 'S/', fractionDigits: 2 },
  PYG: { symbol: 'Gs.', fractionDigits: 0 },
  USD: { symbol: 'US$', fractionDigits: 2 },
  UYU: { symbol: '$', fractionDigits: 2 },
  VES: { symbol: 'Bs.', fractionDigits: 2 },
} satisfies Record<string, Currency>;

export type CurrencyCode = keyof typeof CURRENCIES;

export const CURRENCY_SYMBOLS = Object.entries(CURRENCIES).flatMap(([code, { symbol }]) => [
  code,
  symbol,
]);

function isCurrencyCode(text: string): text is CurrencyCode {
  return Object.keys(CURRENCIES).includes(text);
}

export function parseCurrencyCode(currencyCode: string): CurrencyCode {
  if (!isCurrencyCode(currencyCode)) throw new Error(`currencyCode ${currencyCode} is unsupported`);
  return currencyCode;
}

export function getCurrency(currencyCode: string): Currency {
  return CURRENCIES[parseCurrencyCode(currencyCode)];
}

/** The code as users write it: the ISO code CLF is known as UF. */
export function getCurrencyLabel(currencyCode: string): string {
  return currencyCode === 'CLF' ? 'UF' : currencyCode;
}
