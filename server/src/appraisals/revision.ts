import { sql, type SQL } from 'drizzle-orm';

import { appraisals, RANDOM_REVISION_ID } from '../database/schema';

/** Every update of an appraisal or its children sets these columns, so that phones pull it. */
export function createRevisionColumns(now: Date): { version: SQL; revisionId: SQL; updatedAt: string } {
  return {
    version: sql`${appraisals.version} + 1`,
    revisionId: RANDOM_REVISION_ID,
    updatedAt: now.toISOString(),
  };
}
