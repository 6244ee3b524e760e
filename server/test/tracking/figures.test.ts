import { describe, expect, it } from 'vitest';

import { stageEvents } from '../../src/database/schema';
import type { AppraisalStatus } from '../../src/domain/appraisal';
import type { BankFigures } from '../../src/tracking/schemas';
import { createAuthenticatedClient, database, fixtures } from '../support/testServer';

const CREATED_AT = '2027-01-01T12:00:00.000Z';

async function createBankContext() {
  const bank = await fixtures.createBank();
  const appraiser = await fixtures.createUser('appraiser');
  const client = await createAuthenticatedClient(
    await fixtures.createUser('bank', { bankId: bank.id }),
  );
  const createAppraisals = (rows: object[]) =>
    fixtures.createAppraisals({ appraiser, bank, createdAt: CREATED_AT }, rows);

  /** Each step is a stage and the days from the assignment to it. */
  async function createHistory(...steps: [AppraisalStatus, number][]) {
    const [appraisalId] = await createAppraisals([{ status: steps.at(-1)![0] }]);
    const events = steps.map(([stage, days]) => ({
      appraisalId: appraisalId!,
      stage,
      at: new Date(Date.parse(CREATED_AT) + days * 86_400_000).toISOString(),
    }));
    await database.insert(stageEvents).values(events);
  }

  const getFigures = async (): Promise<BankFigures> =>
    (await client.get('/tracking/figures?today=2027-01-20')).body;
  const getStage = async (status: AppraisalStatus) =>
    (await getFigures()).stages.find((stage) => stage.status === status)!;
  return { client, createAppraisals, createHistory, getFigures, getStage };
}

describe('GET /tracking/figures', () => {
  it("counts neither cancelled appraisals nor another bank's", async () => {
    const { createAppraisals, getStage } = await createBankContext();
    await createAppraisals([{}, {}, { deleted: true }, { status: 'visited' }]);
    await (await createBankContext()).createAppraisals([{}]);

    expect((await getStage('assigned')).appraisalCount).toBe(2);
  });

  it('counts as overdue only undelivered appraisals due before today', async () => {
    const { createAppraisals, getFigures } = await createBankContext();
    await createAppraisals([
      { dueDate: '2027-01-19' },
      { dueDate: '2027-01-20' },
      { dueDate: '2027-01-19', status: 'delivered' },
      { dueDate: null },
    ]);

    expect((await getFigures()).overdueCount).toBe(1);
  });

  it('takes the median over the appraisals that have left a stage', async () => {
    const { createAppraisals, createHistory, getStage } = await createBankContext();
    await createAppraisals([{}]);
    for (const days of [1, 2.5, 30]) await createHistory(['scheduled', days]);

    expect((await getStage('assigned')).medianDays).toBe(2.5);
  });

  it('measures each review round on its own', async () => {
    const { createHistory, getStage } = await createBankContext();
    await createHistory(['in_review', 1], ['returned', 2], ['in_review', 10], ['approved', 13]);

    expect((await getStage('in_review')).medianDays).toBe(2);
  });

  it('measures the total from assignment to delivery', async () => {
    const { createHistory, getFigures } = await createBankContext();
    await createHistory(['approved', 5], ['delivered', 7]);

    expect((await getFigures()).medianTotalDays).toBe(7);
  });

  it('has no median when no appraisal has left the stage', async () => {
    const { createAppraisals, getStage } = await createBankContext();
    await createAppraisals([{}]);

    expect((await getStage('assigned')).medianDays).toBeNull();
  });

  it('returns 400 when today is not a date', async () => {
    const { client } = await createBankContext();

    expect((await client.get('/tracking/figures?today=2027-02-30')).status).toBe(400);
  });
});
