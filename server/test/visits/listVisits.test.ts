import { describe, expect, it } from 'vitest';

import { buildVisitEdit } from '../support/edits';
import { createAuthenticatedClient, fixtures } from '../support/testServer';

const RANGE = { from: '2027-03-01T05:00:00.000Z', to: '2027-03-08T05:00:00.000Z' };

async function createVisits(startTimes = [RANGE.from]) {
  const scenario = await fixtures.createScenario();
  const edits = startTimes.map((startsAt) => buildVisitEdit({ startsAt }));
  await fixtures.applyEdits(scenario.appraiser, scenario.appraisal.id, edits);
  return scenario;
}

async function getVisits(user, query: object = RANGE) {
  return (await createAuthenticatedClient(user)).get('/visits').query(query);
}

describe('GET /visits', () => {
  it('returns the visits from `from` up to but excluding `to`, earliest first', async () => {
    const inside = '2027-03-04T15:00:00.000Z';
    const { appraiser } = await createVisits([
      RANGE.to,
      inside,
      RANGE.from,
      '2027-03-01T04:59:59.000Z',
    ]);

    const response = await getVisits(appraiser);

    expect(response.body.items.map((visit) => visit.startsAt)).toEqual([RANGE.from, inside]);
  });

  it('gives a specialist the visit with its appraisal', async () => {
    const { specialist, appraisal } = await createVisits();

    const response = await getVisits(specialist);

    expect(response.body.items.map((visit) => visit.appraisal.code)).toContain(appraisal.code);
  });

  it('omits the visits of another appraiser', async () => {
    await createVisits();

    const response = await getVisits(await fixtures.createUser('appraiser'));

    expect(response.body).toEqual({ items: [], hasMore: false });
  });

  it('omits a visit when its appraisal is not in appraisalStatus', async () => {
    const { appraiser } = await createVisits();

    const response = await getVisits(appraiser, { ...RANGE, appraisalStatus: 'delivered' });

    expect(response.body.items).toEqual([]);
  });

  it('returns 403 when the caller is bank staff', async () => {
    const { bankUser } = await createVisits();

    expect((await getVisits(bankUser)).status).toBe(403);
  });

  it.each([
    ['longer than 62 days', '2027-06-01T00:00:00Z'],
    ['reversed', '2027-02-01T00:00:00Z'],
    ['not made of instants', 'tomorrow'],
  ])('returns 400 when the range is %s', async (_description, to) => {
    const response = await getVisits(await fixtures.createUser('appraiser'), { ...RANGE, to });

    expect(response.status).toBe(400);
  });
});
