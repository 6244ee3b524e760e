import { describe, expect, it } from 'vitest';

import { convertFromSquareMeters, convertToSquareMeters } from '../../src/domain/numbers/areaUnits';
import { formatDecimal, formatMoney } from '../../src/domain/numbers/numberFormat';
import { parseNumberInput, unformatEditedNumber } from '../../src/domain/numbers/numberInput';

const POINT_COUNTRIES = ['MX', 'PE'];
const COMMA_COUNTRIES = ['CO', 'CL', 'AR', 'BR'];

describe.each([...POINT_COUNTRIES, ...COMMA_COUNTRIES])('parseNumberInput in %s', (countryCode) => {
  const decimalReading = { value: '1.25', alternativeValue: '1250' };
  const groupedReading = { value: '1250', alternativeValue: '1.25' };
  const usesPoint = POINT_COUNTRIES.includes(countryCode);

  it('gives both readings of 1.250, the local one first', () => {
    expect(parseNumberInput('1.250', countryCode)).toEqual(
      usesPoint ? decimalReading : groupedReading,
    );
  });

  it('gives both readings of 1,250, the local one first', () => {
    expect(parseNumberInput('1,250', countryCode)).toEqual(
      usesPoint ? groupedReading : decimalReading,
    );
  });

  it.each([
    ['85.5', '85.5'],
    ['85,5', '85.5'],
    ['120,5', '120.5'],
    ['120.5', '120.5'],
    ['1.250,50', '1250.5'],
    ['1,250.50', '1250.5'],
    ['0,875', '0.875'],
    ['1234.567', '1234.567'],
    ["1'250.000", '1250000'],
    ["1'250,000.50", '1250000.5'],
    ['$ 834.000.000', '834000000'],
    ['S/. 480 698.40', '480698.4'],
    ['R$ 1.060.000,00', '1060000'],
    ['96,4 m²', '96.4'],
    ['12,', '12'],
    [',5', '0.5'],
    ['-2', '-2'],
    ['0', '0'],
    ['999.999.999.999.999,99', '999999999999999.99'],
  ])('reads %s as %s', (text, value) => {
    expect(parseNumberInput(text, countryCode)).toEqual({ value });
  });

  it.each(['1.25.0', '1,25,0', '1.250,5.0', '12a', '1e5', '-', '.', '3-4', '1234567890123456'])(
    'refuses %s',
    (text) => {
      expect(parseNumberInput(text, countryCode)).toEqual({ errorCode: 'invalid_number' });
    },
  );
});

describe('unformatEditedNumber in Colombia', () => {
  it.each([
    ['es-CO', '1.250', '1.25', '125'],
    ['es-CO', '834.000.000', '8345.000.000', '8345000000'],
    ['es-CO', '1.250', '1.250.', '1250.'],
    ['es-CO', '1.250', '85.5', '85.5'],
    ['en-US', '1,250.75', '1,250.7', '1250,7'],
  ])(
    'on a %s device turns %s, edited to %s, into %s',
    (locale, formattedText, editedText, expected) => {
      expect(unformatEditedNumber(formattedText, editedText, locale, 'CO')).toBe(expected);
    },
  );
});

describe('number formats', () => {
  it('follows the locale, not the currency', () => {
    expect(formatMoney('834000000', 'COP', 'en-US')).toBe('$\u00A0834,000,000');
  });

  it('names the Chilean unit UF', () => {
    expect(formatMoney('4210.5', 'CLF', 'es-CL')).toBe('UF\u00A04.210,50');
  });

  it('keeps every digit when the value exceeds float precision', () => {
    expect(formatDecimal('999999999999999.99', 'pt-BR')).toBe('999.999.999.999.999,99');
  });
});

describe('area units', () => {
  it.each([
    ['hectare', '25000'],
    ['fanegada', '16000'],
    ['alqueire', '60500'],
    ['manzana', '17472.4'],
  ] as const)('converts 2.5 %s to %s m² and back', (unit, squareMeters) => {
    expect(convertToSquareMeters('2.5', unit)).toBe(squareMeters);
    expect(convertFromSquareMeters(squareMeters, unit)).toBe('2.5');
  });
});
