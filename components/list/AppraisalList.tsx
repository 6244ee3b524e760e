import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/spacing';
import { useSession } from '@/context/SessionContext';
import { useAppraisalList } from '@/hooks/useAppraisalList';
import { useListFilters } from '@/hooks/useListFilters';
import { useManualSync } from '@/hooks/useManualSync';
import { useNow } from '@/hooks/useNow';
import { useStatusCounts } from '@/hooks/useStatusCounts';
import { useThumbnailPrefetch } from '@/hooks/useThumbnailPrefetch';
import { sumCounts } from '@/lib/database/appraisalList';
import { getToday } from '@/lib/format/calendarDays';
import { buildCriteria, countSheetFilters, type ListFilters } from '@/lib/list/filters';
import { raiseCountsToShown } from '@/lib/list/mergeResults';
import { addRecentSearch } from '@/lib/list/recentSearches';

import { ActiveFilterChips } from './ActiveFilterChips';
import type { ListVariant } from './AppraisalCard';
import { CardList } from './CardList';
import { CoverageNotice } from './CoverageNotice';
import { FilterSheet } from './FilterSheet';
import { ListEmptyState } from './ListEmptyState';
import { RecentSearches } from './RecentSearches';
import { SearchField } from './SearchField';
import { StatusChips } from './StatusChips';

interface AppraisalListProps {
  variant: ListVariant;
  /** Must keep its identity, or every card re-renders. */
  onOpen: (appraisalId: string) => void;
}

/** The appraisal list and the bank's tracking list. It stays mounted under a detail screen. */
export function AppraisalList({ variant, onOpen }: AppraisalListProps): ReactNode {
  const { t } = useTranslation('list');
  const { database } = useSession();
  const { isRefreshing, syncNow } = useManualSync();
  const [filters, changeFilters] = useListFilters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Not tied to blur, which would remove a recent search while it is being pressed.
  const [areRecentSearchesOpen, setAreRecentSearchesOpen] = useState(false);

  const today = getToday(useNow());
  const criteria = buildCriteria(filters, today);
  const list = useAppraisalList(criteria);
  const storedCounts = useStatusCounts(criteria);
  const counts = storedCounts && raiseCountsToShown(storedCounts, list.items);
  const filterCount = countSheetFilters(filters);
  useThumbnailPrefetch();

  const rememberSearch = useCallback(
    (queryText: string) => {
      addRecentSearch(database, queryText).catch((error: unknown) =>
        console.warn('The recent search could not be stored', error),
      );
    },
    [database],
  );

  const endSearchEntry = useCallback(() => {
    Keyboard.dismiss();
    setAreRecentSearchesOpen(false);
  }, []);

  // A ref, so that a new query does not give every card a new onPress.
  const queryTextRef = useRef('');
  useEffect(() => {
    queryTextRef.current = criteria.queryText;
  }, [criteria.queryText]);

  const openAppraisal = useCallback(
    (appraisalId: string) => {
      endSearchEntry();
      rememberSearch(queryTextRef.current);
      onOpen(appraisalId);
    },
    [endSearchEntry, rememberSearch, onOpen],
  );

  function applySelection(changes: Partial<ListFilters>): void {
    endSearchEntry();
    changeFilters(changes);
  }

  function openSheet(): void {
    endSearchEntry();
    setIsSheetVisible(true);
  }

  function refreshList(): void {
    void syncNow().then(list.retry);
  }

  return (
    <Screen>
      <View style={styles.searchRow}>
        <SearchField
          queryText={filters.queryText}
          onQueryChange={(queryText) => changeFilters({ queryText })}
          onSubmit={rememberSearch}
          onFocus={() => setAreRecentSearchesOpen(true)}
        />
        <IconButton
          icon="options"
          variant="primary"
          size={48}
          label={
            filterCount > 0 ? t('filters.activeCount', { count: filterCount }) : t('filters.title')
          }
          badgeCount={filterCount}
          onPress={openSheet}
        />
      </View>
      <StatusChips
        selectedStatus={filters.status}
        counts={counts}
        onSelect={(status) => applySelection({ status })}
      />
      <ActiveFilterChips filters={filters} onChange={changeFilters} />
      <CoverageNotice isLocalOnly={list.isLocalOnly} today={today} />
      <CardList
        list={list}
        variant={variant}
        today={today}
        header={
          areRecentSearchesOpen && filters.queryText === '' ? (
            <RecentSearches onSelect={(queryText) => applySelection({ queryText })} />
          ) : null
        }
        emptyState={
          <ListEmptyState
            list={list}
            variant={variant}
            onChangeFilters={changeFilters}
            onRefresh={refreshList}
          />
        }
        isRefreshing={isRefreshing}
        onRefresh={refreshList}
        onOpen={openAppraisal}
      />
      <FilterSheet
        isVisible={isSheetVisible}
        filters={filters}
        resultCount={filters.status ? (counts?.[filters.status] ?? 0) : sumCounts(counts ?? {})}
        onChange={changeFilters}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
