import Big from 'big.js';

const SQUARE_METERS_PER_UNIT = {
  squareMeter: '1',
  hectare: '10000',
  fanegada: '6400',
  alqueire: '24200',
  manzana: '6988.96',
};

export type AreaUnit = keyof typeof SQUARE_METERS_PER_UNIT;

export function convertToSquareMeters(area: string, unit: AreaUnit): string {
  return new Big(area).times(SQUARE_METERS_PER_UNIT[unit]).round(10).toFixed();
}

export function convertFromSquareMeters(squareMeters: string, unit: AreaUnit): string {
  return new Big(squareMeters).div(SQUARE_METERS_PER_UNIT[unit]).round(10).toFixed();
}
