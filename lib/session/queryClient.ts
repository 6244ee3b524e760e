import { QueryClient, type Query } from '@tanstack/react-query';

import type { LocalDatabase } from '../database/localDatabase';
import type { Topic } from '../database/topics';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: Topic[] };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default networkMode pauses queries offline, including those that read SQLite.
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Runs a query again after each commit that marks one of its `meta.topics`. */
export function invalidateOnCommit(queryClient: QueryClient, database: LocalDatabase): void {
  database.subscribe((topics) => {
    const isAffected = (query: Query): boolean =>
      query.meta?.topics.some((topic) => topics.has(topic)) ?? false;
    // Invalidation alone joins a first read that is still running, which may predate the commit.
    void queryClient.cancelQueries({ predicate: isAffected });
    void queryClient.invalidateQueries({ predicate: isAffected });
  });
}
