import { and, eq, or } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { users } from '../database/schema';
import type { AppraisalSummary, StageEvent, UserRole } from '../domain/appraisal';
import { buildStageNotification } from '../domain/stageRecipients';
import { createNotifications } from './createNotifications';

/** The appraiser, the bank's staff and the specialist; every specialist while one has to claim it. */
export function listAppraisalUsers(
  database: Database,
  { appraiserId, bankId, specialistId, status }: AppraisalSummary,
): Promise<{ id: string; role: UserRole }[]> {
  const unclaimedCondition = status === 'in_review' ? eq(users.role, 'specialist') : undefined;
  const specialistCondition = specialistId ? eq(users.id, specialistId) : unclaimedCondition;
  return database
    .select({ id: users.id, role: users.role })
    .from(users)
    .where(
      and(
        eq(users.active, true),
        or(eq(users.id, appraiserId), eq(users.bankId, bankId), specialistCondition),
      ),
    );
}

export async function notifyStageEvent(
  database: Database,
  appraisal: AppraisalSummary,
  event: StageEvent,
  now: Date,
): Promise<void> {
  const recipients = await listAppraisalUsers(database, appraisal);
  const items = recipients.flatMap((user) => {
    const content = user.id === event.byUserId ? null : buildStageNotification(event, user.role);
    return content ? [{ userId: user.id, appraisalId: appraisal.id, content }] : [];
  });
  await createNotifications(database, items, now);
}
