import type { AppraisalSummary } from '@domain/appraisal';
import { sortAppraisals, type ListSort } from '@domain/appraisalList';

import type { StatusCounts } from '../database/appraisalList';
import type { LocalSummary } from '../database/appraisals';

export interface ServerResult {
  items: AppraisalSummary[];
  /** True once a sync has finished since the request, which makes the phone's copy the newer one. */
  isOlderThanSync: boolean;
}

/**
 * Keeps the server's rows that add to what the phone holds. The phone's copy of the same version
 * wins, even when a queued edit has taken it out of the filter.
 */
export function selectServerAdditions(
  results: ServerResult[],
  storedVersions: Record<string, number>,
): AppraisalSummary[] {
  return results.flatMap(({ items, isOlderThanSync }) =>
    items.filter((item) => {
      const storedVersion = storedVersions[item.id];
      if (storedVersion !== undefined) return item.version > storedVersion;
      // A sync stores every open appraisal, so one that it left out was reassigned or cancelled.
      return !isOlderThanSync || item.status === 'delivered';
    }),
  );
}

/** Returns each id once, in list order. A row with unsent changes is shown as the user left it. */
export function mergeResults(
  localItems: LocalSummary[],
  serverAdditions: AppraisalSummary[],
  sort: ListSort,
): LocalSummary[] {
  const itemsById = new Map(localItems.map((item) => [item.id, item]));
  for (const addition of serverAdditions) {
    const localItem = itemsById.get(addition.id);
    if (!localItem || (!localItem.hasUnsentChanges && addition.version > localItem.version)) {
      itemsById.set(addition.id, { ...addition, hasUnsentChanges: false, pendingAction: null });
    }
  }
  return sortAppraisals([...itemsById.values()], sort);
}

/** The phone's counts miss the rows that only the server has; no count is lower than the rows shown. */
export function raiseCountsToShown(
  counts: StatusCounts,
  shownItems: AppraisalSummary[],
): StatusCounts {
  const shownCounts: StatusCounts = {};
  const raisedCounts = { ...counts };
  for (const { status } of shownItems) {
    shownCounts[status] = (shownCounts[status] ?? 0) + 1;
    raisedCounts[status] = Math.max(counts[status] ?? 0, shownCounts[status]);
  }
  return raisedCounts;
}
