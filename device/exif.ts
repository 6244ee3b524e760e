import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { Coordinates } from '@domain/distance';

type ExifTags = Record<string, unknown>;

/** DateTimeOriginal is "YYYY:MM:DD HH:mm:ss". Without an offset tag it is read in the device's zone. */
export function readExifInstant({ DateTimeOriginal, OffsetTimeOriginal }: ExifTags): string | null {
  if (typeof DateTimeOriginal !== 'string') return null;
  const offset = typeof OffsetTimeOriginal === 'string' ? OffsetTimeOriginal : '';
  const date = parseISO(DateTimeOriginal.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T') + offset);
  // A camera whose clock was never set writes a date such as 1970 or year 1.
  return isValid(date) && date.getFullYear() > 2000 && date <= new Date()
    ? date.toISOString()
    : null;
}

/** Android reports signed degrees; iOS reports magnitudes and puts the sign in the Ref tags. */
export function readExifCoordinates(tags: ExifTags): Coordinates | null {
  const { GPSLatitude, GPSLongitude } = tags;
  if (typeof GPSLatitude !== 'number' || typeof GPSLongitude !== 'number') return null;
  const isInRange = Math.abs(GPSLatitude) <= 90 && Math.abs(GPSLongitude) <= 180;
  // Android's photo picker redacts a position by writing zeros.
  if (!isInRange || (GPSLatitude === 0 && GPSLongitude === 0)) return null;
  return {
    lat: tags.GPSLatitudeRef === 'S' ? -Math.abs(GPSLatitude) : GPSLatitude,
    lng: tags.GPSLongitudeRef === 'W' ? -Math.abs(GPSLongitude) : GPSLongitude,
  };
}
