import type { Coordinates } from './distance';

type Box = [south: number, west: number, north: number, east: number];

/** Approximate boxes in degrees: the mainland, then any distant inhabited islands. */
const GEOGRAPHY: Record<string, { capital: [lat: number, lng: number]; boxes: Box[] }> = {
  MX: { capital: [19.433, -99.133], boxes: [[14.5, -118.5, 32.8, -86.6]] },
  CO: {
    capital: [4.711, -74.072],
    boxes: [
      [-4.3, -79.1, 12.6, -66.8],
      [12.3, -81.9, 13.5, -81.2],
    ],
  },
  CL: {
    capital: [-33.449, -70.669],
    boxes: [
      [-56, -75.8, -17.4, -66.3],
      [-27.3, -109.6, -27, -109.1],
      [-33.9, -80.9, -33.5, -78.7],
    ],
  },
  PE: { capital: [-12.046, -77.043], boxes: [[-18.4, -81.4, 0, -68.6]] },
  AR: { capital: [-34.604, -58.382], boxes: [[-55.1, -73.6, -21.7, -53.6]] },
  BR: {
    capital: [-15.794, -47.882],
    boxes: [
      [-33.8, -74, 5.3, -34.7],
      [-4, -32.6, -3.7, -32.3],
    ],
  },
  BO: { capital: [-16.5, -68.15], boxes: [[-22.9, -69.7, -9.6, -57.4]] },
  CR: { capital: [9.928, -84.091], boxes: [[8, -86, 11.3, -82.5]] },
  CU: { capital: [23.114, -82.367], boxes: [[19.8, -85, 23.3, -74.1]] },
  DO: { capital: [18.486, -69.931], boxes: [[17.4, -72.1, 20, -68.3]] },
  EC: {
    capital: [-0.181, -78.468],
    boxes: [
      [-5.1, -81.1, 1.5, -75.1],
      [-1.5, -91.8, 0.7, -89.2],
    ],
  },
  GT: { capital: [14.635, -90.507], boxes: [[13.7, -92.3, 17.9, -88.2]] },
  HN: { capital: [14.072, -87.192], boxes: [[12.9, -89.4, 16.6, -83.1]] },
  NI: { capital: [12.115, -86.236], boxes: [[10.7, -87.7, 15.1, -82.7]] },
  PA: { capital: [8.982, -79.52], boxes: [[7.1, -83.1, 9.7, -77.1]] },
  PY: { capital: [-25.264, -57.576], boxes: [[-27.7, -62.7, -19.2, -54.2]] },
  SV: { capital: [13.693, -89.218], boxes: [[13.1, -90.2, 14.5, -87.6]] },
  UY: { capital: [-34.901, -56.165], boxes: [[-35.1, -58.5, -30, -53]] },
  VE: { capital: [10.481, -66.904], boxes: [[0.6, -73.4, 12.3, -59.7]] },
};

function getGeography(countryCode: string): (typeof GEOGRAPHY)[string] {
  const geography = GEOGRAPHY[countryCode];
  if (!geography) throw new Error(`countryCode ${countryCode} has no entry in GEOGRAPHY`);
  return geography;
}

export function getCapitalCoordinates(countryCode: string): Coordinates {
  const [lat, lng] = getGeography(countryCode).capital;
  return { lat, lng };
}

/** The boxes include parts of neighboring countries, so false does not prove a point is inside. */
export function isOutsideCountry({ lat, lng }: Coordinates, countryCode: string): boolean {
  return !getGeography(countryCode).boxes.some(
    ([south, west, north, east]) => lat >= south && lat <= north && lng >= west && lng <= east,
  );
}
