import { and, inArray, sql } from 'drizzle-orm';

import { definePreparedQuery, type Database } from '../database/connection';
import { appraisals } from '../database/schema';
import type { AppraisalRecord, FullAppraisal, TrackingAppraisal } from '../domain/appraisal';
import { pickSummary } from '../domain/summary';
import { isApproved } from '../domain/status';
import type { Actor } from '../domain/user';
import { buildScopeCondition } from './scope';

const WITHOUT_PARENT = { appraisalId: false } as const;
const WITHOUT_KEYS = { id: false, appraisalId: false } as const;

// One statement, so that a record and its children come from one snapshot.
const getFullAppraisalsQuery = definePreparedQuery((database) =>
  database.query.appraisals
    .findMany({
      where: sql`${appraisals.id} = any(${sql.placeholder('ids')}::uuid[])`,
      columns: { searchText: false, fieldStamps: false, deleted: false },
      with: {
        appraiser: { columns: { name: true } },
        bank: {
          columns: { name: true, countryCode: true },
          with: {
            exchangeRates: {
              columns: { countryCode: false },
              orderBy: (rate, { desc }) => desc(rate.rateDate),
              limit: 1,
            },
          },
        },
        photos: { columns: WITHOUT_PARENT, orderBy: (photo) => [photo.category, photo.order] },
        documents: { columns: WITHOUT_PARENT, orderBy: (item) => [item.attachedAt, item.id] },
        visits: { columns: WITHOUT_PARENT, orderBy: (visit) => [visit.startsAt, visit.id] },
        stageEvents: { columns: WITHOUT_KEYS, orderBy: (event) => event.id },
        submissions: { columns: WITHOUT_PARENT, orderBy: (submission) => submission.reviewRound },
        overwrittenFields: { columns: { details: true }, orderBy: (field) => field.id },
      },
    })
    .prepare('load_full_appraisals'),
);

/** Applies no scope: the caller has checked access to `ids`. */
export async function loadFullAppraisals(
  database: Database,
  ids: string[],
): Promise<FullAppraisal[]> {
  const rows = await getFullAppraisalsQuery(database).execute({ ids });
  return rows.map(({ bank, appraiser, frozenExchangeRate, overwrittenFields, ...row }) => ({
    ...row,
    view: 'full',
    bankName: bank.name,
    countryCode: bank.countryCode,
    appraiserName: appraiser.name,
    exchangeRate: isApproved(row.status) ? frozenExchangeRate : (bank.exchangeRates[0] ?? null),
    overwrittenFields: overwrittenFields.map((field) => field.details),
  }));
}

function convertToTracking(appraisal: FullAppraisal): TrackingAppraisal {
  const isDelivered = appraisal.status === 'delivered';
  return {
    ...pickSummary(appraisal),
    view: 'tracking',
    stageEvents: appraisal.stageEvents.map((event) => ({ ...event, comment: null })),
    concludedValue: isDelivered ? appraisal.concludedValue : null,
    exchangeRate: isDelivered ? appraisal.exchangeRate : null,
  };
}

async function listIdsInScope(database: Database, user: Actor, ids: string[]): Promise<string[]> {
  const rows = await database
    .select({ id: appraisals.id })
    .from(appraisals)
    .where(and(inArray(appraisals.id, ids), buildScopeCondition(user)));
  return rows.map((row) => row.id);
}

/** Returns those of `ids` that are in the user's scope, with the fields that the role may read. */
export async function loadRecordsForUser(
  database: Database,
  user: Actor,
  ids: string[],
): Promise<AppraisalRecord[]> {
  const records = await loadFullAppraisals(database, await listIdsInScope(database, user, ids));
  return user.role === 'bank' ? records.map(convertToTracking) : records;
}

/** Returns the whole appraisal whatever the role, or undefined when it is outside the user's scope. */
export async function findFullAppraisal(
  database: Database,
  user: Actor,
  id: string,
): Promise<FullAppraisal | undefined> {
  const [appraisal] = await loadFullAppraisals(
    database,
    await listIdsInScope(database, user, [id]),
  );
  return appraisal;
}
