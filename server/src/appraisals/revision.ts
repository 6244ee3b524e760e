import { sql } from 'drizzle-orm';

import { appraisals, RANDOM_REVISION_ID } from '../database/schema';

export const NEXT_REVISION = {
  version: sql`${appraisals.version} + 1`,
  revisionId: RANDOM_REVISION_ID,
};

/** Every update of an appraisal or its children sets these columns, so that phones pull it. */
export function createRevisionColumns(now: Date): typeof NEXT_REVISION & { updatedAt: string } {
  return { ...NEXT_REVISION, updatedAt: now.toISOString() };
}
