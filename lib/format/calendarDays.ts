import type { DateArg } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

/** Midnights between two instants in the device's zone; 0 when the device's clock is behind. */
export function countElapsedDays(start: string, end: DateArg<Date> = new Date()): number {
  return Math.max(0, differenceInCalendarDays(end, start));
}

/** The device's date as YYYY-MM-DD. */
export function getToday(now = new Date()): string {
  return formatISO(now, { representation: 'date' });
}
