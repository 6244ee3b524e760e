import { describe, expect, it } from 'vitest';

import type { AppraisalStatus, FullAppraisal, Photo, StageEvent } from '../../src/domain/appraisal';
import { getResubmissionDiff } from '../../src/domain/review/resubmission';
import { listReviewWarnings } from '../../src/domain/review/reviewWarnings';
import { calculateUnitValue } from '../../src/domain/review/unitValue';
import { buildTimeline, countReturns } from '../../src/domain/timeline';
import { buildDefaultTemplate } from '../../src/templates/defaults/defaultTemplates';

const TEMPLATE = buildDefaultTemplate('house', 'CO');
const PIN = { lat: 10.98, lng: -74.8 };
const DEGREES_PER_KILOMETER = 0.008993;

const formatDay = (day: number) => `2027-01-${String(day).padStart(2, '0')}T12:00:00.000Z`;

function buildAppraisal(overrides: Partial<FullAppraisal> = {}) {
  return {
    ...PIN,
    propertyType: 'house',
    countryCode: 'CO',
    gpsAccuracyM: 8,
    locationCapturedAt: formatDay(1),
    locationSource: 'gps',
    locationMocked: false,
    exchangeRate: null,
    formData: {},
    photos: [],
    ...overrides,
  } as FullAppraisal;
}

const buildPhoto = (overrides: Partial<Photo>) =>
  ({ id: 'photo', origin: 'camera', ...PIN, ...overrides }) as Photo;

/** One event a day from January 1. */
function buildHistory(...stages: AppraisalStatus[]) {
  let reviewRound = 0;
  const stageEvents = stages.map((stage, index): StageEvent => {
    if (stage === 'in_review') reviewRound++;
    const comment = stage === 'returned' ? `Return ${reviewRound}` : null;
    const author = { byUserId: null, byUserName: null };
    return { stage, at: formatDay(index + 1), reviewRound, comment, ...author };
  });
  const { stage: status, at: statusChangedAt } = stageEvents.at(-1)!;
  return { stageEvents, status, statusChangedAt, reviewRound, createdAt: formatDay(1) };
}

const FIRST_ROUND: AppraisalStatus[] = ['assigned', 'scheduled', 'visited', 'in_review'];

describe('listReviewWarnings', () => {
  const distantPhoto = buildPhoto({ lat: PIN.lat + DEGREES_PER_KILOMETER });

  it.each<[string, Partial<FullAppraisal>, string[]]>([
    ['the field work is sound', { photos: [buildPhoto({})] }, []],
    ['the pin is manual', { locationSource: 'manual' }, ['location_manual']],
    ['the reading is mocked', { locationMocked: true }, ['location_mocked']],
    ['the accuracy is 50 m', { gpsAccuracyM: 50 }, []],
    ['the accuracy is 51 m', { gpsAccuracyM: 51 }, ['location_inaccurate']],
    [
      'a photo is from the gallery',
      { photos: [buildPhoto({ origin: 'gallery' })] },
      ['photos_from_gallery'],
    ],
    ['a photo has no coordinates', { photos: [buildPhoto({ lat: null, lng: null })] }, []],
    ['a photo is 1 km away', { photos: [distantPhoto] }, ['photos_far_from_pin']],
    [
      'a photo is 1 km away on 100 hectares',
      { photos: [distantPhoto], formData: { landArea: '1000000' } },
      [],
    ],
    ['the land is 5% over the deed', { formData: { deedArea: '200', landArea: '210' } }, []],
    [
      'the land is 6% under the deed',
      { formData: { deedArea: '200', landArea: '188', builtArea: '200' } },
      ['area_mismatch'],
    ],
    [
      "an apartment's built area matches the deed",
      { propertyType: 'apartment', formData: { deedArea: '80', builtArea: '80', landArea: '900' } },
      [],
    ],
  ])('gives the expected codes when %s', (_, overrides, expectedCodes) => {
    const warnings = listReviewWarnings(buildAppraisal(overrides), TEMPLATE);

    expect(warnings.map((warning) => warning.code)).toEqual(expectedCodes);
  });

  it('names the distant photos and the greatest distance', () => {
    const photos = [buildPhoto({ id: 'near' }), distantPhoto];

    expect(listReviewWarnings(buildAppraisal({ photos }), TEMPLATE)).toEqual([
      { code: 'photos_far_from_pin', photoIds: ['photo'], maxDistanceM: 1000 },
    ]);
  });

  it('points each valuation warning at its field', () => {
    const comparables = ['900', '1000', '1500'].map((price) => ({
      address: 'Calle 1',
      source: 'Portal',
      area: '1',
      price,
    }));
    const formData = { comparables, builtArea: '100', concludedValue: '500000' };

    expect(listReviewWarnings(buildAppraisal({ formData }), TEMPLATE)).toMatchObject([
      { fieldKey: 'comparables', warning: { code: 'variation_above_limit' } },
      { fieldKey: 'concludedValue', warning: { code: 'conclusion_above_approaches' } },
    ]);
  });
});

