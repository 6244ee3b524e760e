import { manifestSchema, monthRevisionsSchema } from '../api/syncSchemas';
import type { Reader } from '../database/localDatabase';
import type { UserContext } from '../session/userContext';
import { pullRecords, removeAppraisals } from './pullRecords';
import type { DownloadProgress } from './syncState';

export interface ManifestComparison {
  /** Months whose digest differs from the server's, newest first. */
  staleMonths: string[];
  serverRecordCount: number;
}

async function readLocalDigests(reader: Reader): Promise<Map<string, string>> {
  const rows = await reader.getAll<{ month: string; digest: string }>(
    `select created_month as month, count(*) || ':' || sum(revision_id) as digest
     from appraisal_summaries group by created_month`,
  );
  return new Map(rows.map((row) => [row.month, row.digest]));
}

/** The cycle's first request. It also measures the server's clock. */
export async function compareManifest({
  api,
  database,
  serverClock,
}: UserContext): Promise<ManifestComparison> {
  const { serverTime, months } = await api.get('/sync/manifest', manifestSchema);
  await serverClock.recordServerTime(serverTime);
  const localDigests = await readLocalDigests(database);
  const serverDigests = new Map(months.map(({ month, digest }) => [month, digest]));
  return {
    staleMonths: [...new Set([...serverDigests.keys(), ...localDigests.keys()])].filter(
      (month) => serverDigests.get(month) !== localDigests.get(month),
    ),
    // A digest is `${recordCount}:${revisionSum}`.
    serverRecordCount: months.reduce((total, { digest }) => total + parseInt(digest, 10), 0),
  };
}

/** Removes the month's appraisals that the server no longer lists; returns the ids that differ. */
async function compareMonth(context: UserContext, month: string): Promise<string[]> {
  const { api, database } = context;
  // Read before the request, so that an appraisal stored meanwhile is not taken for a removed one.
  const localRows = await database.getAll<{ id: string; revision_id: number }>(
    'select id, revision_id from appraisal_summaries where created_month = ?',
    [month],
  );
  const { revisions } = await api.get(`/sync/manifest/${month}`, monthRevisionsSchema);
  const serverIds = new Set(revisions.map((revision) => revision.id));
  const removedIds = localRows.map((row) => row.id).filter((id) => !serverIds.has(id));
  await removeAppraisals(context, removedIds);
  const localRevisionIds = new Map(localRows.map((row) => [row.id, row.revision_id]));
  return revisions
    .filter(({ id, revisionId }) => localRevisionIds.get(id) !== revisionId)
    .map(({ id }) => id);
}

export async function pullWorkingSet(
  context: UserContext,
  { staleMonths, serverRecordCount: totalCount }: ManifestComparison,
  onProgress: (progress: DownloadProgress | null) => void,
): Promise<void> {
  async function reportProgress(): Promise<void> {
    const row = await context.database.getFirst<{ count: number }>(
      'select count(*) as count from appraisal_summaries',
    );
    const receivedCount = row?.count ?? 0;
    onProgress(receivedCount < totalCount ? { receivedCount, totalCount } : null);
  }

  for (const month of staleMonths) {
    await pullRecords(context, await compareMonth(context, month), reportProgress);
  }
}
