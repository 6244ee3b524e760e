import { describe, expect, it } from 'vitest';

import { formatAmountInWords, formatLegalAmount } from '../../src/domain/words/amountInWords';
import { formatNumberInWords } from '../../src/domain/words/numberInWords';

describe('formatAmountInWords', () => {
  it.each([
    ['0', 'COP', 'cero pesos'],
    ['1', 'CLP', 'un peso'],
    ['100', 'COP', 'cien pesos'],
    ['101', 'COP', 'ciento un pesos'],
    ['1000', 'COP', 'mil pesos'],
    ['21000', 'COP', 'veintiún mil pesos'],
    ['100000', 'COP', 'cien mil pesos'],
    ['1000000', 'COP', 'un millón de pesos'],
    ['1200000', 'COP', 'un millón doscientos mil pesos'],
    ['21000000', 'COP', 'veintiún millones de pesos'],
    ['1001000000', 'COP', 'mil un millones de pesos'],
    ['1500000000', 'COP', 'mil quinientos millones de pesos'],
    ['2000000000000', 'COP', 'dos billones de pesos'],
    ['999.5', 'COP', 'mil pesos'],
    ['31.21', 'ARS', 'treinta y un pesos con veintiún centavos'],
    ['201', 'CLF', 'doscientas una unidades de fomento'],
    [
      '500521.5',
      'CLF',
      'quinientas mil quinientas veintiuna unidades de fomento con cincuenta centésimas',
    ],
    ['200000000', 'CLF', 'doscientos millones de unidades de fomento'],
    ['1000000', 'BRL', 'um milhão de reais'],
    ['1234.5', 'BRL', 'mil duzentos e trinta e quatro reais e cinquenta centavos'],
    ['0', 'BRL', 'zero reais'],
  ])('writes %s %s as "%s"', (amount, currencyCode, expected) => {
    expect(formatAmountInWords(amount, currencyCode)).toBe(expected);
  });

  it('throws when the amount is negative', () => {
    expect(() => formatAmountInWords('-1', 'COP')).toThrow('amount -1');
  });
});

describe('formatLegalAmount', () => {
  it.each([
    ['1000000', 'MXN', 'MX', 'un millón de pesos 00/100 M.N.'],
    ['21000', 'COP', 'CO', 'veintiún mil pesos M/CTE'],
    ['1500.74', 'PEN', 'PE', 'mil quinientos y 74/100 soles'],
    ['1500', 'USD', 'PE', 'mil quinientos y 00/100 dólares americanos'],
    ['1500', 'USD', 'AR', 'mil quinientos dólares'],
  ])('writes %s %s in %s as "%s"', (amount, currencyCode, countryCode, expected) => {
    expect(formatLegalAmount(amount, currencyCode, countryCode)).toBe(expected);
  });
});

describe('formatNumberInWords', () => {
  it.each([
    ['1250', 'es', ',', 'mil doscientos cincuenta'],
    ['1.05', 'es', ',', 'uno coma cero cinco'],
    ['-1.25', 'es', '.', 'menos uno punto veinticinco'],
    ['120.5', 'pt', ',', 'cento e vinte vírgula cinco'],
    ['2000341', 'en', ',', 'two million three hundred forty-one'],
  ] as const)('reads %s in %s', (value, language, separator, expected) => {
    expect(formatNumberInWords(value, language, separator)).toBe(expected);
  });
});
