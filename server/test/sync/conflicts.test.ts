import { describe, expect, it } from 'vitest';

import { buildChange, buildFormEdit, buildLocationEdit } from '../support/edits';
import { postChanges, postEdit } from '../support/push';
import { fixtures } from '../support/testServer';

const EARLIER = '2026-03-01T10:00:00.000Z';
const LATER = '2026-03-01T11:00:00.000Z';

/** Sends each `[deviceId, values, editedAt]` in order, all based on the first version. */
async function editConcurrently(...edits: [string, Record<string, string>, string][]) {
  const { appraiser, appraisal } = await fixtures.createScenario();
  const results = [];
  for (const [deviceId, values, editedAt] of edits) {
    results.push(
      await postEdit(appraiser, appraisal, buildFormEdit(appraisal, values, editedAt), deviceId),
    );
  }
  return { appraiser, results, appraisal: await fixtures.getAppraisal(appraisal.id) };
}

describe('concurrent form edits', () => {
  it('merge when they touch different fields', async () => {
    const { appraisal } = await editConcurrently(
      ['phone', { notes: 'a' }, LATER],
      ['tablet', { ownerName: 'b' }, EARLIER],
    );

    expect(appraisal.formData).toEqual({ notes: 'a', ownerName: 'b' });
  });

  it.each([
    ['first', [LATER, EARLIER], 'phone'],
    ['last', [EARLIER, LATER], 'tablet'],
  ])(
    'keep the newest value when it arrives %s',
    async (_order, [phoneTime, tabletTime], expected) => {
      const { appraisal } = await editConcurrently(
        ['phone', { notes: 'phone' }, phoneTime!],
        ['tablet', { notes: 'tablet' }, tabletTime!],
      );

      expect(appraisal.formData.notes).toBe(expected);
    },
  );

  it('report both values in the history and in a notification', async () => {
    const { appraiser, appraisal } = await editConcurrently(
      ['phone', { landArea: '120.5' }, EARLIER],
      ['tablet', { landArea: '125' }, LATER],
    );

    const expected = { fieldKey: 'landArea', keptValue: '125', lostValue: '120.5' };
    expect(appraisal.overwrittenFields).toMatchObject([expected]);
    expect(await fixtures.listNotifications(appraiser.id)).toMatchObject([
      { kind: 'conflict', content: expected },
    ]);
  });

  it('are no conflict when the values are equal', async () => {
    const { results } = await editConcurrently(
      ['phone', { notes: 'same' }, EARLIER],
      ['tablet', { notes: 'same' }, LATER],
    );

    expect(results[1].status).toBe('accepted');
  });

  it("follow one device's order when its clock goes back", async () => {
    const { appraisal } = await editConcurrently(
      ['phone', { notes: 'first' }, LATER],
      ['phone', { notes: 'second' }, '1970-01-01T00:00:00.000Z'],
    );

    expect(appraisal.formData.notes).toBe('second');
  });

  it('let a later edit beat one that was dated in the future', async () => {
    const { appraiser, appraisal } = await fixtures.createScenario();
    const futureEdit = buildFormEdit(appraisal, { notes: 'future' }, '2099-01-01T00:00:00.000Z');
    await postEdit(appraiser, appraisal, futureEdit, 'phone');

    await postEdit(appraiser, appraisal, buildFormEdit(appraisal, { notes: 'now' }), 'tablet');

    expect((await fixtures.getAppraisal(appraisal.id)).formData.notes).toBe('now');
  });
});

describe('concurrent locations', () => {
  it('keep the newest one whole', async () => {
    const { appraiser, appraisal } = await fixtures.createScenario();
    const newest = { lat: 4.6, lng: -74.1, gpsAccuracyM: 5, locationSource: 'gps' };
    const oldest = { lat: 6.2, lng: -75.5, gpsAccuracyM: null, locationSource: 'manual' };
    const buildAt = (location: object, editedAt: string) => [
      { ...buildChange(appraisal, buildLocationEdit(appraisal, location)), editedAt },
    ];

    await postChanges(appraiser, buildAt(newest, LATER), 'phone');
    await postChanges(appraiser, buildAt(oldest, EARLIER), 'tablet');

    expect(await fixtures.getAppraisal(appraisal.id)).toMatchObject(newest);
  });
});
