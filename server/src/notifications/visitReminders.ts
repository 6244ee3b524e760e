import { and, eq, gt, lte } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { appraisals, visits } from '../database/schema';
import { createNotifications, type NewNotification } from './createNotifications';

const REMINDER_LEAD_MS = 2 * 60 * 60 * 1000;
/** Keeps one insert below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

/**
 * Reminds each appraiser of the planned visits that start within REMINDER_LEAD_MS. The unique
 * deduplicationKey gives one reminder per visit and start time, however many processes run this.
 */
export async function createVisitReminders(database: Database, now: Date): Promise<void> {
  const { id, appraisalId, appraiserId, startsAt, timeZone } = visits;
  const upcomingVisits = await database
    .select({ id, appraisalId, appraiserId, startsAt, timeZone })
    .from(visits)
    .innerJoin(appraisals, eq(appraisals.id, appraisalId))
    .where(
      and(
        eq(visits.status, 'planned'),
        gt(startsAt, now.toISOString()),
        lte(startsAt, new Date(now.getTime() + REMINDER_LEAD_MS).toISOString()),
        eq(appraisals.deleted, false),
      ),
    )
    // Concurrent inserts that take their keys in the same order cannot deadlock.
    .orderBy(appraisalId, id);

  const reminders = upcomingVisits.map((visit): NewNotification => ({
    userId: visit.appraiserId,
    appraisalId: visit.appraisalId,
    content: { kind: 'visit_reminder', startsAt: visit.startsAt, timeZone: visit.timeZone },
    deduplicationKey: `visit ${visit.appraisalId} ${visit.id} ${visit.startsAt}`,
  }));
  for (let index = 0; index < reminders.length; index += INSERT_BATCH_SIZE) {
    await createNotifications(database, reminders.slice(index, index + INSERT_BATCH_SIZE), now);
  }
}
