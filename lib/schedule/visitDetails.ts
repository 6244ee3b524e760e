import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { set } from 'date-fns/set';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfMinute } from 'date-fns/startOfMinute';

import type { VisitDetails } from '@domain/change';

import { shiftDay } from './periods';

const DEFAULT_START_HOUR = 9;
const FIRST_START_HOUR = 7;
const LAST_START_HOUR = 18;

/** 09:00 on `day`; for today, the next full working hour. Without a day, late evening gives tomorrow. */
export function getDefaultStart(day: Date | null, now: Date): Date {
  const getMorning = (date: Date): Date =>
    set(date, { hours: DEFAULT_START_HOUR, minutes: 0, seconds: 0, milliseconds: 0 });
  if (day && !isSameDay(day, now)) return getMorning(day);
  if (now.getHours() < FIRST_START_HOUR - 1) return getMorning(now);
  if (!day && now.getHours() >= LAST_START_HOUR) return getMorning(shiftDay(now, 1));
  return startOfHour(addHours(now, 1));
}

export function isDoneAheadOfSchedule(
  { status, startsAt }: Pick<VisitDetails, 'status' | 'startsAt'>,
  now: Date,
): boolean {
  return status === 'done' && differenceInCalendarDays(startsAt, now) > 0;
}

/** The payload to save. A visit that is done before its day is dated now, since reports show that date. */
export function buildVisitDetails(
  { startsAt, timeZone, durationMin, contactNote, status }: VisitDetails,
  now: Date,
): VisitDetails {
  const start = isDoneAheadOfSchedule({ status, startsAt }, now) ? now : startsAt;
  return {
    startsAt: startOfMinute(start).toISOString(),
    timeZone,
    durationMin,
    contactNote: contactNote.trim(),
    status,
  };
}
