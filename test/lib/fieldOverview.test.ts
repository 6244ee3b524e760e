import { addDays, addMinutes, formatISO } from 'date-fns';

import { requestDeliveredVisits } from '@/lib/api/visitRequests';
import { listStoredVisits } from '@/lib/database/visits';
import { readFieldOverview } from '@/lib/home/fieldOverview';
import { getDayRange } from '@/lib/schedule/periods';

import { buildVisitEdit } from '../../server/test/support/edits';
import { fixtures, openTestSession } from '../support/testBackend';

const NOW = new Date();

async function readOverview(appraiser) {
  return readFieldOverview((await openTestSession(appraiser)).session.database, NOW);
}

async function createVisits(offsetsMin: number[]) {
  const scenario = await fixtures.createScenario();
  const edits = offsetsMin.map((offsetMin) =>
    buildVisitEdit({ startsAt: addMinutes(NOW, offsetMin).toISOString() }),
  );
  await fixtures.applyEdits(scenario.appraiser, scenario.appraisal.id, edits);
  return { ...scenario, visitIds: edits.map((edit) => edit.entityId) };
}

it('keeps a visit as the next one until it has ended', async () => {
  const { appraiser, visitIds } = await createVisits([-90, -30, 120]);

  expect((await readOverview(appraiser)).nextVisit.id).toBe(visitIds[1]);
});

it('flags a planned visit when its day has passed', async () => {
  const { appraiser } = await createVisits([-2 * 24 * 60]);

  expect((await readOverview(appraiser)).attentionItems).toMatchObject([
    { hasUnmarkedVisit: true },
  ]);
});

it('lists returned work with its comment, then work due within two days by date', async () => {
  const { appraiser, bank, appraisal } = await fixtures.createScenario({ status: 'returned' });
  const rows = [3, 2, -1].map((dayCount) => ({
    dueDate: formatISO(addDays(NOW, dayCount), { representation: 'date' }),
  }));
  const [, dueSoonId, overdueId] = await fixtures.createAppraisals({ appraiser, bank }, rows);

  expect((await readOverview(appraiser)).attentionItems).toMatchObject([
    { appraisal: { id: appraisal.id }, returnComment: appraisal.returnComment },
    { appraisal: { id: overdueId } },
    { appraisal: { id: dueSoonId } },
  ]);
});

it('fetches the visit of a delivered appraisal, which the phone holds as a summary', async () => {
  const { appraiser, appraisal } = await fixtures.createScenario({ status: 'delivered' });
  const { session } = await openTestSession(appraiser);

  const { items } = await requestDeliveredVisits(session.api, getDayRange(addDays(NOW, -1), 3));

  expect(items).toMatchObject([{ id: appraisal.visits[0].id }]);
});

it('reads only the visible week through the index when the phone holds 5,000 visits', async () => {
  const { appraiser, appraisal } = await fixtures.createScenario();
  const { database } = (await openTestSession(appraiser)).session;
  await database.transaction((transaction) =>
    transaction.run(
      `with recursive days (day) as (values (0) union all select day + 1 from days where day < 4999)
       insert into visits select ?, day, strftime('%Y-%m-%dT%H:%M:%fZ', '2020-01-01T12:00', day || ' days'), 'done', '{}' from days`,
      [appraisal.id],
    ),
  );
  const getAll = jest.spyOn(database, 'getAll');

  const visits = await listStoredVisits(database, {
    from: '2027-03-01T05:00:00.000Z',
    to: '2027-03-08T05:00:00.000Z',
  });

  const [sql, parameters] = getAll.mock.lastCall;
  const [firstStep] = await database.getAll(`explain query plan ${sql}`, parameters);
  expect(visits).toHaveLength(7);
  expect(firstStep.detail).toMatch(/^SEARCH visits USING INDEX visits_starts_at/);
});
