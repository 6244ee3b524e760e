import { execFileSync } from 'node:child_process';

import { buildGridBlocks, getGridHours } from '@/lib/schedule/timeGrid';
import { buildVisitDetails, getDefaultStart } from '@/lib/schedule/visitDetails';

function buildVisit(hour: number, minute: number, durationMin = 60, status = 'planned') {
  return {
    startsAt: new Date(2027, 2, 1, hour, minute).toISOString(),
    durationMin,
    status,
    contactNote: '',
  };
}

/** A Jest process cannot change its own time zone, so the range is computed in another. */
function getDayRangeInZone(timeZone: string, noon: string) {
  const script = `console.log(JSON.stringify(require('./lib/schedule/periods.ts').getDayRange(new Date('${noon}'), 1)))`;
  return JSON.parse(
    execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    }),
  );
}

describe('a day in Santiago', () => {
  it('lasts 25 hours when the clocks go back at midnight', () => {
    expect(getDayRangeInZone('America/Santiago', '2027-04-03T12:00')).toEqual({
      from: '2027-04-03T03:00:00.000Z',
      to: '2027-04-04T04:00:00.000Z',
    });
  });

  it('lasts 23 hours when midnight is skipped', () => {
    expect(getDayRangeInZone('America/Santiago', '2027-09-05T12:00')).toEqual({
      from: '2027-09-05T04:00:00.000Z',
      to: '2027-09-06T03:00:00.000Z',
    });
  });
});

describe('the week grid', () => {
  it('joins visits into one block when they overlap', () => {
    expect(
      buildGridBlocks([buildVisit(9, 0), buildVisit(9, 30), buildVisit(10, 30)]),
    ).toMatchObject([
      { startMinute: 540, endMinute: 630, visits: [{}, {}] },
      { startMinute: 630, endMinute: 690, visits: [{}] },
    ]);
  });

  it('leaves out a cancelled visit', () => {
    expect(buildGridBlocks([buildVisit(9, 0, 60, 'cancelled')])).toEqual([]);
  });

  it('widens from dawn to midnight when visits fall outside working hours', () => {
    expect(getGridHours(buildGridBlocks([buildVisit(5, 30), buildVisit(23, 30, 120)]))).toEqual({
      firstHour: 5,
      endHour: 24,
    });
  });
});

it.each([
  ['mid-morning', null, new Date(2027, 2, 1, 10, 20), new Date(2027, 2, 1, 11)],
  ['evening', null, new Date(2027, 2, 1, 20), new Date(2027, 2, 2, 9)],
  [
    'another day is selected',
    new Date(2027, 2, 5),
    new Date(2027, 2, 1, 10),
    new Date(2027, 2, 5, 9),
  ],
])('suggests a start when it is: %s', (_description, day, now, expectedStart) => {
  expect(getDefaultStart(day, now)).toEqual(expectedStart);
});

it('dates a visit now when it is marked done before its day', () => {
  const now = new Date(2027, 1, 26, 15, 10);

  expect(buildVisitDetails(buildVisit(9, 0, 60, 'done'), now).startsAt).toBe(now.toISOString());
});
