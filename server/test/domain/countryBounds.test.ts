import { describe, expect, it } from 'vitest';

import { COUNTRY_CODES } from '../../src/domain/countries';
import { getCapitalCoordinates, isOutsideCountry } from '../../src/domain/countryBounds';

describe('isOutsideCountry', () => {
  it.each(COUNTRY_CODES)('is false for the capital of %s', (countryCode) => {
    expect(isOutsideCountry(getCapitalCoordinates(countryCode), countryCode)).toBe(false);
  });

  it.each([
    ['San Andrés', 'CO', 12.58, -81.7],
    ['Easter Island', 'CL', -27.15, -109.43],
    ['Fernando de Noronha', 'BR', -3.85, -32.42],
    ['the Galápagos', 'EC', -0.74, -90.31],
  ])('is false for %s', (_island, countryCode, lat, lng) => {
    expect(isOutsideCountry({ lat, lng }, countryCode)).toBe(false);
  });

  it('is true when the longitude has lost its sign', () => {
    expect(isOutsideCountry({ lat: 4.71, lng: 74.07 }, 'CO')).toBe(true);
  });
});
