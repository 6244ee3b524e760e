import { describe, expect, it } from 'vitest';

import { createVisitReminders } from '../../src/notifications/visitReminders';
import { buildVisitEdit } from '../support/edits';
import { database, fixtures } from '../support/testServer';

const NOW = new Date('2027-03-01T14:00:00.000Z');
const addMinutes = (minutes: number) => new Date(NOW.getTime() + minutes * 60_000).toISOString();

async function createVisit(overrides: object) {
  const { appraiser, appraisal } = await fixtures.createScenario();
  const edit = buildVisitEdit(overrides);
  await fixtures.applyEdits(appraiser, appraisal.id, [edit]);
  return {
    appraisal,
    updateVisit: (update: object) =>
      fixtures.applyEdits(appraiser, appraisal.id, [buildVisitEdit(update, edit.entityId)]),
    async countReminders() {
      const notifications = await fixtures.listNotifications(appraiser.id);
      return notifications.filter((item) => item.kind === 'visit_reminder').length;
    },
  };
}

describe('createVisitReminders', () => {
  it('reminds once when several processes run it at the same time', async () => {
    const { countReminders } = await createVisit({ startsAt: addMinutes(90) });

    await Promise.all(Array.from({ length: 5 }, () => createVisitReminders(database, NOW)));

    expect(await countReminders()).toBe(1);
  });

  it.each([
    ['the start time changes', { startsAt: addMinutes(100) }, 2],
    ['only the note changes', { startsAt: addMinutes(90), contactNote: 'Ring twice' }, 1],
  ])('reminds once per start time when %s', async (_, update, expectedCount) => {
    const { countReminders, updateVisit } = await createVisit({ startsAt: addMinutes(90) });
    await createVisitReminders(database, NOW);

    await updateVisit(update);
    await createVisitReminders(database, NOW);

    expect(await countReminders()).toBe(expectedCount);
  });

  it.each([
    ['is more than two hours away', { startsAt: addMinutes(121) }],
    ['has started', { startsAt: addMinutes(-1) }],
    ['is cancelled', { startsAt: addMinutes(90), status: 'cancelled' }],
    ['is done', { startsAt: addMinutes(90), status: 'done' }],
  ])('does not remind when the visit %s', async (_, overrides) => {
    const { countReminders } = await createVisit(overrides);

    await createVisitReminders(database, NOW);

    expect(await countReminders()).toBe(0);
  });

  it('does not remind when the appraisal is cancelled', async () => {
    const { countReminders, appraisal } = await createVisit({ startsAt: addMinutes(90) });
    await fixtures.cancelAppraisal(appraisal.id);

    await createVisitReminders(database, NOW);

    expect(await countReminders()).toBe(0);
  });
});
