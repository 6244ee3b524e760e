import { describe, expect, it } from 'vitest';

import type { Visit } from '../../src/domain/appraisal';
import { listOverlappingVisits } from '../../src/domain/schedule';

const VISIT: Visit = {
  id: 'first',
  appraiserId: 'camila',
  startsAt: '2027-03-01T15:00:00.000Z',
  timeZone: 'America/Bogota',
  durationMin: 60,
  contactNote: '',
  status: 'planned',
};

describe('listOverlappingVisits', () => {
  it('lists a visit that starts one minute before the end', () => {
    const other = { ...VISIT, id: 'second', startsAt: '2027-03-01T15:59:00.000Z' };

    expect(listOverlappingVisits(VISIT, [other])).toEqual([other]);
  });

  it.each<[string, Partial<Visit>]>([
    ['starts exactly at the end', { startsAt: '2027-03-01T16:00:00.000Z' }],
    ['is cancelled', { status: 'cancelled' }],
    ['belongs to another appraiser', { appraiserId: 'mateo' }],
    ['is the same visit', { id: VISIT.id }],
  ])('lists nothing when the other visit %s', (_description, overrides) => {
    expect(listOverlappingVisits(VISIT, [{ ...VISIT, id: 'second', ...overrides }])).toEqual([]);
  });
});
