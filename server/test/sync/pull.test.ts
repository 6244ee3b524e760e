import { describe, expect, it } from 'vitest';

import { buildFormEdit } from '../support/edits';
import { createAuthenticatedClient, fixtures } from '../support/testServer';

const MARCH = '2026-03-15T12:00:00.000Z';

describe('GET /sync/manifest', () => {
  it('changes only the digest of the month whose appraisal changed', async () => {
    const { appraiser, bank, appraisal } = await fixtures.createScenario();
    await fixtures.createAppraisal({ appraiser, bank, createdAt: MARCH });
    const client = await createAuthenticatedClient(appraiser);
    const before = (await client.get('/sync/manifest')).body.months;

    await fixtures.applyEdits(appraiser, appraisal.id, [buildFormEdit(appraisal, { notes: 'x' })]);

    const after = (await client.get('/sync/manifest')).body.months;
    expect(after[0].digest).not.toBe(before[0].digest);
    expect(after[1]).toEqual({ month: '2026-03', digest: before[1].digest });
  });

  it('omits a cancelled appraisal', async () => {
    const { appraiser, appraisal } = await fixtures.createScenario();
    await fixtures.cancelAppraisal(appraisal.id);

    const response = await (await createAuthenticatedClient(appraiser)).get('/sync/manifest');

    expect(response.body.months).toEqual([]);
  });
});

describe('GET /sync/manifest/:month', () => {
  it("lists the month's appraisals in the user's scope", async () => {
    const { appraiser, appraisal } = await fixtures.createScenario({ createdAt: MARCH });
    await fixtures.createScenario({ createdAt: MARCH });

    const response = await (
      await createAuthenticatedClient(appraiser)
    ).get('/sync/manifest/2026-03');

    expect(response.body.revisions).toEqual([
      { id: appraisal.id, revisionId: appraisal.revisionId },
    ]);
  });
});

describe('POST /sync/records', () => {
  async function pullRecord(
    status: 'visited' | 'returned' | 'delivered',
    role: 'appraiser' | 'bankUser',
    isWhole = false,
  ) {
    const scenario = await fixtures.createScenario({ status });
    const ids = [scenario.appraisal.id];
    const client = await createAuthenticatedClient(scenario[role]);
    const { body } = await client.post('/sync/records').send({ ids, wholeIds: isWhole ? ids : [] });
    return { ...body, appraisal: scenario.appraisal };
  }

  it('sends an open appraisal whole', async () => {
    const { records, appraisal } = await pullRecord('visited', 'appraiser');

    expect(records).toEqual([appraisal]);
  });

  it('sends a delivered appraisal as a summary', async () => {
    const { records, summaries, appraisal } = await pullRecord('delivered', 'appraiser');

    expect(records).toEqual([]);
    expect(appraisal).toMatchObject(summaries[0]);
  });

  it('sends a delivered appraisal whole when asked', async () => {
    const { records, appraisal } = await pullRecord('delivered', 'appraiser', true);

    expect(records).toEqual([appraisal]);
  });

  it('sends bank staff no form and no comment', async () => {
    const { records, appraisal } = await pullRecord('returned', 'bankUser');

    expect(records[0]).not.toHaveProperty('formData');
    expect(JSON.stringify(records)).not.toContain(appraisal.returnComment);
  });
});
