import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { readWorkspace, type AppraisalWorkspace } from '@/lib/database/appraisals';
import type { Reader } from '@/lib/database/localDatabase';
import { fetchAppraisal } from '@/lib/sync/pullRecords';

import { useLocalQuery } from './useLocalQuery';

export type StoredAppraisal<Data> =
  | { status: 'ready'; data: Data }
  | { status: 'loading' }
  /** Reassigned, cancelled or never in the user's scope. */
  | { status: 'not_found' }
  /** Not on this phone, and the request for it failed. */
  | { status: 'error'; error: unknown; retry: () => void };

/** Shows the phone's copy at once, and fetches the appraisal whole in the background. */
export function useStoredAppraisal<Data>(
  queryName: string,
  id: string,
  read: (reader: Reader) => Promise<Data | null>,
): StoredAppraisal<Data> {
  const session = useSession();
  const local = useLocalQuery({ key: [queryName, id], topics: [`appraisal:${id}`], read });
  const remote = useQuery({
    queryKey: ['fetchAppraisal', id],
    queryFn: () => fetchAppraisal(session, id),
    gcTime: 0,
  });
  if (local.data) return { status: 'ready', data: local.data };
  if (local.isFetching || remote.isFetching) return { status: 'loading' };
  const failedQuery = [local, remote].find((query) => query.isError);
  if (!failedQuery) return { status: 'not_found' };
  return { status: 'error', error: failedQuery.error, retry: () => void failedQuery.refetch() };
}

export function useAppraisalWorkspace(id: string): StoredAppraisal<AppraisalWorkspace> {
  const { user } = useSession();
  return useStoredAppraisal('workspace', id, (reader) => readWorkspace(reader, user, id));
}