describe('calculateUnitValue', () => {
  it('divides by the built area', () => {
    const value = { amount: '834000000', currencyCode: 'COP' };

    expect(calculateUnitValue(TEMPLATE, { builtArea: '180' }, value)).toBe('4633333');
  });
});

describe('getResubmissionDiff', () => {
  function diffRounds(previous: object, current: object, overrides = {}) {
    const submissions = [previous, current].map((submission, index) => ({
      reviewRound: index + 1,
      formData: {},
      photoIds: [],
      documentIds: [],
      ...submission,
    }));
    const history = buildHistory(...FIRST_ROUND, 'returned', 'in_review');
    return getResubmissionDiff(buildAppraisal({ ...history, submissions, ...overrides }), TEMPLATE);
  }

  it('is null in the first round', () => {
    const appraisal = buildAppraisal({ ...buildHistory(...FIRST_ROUND), submissions: [] });

    expect(getResubmissionDiff(appraisal, TEMPLATE)).toBeNull();
  });

  it('lists only the fields whose answer changed', () => {
    const diff = diffRounds(
      { formData: { landArea: '200', builtArea: '90', deedNumber: '' } },
      { formData: { landArea: '188', builtArea: '90' } },
    );

    expect(diff?.fields).toMatchObject([
      { field: { key: 'landArea' }, previousValue: '200', currentValue: '188' },
    ]);
  });

  it('tells added files from removed ones', () => {
    const diff = diffRounds({ photoIds: ['a', 'b'] }, { photoIds: ['b', 'c', 'd'] });

    expect(diff?.photos).toEqual({ addedIds: ['c', 'd'], removedCount: 1 });
  });

  it('reports the location when it was captured after the return', () => {
    expect(diffRounds({}, {}, { locationCapturedAt: formatDay(6) })?.isLocationChanged).toBe(true);
  });
});

describe('buildTimeline', () => {
  const describeStages = (...stages: AppraisalStatus[]) =>
    buildTimeline(buildHistory(...stages)).map(
      ({ status, state, enteredAt }) => `${status} ${state} ${enteredAt?.slice(8, 10) ?? '-'}`,
    );

  it('shows only the current round after a resubmission', () => {
    expect(describeStages(...FIRST_ROUND, 'returned', 'in_review')).toEqual([
      'assigned completed 01',
      'scheduled completed 02',
      'visited completed 03',
      'in_review current 06',
      'approved upcoming -',
      'delivered upcoming -',
    ]);
  });

  it('shows a return as the fifth stage', () => {
    expect(describeStages(...FIRST_ROUND, 'returned')[4]).toBe('returned current 05');
  });

  it('undoes the second stage when its visit is cancelled', () => {
    expect(describeStages('assigned', 'scheduled', 'assigned')[1]).toBe('scheduled upcoming -');
  });

  it('keeps the date of the assignment when a visit was cancelled and planned again', () => {
    const stages = describeStages('assigned', 'scheduled', 'assigned', 'scheduled');

    expect(stages.slice(0, 2)).toEqual(['assigned completed 01', 'scheduled current 04']);
  });

  it('completes the last stage on delivery', () => {
    const stages = describeStages(...FIRST_ROUND, 'approved', 'delivered');

    expect(stages[5]).toBe('delivered completed 06');
  });
});

describe('countReturns', () => {
  it.each<[AppraisalStatus[], number]>([
    [['assigned'], 0],
    [[...FIRST_ROUND, 'returned'], 1],
    [[...FIRST_ROUND, 'returned', 'in_review', 'approved'], 1],
  ])('counts the returns in %j', (stages, expectedCount) => {
    expect(countReturns(buildHistory(...stages))).toBe(expectedCount);
  });
});
