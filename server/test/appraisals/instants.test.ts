import { expect, it } from 'vitest';

import { fixtures } from '../support/testServer';

it.each(['2026-03-01T10:00:00.000Z', '2026-03-01T10:00:00.100Z', '2026-03-01T23:59:59.007Z'])(
  'reads %s back unchanged from a column and from a nested row',
  async (createdAt) => {
    const { appraisal } = await fixtures.createScenario({ createdAt });

    expect([appraisal.createdAt, appraisal.stageEvents[0]!.at]).toEqual([createdAt, createdAt]);
  },
);
