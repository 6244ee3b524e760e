import { sql, type Placeholder, type SQL } from 'drizzle-orm';

import { appraisals, formerAssignees } from '../database/schema';
import type { UserRole } from '../domain/appraisal';

/** A user, or placeholders for one in a prepared query. */
export interface ScopeOwner {
  role: UserRole;
  id: string | Placeholder;
  bankId: string | Placeholder | null;
}

/** The user's scope as disjoint parts, each of which is one range of an index ordered by creation. */
export function listScopeRanges(user: ScopeOwner): SQL[] {
  const ranges: Record<UserRole, SQL[]> = {
    appraiser: [sql`${appraisals.appraiserId} = ${user.id}`],
    specialist: [
      sql`${appraisals.specialistId} = ${user.id}`,
      sql`${appraisals.specialistId} is null and ${appraisals.status} <> 'delivered'`,
    ],
    bank: [sql`${appraisals.bankId} = ${user.bankId}`],
  };
  return ranges[user.role].map((range) => sql`(not ${appraisals.deleted} and ${range})`);
}

/** The appraisals that `user` may read. Every query that serves a user applies it or its ranges. */
export function buildScopeCondition(user: ScopeOwner): SQL {
  return sql`(${sql.join(listScopeRanges(user), sql` or `)})`;
}

/**
 * The appraisals for which an appraiser may upload work: current ones, and reassigned or cancelled
 * ones, whose late work is kept for the back office.
 */
export function buildWorkSubmissionCondition(userId: string | Placeholder): SQL {
  // Explicit names, because Drizzle drops table prefixes in the select list of a one-table query.
  return sql`(${appraisals.appraiserId} = ${userId} or exists (
    select 1 from ${formerAssignees} former
    where former.appraisal_id = appraisals.id and former.user_id = ${userId}))`;
}
