import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { readStoredVersions } from '@/lib/database/appraisalList';
import type { LocalSummary } from '@/lib/database/appraisals';
import { mergeResults, selectServerAdditions } from '@/lib/list/mergeResults';
import { fetchServerPage, hasSameRevisions, readLocalPage } from '@/lib/list/pages';
import type { AppraisalSummary } from '@domain/appraisal';
import type { ListCriteria, ListPosition } from '@domain/appraisalList';
import { PAGE_SIZE } from '@domain/limits';

import { useLocalQuery } from './useLocalQuery';
import { useSyncState } from './useSyncState';

export interface AppraisalListState {
  items: LocalSummary[];
  /** Changes whenever the requested criteria do. */
  criteriaKey: string;
  /** The criteria that `items` answer, which lag behind the requested ones for one read. */
  shownCriteria: ListCriteria;
  /** True until the phone's own store has answered for the first time. */
  isReading: boolean;
  isWaitingForServer: boolean;
  /** True when the server was not consulted or did not answer. */
  isLocalOnly: boolean;
  hasMore: boolean;
  localError: Error | null;
  serverError: Error | null;
  loadMore: () => void;
  retry: () => void;
}

const FIRST_POSITION: ListPosition | null = null;
const FIRST_CURSOR: string | null = null;
const NO_ITEMS: AppraisalSummary[] = [];

/** Fetches further pages until `query` holds pageCount of them. */
function useLoadedPageCount(
  query: UseInfiniteQueryResult<InfiniteData<unknown>>,
  pageCount: number,
): void {
  const { data, hasNextPage, isEnabled, isError, isFetching, fetchNextPage } = query;
  const loadedCount = data?.pages.length ?? 0;
  const canFetch = isEnabled && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (canFetch && loadedCount < pageCount) void fetchNextPage();
  }, [canFetch, loadedCount, pageCount, fetchNextPage]);
}

function useLocalPages(criteria: ListCriteria, pageCount: number) {
  const { database } = useSession();
  const query = useInfiniteQuery({
    queryKey: ['local', 'appraisalPages', criteria],
    queryFn: ({ pageParam }) => readLocalPage(database, criteria, pageParam),
    initialPageParam: FIRST_POSITION,
    getNextPageParam: (page) => page.nextPosition,
    meta: { topics: ['summaries'] },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  useLoadedPageCount(query, pageCount);
  return query;
}

/** The criteria are in the query key, so a late response can only fill an abandoned query. */
function useServerPages(criteria: ListCriteria, pageCount: number, isOnline: boolean) {
  const { api, database, syncEngine } = useSession();
  const query = useInfiniteQuery({
    queryKey: ['appraisalPages', criteria],
    async queryFn({ pageParam }) {
      const { lastSyncedAt } = syncEngine.getState();
      const page = await fetchServerPage(api, criteria, pageParam);
      if (pageParam === FIRST_CURSOR && !syncEngine.getState().isSyncing) {
        const localPage = await readLocalPage(database, criteria, FIRST_POSITION);
        if (!hasSameRevisions(page.items, localPage.items))
          void syncEngine.requestSync('background');
      }
      return { ...page, lastSyncedAt };
    },
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isOnline,
    gcTime: 0,
  });
  useLoadedPageCount(query, pageCount);
  return query;
}

function useServerAdditions(
  criteriaKey: string,
  pages: { items: AppraisalSummary[]; lastSyncedAt: string | null }[] = [],
): { additions: AppraisalSummary[]; isPending: boolean } {
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);
  const results = pages.map((page) => ({
    items: page.items,
    isOlderThanSync: page.lastSyncedAt !== lastSyncedAt,
  }));
  const items = results.flatMap((result) => result.items);
  const { data, isFetching } = useLocalQuery({
    key: ['serverAdditions', criteriaKey, lastSyncedAt, items.map((item) => item.revisionId)],
    topics: ['summaries'],
    keepsPreviousData: true,
    async read(reader) {
      const storedVersions = await readStoredVersions(
        reader,
        items.map((item) => item.id),
      );
      return { criteriaKey, additions: selectServerAdditions(results, storedVersions) };
    },
  });
  return {
    additions: data?.criteriaKey === criteriaKey ? data.additions : NO_ITEMS,
    isPending: isFetching && items.length > 0,
  };
}

/** Pages the phone's store and the server side by side, and shows their union. */
export function useAppraisalList(criteria: ListCriteria): AppraisalListState {
  const criteriaKey = hashKey([criteria]);
  const [paging, setPaging] = useState({ criteriaKey, pageCount: 1 });
  if (paging.criteriaKey !== criteriaKey) setPaging({ criteriaKey, pageCount: 1 });
  const { pageCount } = paging;

  const isOnline = useSyncState((state) => state.isOnline);
  const local = useLocalPages(criteria, pageCount);
  const server = useServerPages(criteria, pageCount, isOnline);
  const { additions, isPending } = useServerAdditions(criteriaKey, server.data?.pages);

  const localPages = local.data?.pages;
  const shownCriteria = localPages?.[0]?.criteria ?? criteria;
  const mergedItems = useMemo(
    () =>
      mergeResults(localPages?.flatMap((page) => page.items) ?? [], additions, shownCriteria.sort),
    [localPages, additions, shownCriteria.sort],
  );
  const rowLimit = pageCount * PAGE_SIZE;
  const items = useMemo(() => mergedItems.slice(0, rowLimit), [mergedItems, rowLimit]);

  const isLocalOnly = !isOnline || server.isError;
  const hasMore =
    mergedItems.length > rowLimit || local.hasNextPage || (server.hasNextPage && !isLocalOnly);

  return {
    items,
    criteriaKey,
    shownCriteria,
    isReading: local.isPending,
    isWaitingForServer: (isOnline && server.isFetching) || isPending,
    isLocalOnly,
    hasMore,
    localError: local.error,
    serverError: isOnline ? server.error : null,
    loadMore() {
      // Derived from the rows shown, so that a repeated call asks for the same page.
      const nextPageCount = Math.floor(items.length / PAGE_SIZE) + 1;
      if (hasMore && nextPageCount > pageCount)
        setPaging({ criteriaKey, pageCount: nextPageCount });
    },
    retry() {
      if (local.isError) void local.refetch();
      if (isOnline) void (server.isFetchNextPageError ? server.fetchNextPage() : server.refetch());
    },
  };
}
