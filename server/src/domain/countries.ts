import type { CurrencyCode } from './currencies';
import type { AreaUnit } from './numbers/areaUnits';

export const LANGUAGES = ['es', 'pt', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Country {
  language: Exclude<Language, 'en'>;
  currencyCode: CurrencyCode;
  /** A unit in which property is also valued. */
  secondaryCurrencyCode?: CurrencyCode;
  decimalSeparator: '.' | ',';
  /** IANA zone of the capital. */
  timeZone: string;
  /** A customary land unit, offered beside square meters and hectares. */
  localAreaUnit?: AreaUnit;
}

function defineCountry(
  currencyCode: CurrencyCode,
  decimalSeparator: Country['decimalSeparator'],
  timeZone: string,
  overrides: Partial<Country> = {},
): Country {
  return { language: 'es', currencyCode, decimalSeparator, timeZone, ...overrides };
}

const COUNTRIES: Record<string, Country> = {
  MX: defineCountry('MXN', '.', 'America/Mexico_City'),
  CO: defineCountry('COP', ',', 'America/Bogota', { localAreaUnit: 'fanegada' }),
  CL: defineCountry('CLP', ',', 'America/Santiago', { secondaryCurrencyCode: 'CLF' }),
  PE: defineCountry('PEN', '.', 'America/Lima', { secondaryCurrencyCode: 'USD' }),
  AR: defineCountry('ARS', ',', 'America/Argentina/Buenos_Aires', { secondaryCurrencyCode: 'USD' }),
  BR: defineCountry('BRL', ',', 'America/Sao_Paulo', { language: 'pt', localAreaUnit: 'alqueire' }),
  BO: defineCountry('BOB', ',', 'America/La_Paz'),
  CR: defineCountry('CRC', ',', 'America/Costa_Rica', { localAreaUnit: 'manzana' }),
  CU: defineCountry('CUP', '.', 'America/Havana'),
  DO: defineCountry('DOP', '.', 'America/Santo_Domingo'),
  EC: defineCountry('USD', ',', 'America/Guayaquil'),
  GT: defineCountry('GTQ', '.', 'America/Guatemala', { localAreaUnit: 'manzana' }),
  HN: defineCountry('HNL', '.', 'America/Tegucigalpa', { localAreaUnit: 'manzana' }),
  NI: defineCountry('NIO', '.', 'America/Managua', { localAreaUnit: 'manzana' }),
  PA: defineCountry('PAB', '.', 'America/Panama'),
  PY: defineCountry('PYG', ',', 'America/Asuncion'),
  SV: defineCountry('USD', '.', 'America/El_Salvador', { localAreaUnit: 'manzana' }),
  UY: defineCountry('UYU', ',', 'America/Montevideo'),
  VE: defineCountry('VES', ',', 'America/Caracas'),
};

/** ISO 3166-1 alpha-2 codes of the countries in which a bank can operate. */
export const COUNTRY_CODES = Object.keys(COUNTRIES);

export function getCountry(countryCode: string): Country {
  const country = COUNTRIES[countryCode];
  if (!country) {
    throw new Error(`countryCode ${countryCode} is not one of ${COUNTRY_CODES.join(', ')}`);
  }
  return country;
}

/** The BCP 47 tag of the country's own language, such as es-CO. */
export function getCountryLocale(countryCode: string): string {
  return `${getCountry(countryCode).language}-${countryCode}`;
}
