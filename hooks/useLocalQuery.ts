import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import type { Reader } from '@/lib/database/localDatabase';
import type { Topic } from '@/lib/database/topics';

interface LocalQueryOptions<Data> {
  /** A name followed by every value that `read` depends on. */
  key: [name: string, ...parameters: unknown[]];
  topics: Topic[];
  /** Must not resolve to undefined. */
  read: (reader: Reader) => Promise<Data>;
  /** Shows the previous key's data while the new key loads. */
  keepsPreviousData?: boolean;
}

/** Reads SQLite, and reads again after each commit that marks one of `topics`. */
export function useLocalQuery<Data>(options: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useSession();
  return useQuery({
    queryKey: ['local', ...options.key],
    queryFn: () => database.read(options.read),
    meta: { topics: options.topics },
    staleTime: Infinity,
    // A read takes milliseconds, and a cached result could show a value that was since edited.
    gcTime: 0,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}
