import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import type { AppraisalListState } from '@/hooks/useAppraisalList';
import { useErrorText } from '@/hooks/useErrorText';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSyncState } from '@/hooks/useSyncState';
import { DEFAULT_FILTERS, hasFilters, type ListFilters } from '@/lib/list/filters';
import { findSpellingSuggestion } from '@/lib/list/spelling';
import type { ListCriteria } from '@domain/appraisalList';

import type { ListVariant } from './AppraisalCard';
import { ListSkeleton } from './ListSkeleton';

interface NoResultsProps {
  criteria: ListCriteria;
  onChangeFilters: (changes: Partial<ListFilters>) => void;
}

interface ListEmptyStateProps extends Pick<NoResultsProps, 'onChangeFilters'> {
  list: AppraisalListState;
  variant: ListVariant;
  onRefresh: () => void;
}

function NoResults({ criteria, onChangeFilters }: NoResultsProps): ReactNode {
  const { t } = useTranslation('list');
  const { queryText, sort } = criteria;
  const { data: suggestion, isPending } = useLocalQuery({
    key: ['spellingSuggestion', criteria],
    topics: ['summaries'],
    read: async (reader) => (queryText === '' ? null : findSpellingSuggestion(reader, criteria)),
  });
  if (isPending) return null;

  const title =
    queryText === '' ? t('noResults.filteredTitle') : t('noResults.title', { query: queryText });
  if (suggestion) {
    const label = t('noResults.suggestion', { suggestion });
    const onPress = (): void => onChangeFilters({ queryText: suggestion });
    return <EmptyState icon="search" title={title} action={{ label, onPress }} />;
  }
  if (hasFilters(criteria)) {
    const onPress = (): void => onChangeFilters({ ...DEFAULT_FILTERS, queryText, sort });
    return (
      <EmptyState
        icon="options"
        title={title}
        message={t('noResults.filteredMessage')}
        action={{ label: t('noResults.clearFilters'), onPress }}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title={title}
      message={t('noResults.message')}
      action={{ label: t('search.clear'), onPress: () => onChangeFilters({ queryText: '' }) }}
    />
  );
}

export function ListEmptyState({
  list,
  variant,
  onChangeFilters,
  onRefresh,
}: ListEmptyStateProps): ReactNode {
  const { t } = useTranslation('list');
  const { describeError } = useErrorText();
  const hasSynced = useSyncState((state) => state.lastSyncedAt !== null);
  const criteria = list.shownCriteria;
  const action = { label: t('empty.refresh'), icon: 'refresh', onPress: onRefresh } as const;

  // After the first download the phone's answer is worth showing while the server's is on its way.
  if (list.isReading || (!hasSynced && list.isWaitingForServer))
    return <ListSkeleton cardCount={5} />;
  if (list.localError)
    return <ErrorState message={describeError(list.localError)} onRetry={list.retry} />;
  if (criteria.queryText !== '' || hasFilters(criteria)) {
    return <NoResults criteria={criteria} onChangeFilters={onChangeFilters} />;
  }
  if (list.serverError)
    return <ErrorState message={describeError(list.serverError)} onRetry={onRefresh} />;
  if (!hasSynced && list.isLocalOnly) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title={t('empty.offlineTitle')}
        message={t('empty.offlineMessage')}
        action={action}
      />
    );
  }
  const isTracking = variant === 'tracking';
  return (
    <EmptyState
      icon="albums"
      title={t(isTracking ? 'empty.bankTitle' : 'empty.title')}
      message={t(isTracking ? 'empty.bankMessage' : 'empty.message')}
      action={action}
    />
  );
}
