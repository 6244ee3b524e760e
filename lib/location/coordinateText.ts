import type { Coordinates } from '@domain/distance';

/** Six decimals are about 0.1 m. The decimal point is fixed so that the pair pastes into any map. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

/** Accepts a decimal point or comma. Returns null unless `text` is a number from -limit to limit. */
export function parseDegrees(text: string, limit: number): number | null {
  const normalizedText = text.trim().replace('−', '-').replace(',', '.').replace(/°$/, '');
  if (!/^[+-]?\d{1,3}(\.\d+)?$/.test(normalizedText)) return null;
  const degrees = Number(normalizedText);
  return Math.abs(degrees) <= limit ? degrees : null;
}

/** Splits a pasted "10.98, -74.81" or "10,98 -74,81". Returns null for any other text. */
export function splitCoordinatePair(text: string): { lat: string; lng: string } | null {
  const [, lat, lng] = /^\s*\(?([-−]?\d+[.,]\d+)[,;\s]+([-−]?\d+[.,]\d+)\)?\s*$/.exec(text) ?? [];
  return lat && lng ? { lat, lng } : null;
}
