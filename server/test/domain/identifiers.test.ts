import { describe, expect, it } from 'vitest';

import { checkIdentifier, checkTaxId } from '../../src/domain/identifiers/identifierCheck';
import { formatIdentifier } from '../../src/domain/identifiers/identifierFormat';

describe('checkTaxId', () => {
  it.each([
    ['MX', 'nusm 800315 kl4', 'valid'],
    ['MX', 'NUSM800315KL0', 'doubtful'],
    ['MX', 'NUSM80', 'invalid'],
    ['CO', '900.123.456-8', 'valid'],
    ['CO', '9001234567', 'invalid'],
    ['CO', '1.045.672.118', 'unchecked'],
    ['CL', '12.345.678-5', 'valid'],
    ['CL', '10.000.013-k', 'valid'],
    ['CL', '12.345.678-9', 'invalid'],
    ['PE', '40718253', 'unchecked'],
    ['PE', '20123456786', 'valid'],
    ['PE', '20123456780', 'invalid'],
    ['AR', '20-12345678-6', 'valid'],
    ['AR', '20-12345678-0', 'invalid'],
    ['AR', '28.417.906', 'unchecked'],
    ['BR', '529.982.247-25', 'valid'],
    ['BR', '111.111.111-11', 'invalid'],
    ['BR', '12.ABC.345/01DE-35', 'valid'],
    ['UY', '1.234.567-8', 'unchecked'],
  ])('in %s rates %s as %s', (countryCode, text, status) => {
    expect(checkTaxId(text, countryCode).status).toBe(status);
  });
});

describe('checkIdentifier', () => {
  it('only warns when a property number has an unusual shape', () => {
    expect(checkIdentifier('12345', 'cadastral_number', 'CO').status).toBe('doubtful');
  });
});

describe('formatIdentifier', () => {
  const typeText = (keys: string, countryCode: string) =>
    [...keys].reduce((text, key) => formatIdentifier(text + key, 'tax_id', countryCode), '');

  it.each([
    ['CO', '9001234568', '900.123.456-8'],
    ['CO', '52418907-3', '52.418.907-3'],
    ['CO', '1045672118', '1.045.672.118'],
    ['CL', '10000013k', '10.000.013-K'],
    ['CL', '9876543-3', '9.876.543-3'],
    ['AR', '20123456786', '20-12345678-6'],
    ['BR', '52998224725', '529.982.247-25'],
    ['BR', '12abc34501de35', '12.ABC.345/01DE-35'],
    ['MX', 'nusm-800315-kl4', 'NUSM800315KL4'],
  ])('in %s turns the keystrokes %s into %s', (countryCode, keys, expected) => {
    expect(typeText(keys, countryCode)).toBe(expected);
  });

  it.each([
    ['CO', '900.123.456-8'],
    ['CL', '12.345.678-5'],
    ['AR', '20-12345678-6'],
    ['BR', '11.222.333/0001-81'],
  ])('in %s lets backspace erase %s', (countryCode, text) => {
    const remainder = [...text].reduce(
      (current) => formatIdentifier(current.slice(0, -1), 'tax_id', countryCode),
      text,
    );

    expect(remainder).toBe('');
  });
});
