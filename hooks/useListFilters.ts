import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import { DEFAULT_FILTERS, type ListFilters } from '@/lib/list/filters';
import { APPRAISAL_STATUSES } from '@domain/appraisal';

type ListRouteParams = { status?: string; overdue?: string };

function parseRouteParams({ status, overdue }: ListRouteParams): ListFilters {
  return {
    ...DEFAULT_FILTERS,
    status: APPRAISAL_STATUSES.find((candidate) => candidate === status) ?? null,
    isOverdue: overdue === 'true' || overdue === '1',
  };
}

/** A link with ?status= or ?overdue=true replaces every filter; ?status=all clears them. */
export function useListFilters(): [ListFilters, (changes: Partial<ListFilters>) => void] {
  const { status, overdue } = useLocalSearchParams<ListRouteParams>();
  const linkKey = status || overdue ? `${status} ${overdue}` : null;
  const [filters, setFilters] = useState(() => parseRouteParams({ status, overdue }));
  const [appliedLinkKey, setAppliedLinkKey] = useState(linkKey);
  if (linkKey !== appliedLinkKey) {
    setAppliedLinkKey(linkKey);
    if (linkKey) setFilters(parseRouteParams({ status, overdue }));
  }

  const changeFilters = useCallback(
    (changes: Partial<ListFilters>) => {
      setFilters((current) => ({ ...current, ...changes }));
      // Otherwise following the same link again would change no parameter, and do nothing.
      if (linkKey) router.setParams({ status: undefined, overdue: undefined });
    },
    [linkKey],
  );
  return [filters, changeFilters];
}
