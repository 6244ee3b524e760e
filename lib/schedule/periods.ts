import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfWeek } from 'date-fns/startOfWeek';

export const SCHEDULE_VIEWS = ['day', 'week', 'list'] as const;
export type ScheduleView = (typeof SCHEDULE_VIEWS)[number];

const WEEK_DAY_COUNT = 7;
const LIST_DAY_COUNT = 30;

/** Instants; `from` is inclusive and `to` is exclusive. */
export interface TimeRange {
  from: string;
  to: string;
}

/** Counts calendar days in the device's zone, where a day may last 23 or 25 hours or start at 01:00. */
export function shiftDay(day: Date, dayCount: number): Date {
  return startOfDay(addDays(day, dayCount));
}

export function getDayRange(firstDay: Date, dayCount: number): TimeRange {
  return {
    from: startOfDay(firstDay).toISOString(),
    to: shiftDay(firstDay, dayCount).toISOString(),
  };
}

export function getPeriodDayCount(view: ScheduleView): number {
  return view === 'list' ? LIST_DAY_COUNT : WEEK_DAY_COUNT;
}

/** The list starts at selectedDay. The day view shows its week too, in the day strip. */
export function getPeriodStart(view: ScheduleView, selectedDay: Date): Date {
  return view === 'list' ? startOfDay(selectedDay) : startOfWeek(selectedDay, { weekStartsOn: 1 });
}

export interface ScheduleDay<Item> {
  day: Date;
  visits: Item[];
}

export function groupVisitsByDay<Item extends { startsAt: string }>(
  visits: Item[],
  firstDay: Date,
  dayCount: number,
): ScheduleDay<Item>[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const day = shiftDay(firstDay, dayIndex);
    const { from, to } = getDayRange(day, 1);
    return { day, visits: visits.filter(({ startsAt }) => startsAt >= from && startsAt < to) };
  });
}
