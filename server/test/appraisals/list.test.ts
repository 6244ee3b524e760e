import { describe, expect, it } from 'vitest';

import type { AppraisalSummary } from '../../src/domain/appraisal';
import type { TestUser } from '../support/fixtures';
import { createAuthenticatedClient, createClient, fixtures } from '../support/testServer';

async function createOwner() {
  return { appraiser: await fixtures.createUser('appraiser'), bank: await fixtures.createBank() };
}

const createRows = (rowCount: number, columns = {}) =>
  Array.from({ length: rowCount }, () => columns);

/** Follows nextCursor to the end and returns the ids of each page. */
async function listPages(user: TestUser, query = {}, afterEachPage?: () => Promise<unknown>) {
  const client = await createAuthenticatedClient(user);
  const pages: string[][] = [];
  let cursor = '';
  do {
    const response = await client
      .get('/appraisals')
      .query({ ...query, cursor })
      .expect(200);
    pages.push(response.body.items.map((item: AppraisalSummary) => item.id));
    cursor = response.body.nextCursor;
    await afterEachPage?.();
  } while (cursor);
  return pages;
}

const listIds = async (user: TestUser, query = {}) => (await listPages(user, query)).flat();

describe('GET /appraisals', () => {
  it('returns 401 without a token', async () => {
    expect((await createClient().get('/appraisals')).status).toBe(401);
  });

  it.each([
    { cursor: 'abc' },
    { limit: 0 },
    { limit: 101 },
    { status: 'x' },
    { q: 'a'.repeat(201) },
  ])('returns 400 for %j', async (query) => {
    const client = await createAuthenticatedClient(await fixtures.createUser('appraiser'));

    expect((await client.get('/appraisals').query(query)).body.code).toBe('invalid_request');
  });

  it('returns pages of 20, newest first', async () => {
    const owner = await createOwner();
    const ids = (await fixtures.createAppraisals(owner, createRows(45))).reverse();

    const pages = await listPages(owner.appraiser);

    expect(pages).toEqual([ids.slice(0, 20), ids.slice(20, 40), ids.slice(40)]);
  });

  it('neither skips nor repeats a row while assignments arrive', async () => {
    const owner = await createOwner();
    const sameInstant = { createdAt: '2026-05-01T12:00:00.000Z' };
    const ids = await fixtures.createAppraisals(owner, createRows(45, sameInstant));

    const pages = await listPages(owner.appraiser, {}, () =>
      fixtures.createAppraisals(owner, createRows(3)),
    );

    expect(pages.flat()).toEqual(ids.sort().reverse());
  });

  it('sorts by due date, then lists undated and delivered appraisals newest first', async () => {
    const owner = await createOwner();
    const [late, undated, delivered, early, alsoLate, alsoUndated] =
      await fixtures.createAppraisals(owner, [
        { dueDate: '2027-03-01' },
        {},
        { dueDate: '2026-01-01', status: 'delivered' },
        { dueDate: '2027-02-01' },
        { dueDate: '2027-03-01' },
        {},
      ]);

    const ids = await listIds(owner.appraiser, { sort: 'due_date', limit: 2 });

    expect(ids).toEqual([early, alsoLate, late, alsoUndated, delivered, undated]);
  });

  it('keeps only undelivered appraisals due before overdueOn', async () => {
    const owner = await createOwner();
    const [overdue] = await fixtures.createAppraisals(owner, [
      { dueDate: '2027-01-09' },
      { dueDate: '2027-01-10' },
      { dueDate: '2027-01-09', status: 'delivered' },
      {},
    ]);

    expect(await listIds(owner.appraiser, { overdueOn: '2027-01-10' })).toEqual([overdue]);
  });

  it('combines the status and property type filters', async () => {
    const owner = await createOwner();
    const [expectedId] = await fixtures.createAppraisals(owner, [
      { status: 'visited', propertyType: 'land' },
      { status: 'visited' },
      { propertyType: 'land' },
    ]);

    const ids = await listIds(owner.appraiser, { status: 'visited', propertyType: 'land' });

    expect(ids).toEqual([expectedId]);
  });

  it('finds a match older than the rows that a search reads first', async () => {
    const owner = await createOwner();
    const rows = [{ clientName: 'Ximena Zúñiga' }, ...createRows(3100)];
    const [oldestId] = await fixtures.createAppraisals(owner, rows);

    expect(await listIds(owner.appraiser, { q: 'zuniga' })).toEqual([oldestId]);
  });

  describe.each([{}, { q: 'marta' }, { sort: 'due_date' }])('scope with %j', (query) => {
    it("omits another appraiser's and cancelled appraisals", async () => {
      const owner = { ...(await createOwner()), dueDate: '2027-01-10' };
      const [ownId] = await fixtures.createAppraisals(owner, [{}, { deleted: true }]);
      await fixtures.createAppraisal({
        ...owner,
        appraiser: await fixtures.createUser('appraiser'),
      });

      expect(await listIds(owner.appraiser, query)).toEqual([ownId]);
    });

    it('returns nothing when bank staff ask for another bankId', async () => {
      const { bankUser } = await fixtures.createScenario();
      const { bank } = await fixtures.createScenario({ dueDate: '2027-01-10' });

      expect(await listIds(bankUser, { ...query, bankId: bank.id })).toEqual([]);
    });

    it("gives a specialist their own and the unclaimed appraisals, not a colleague's", async () => {
      const owner = await createOwner();
      const specialist = await fixtures.createUser('specialist');
      const colleague = await fixtures.createUser('specialist');
      const [ownId, unclaimedId] = await fixtures.createAppraisals(owner, [
        { specialistId: specialist.id, status: 'delivered' },
        {},
        { specialistId: colleague.id },
      ]);

      const ids = await listIds(specialist, { ...query, bankId: owner.bank.id });

      expect(ids).toEqual([unclaimedId, ownId]);
    });
  });
});
