import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useIsFocused, useScrollToTop } from 'expo-router';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/context/ThemeContext';
import type { AppraisalListState } from '@/hooks/useAppraisalList';
import { useScrollRestoration } from '@/hooks/useScrollRestoration';
import type { LocalSummary } from '@/lib/database/appraisals';
import { buildCardHighlights } from '@/lib/list/cardHighlights';
import { splitQueryTerms } from '@domain/search/searchQuery';

import { AppraisalCard, type ListVariant } from './AppraisalCard';
import { ListFooter } from './ListFooter';

interface CardListProps {
  list: AppraisalListState;
  variant: ListVariant;
  today: string;
  header: ReactElement | null;
  emptyState: ReactElement;
  isRefreshing: boolean;
  onRefresh: () => void;
  /** Must keep its identity, or every card re-renders. */
  onOpen: (appraisalId: string) => void;
}

const getItemKey = (appraisal: LocalSummary): string => appraisal.id;

export function CardList(props: CardListProps): ReactNode {
  const { list, variant, today, header, emptyState, isRefreshing, onRefresh, onOpen } = props;
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<LocalSummary>>(null);
  const [isAtTop, setIsAtTop] = useState(true);
  const isFocused = useIsFocused();
  const { recordPosition, restorePosition } = useScrollRestoration(listRef, list.criteriaKey);
  useScrollToTop(listRef);

  const { queryText, sort } = list.shownCriteria;
  const queryTerms = useMemo(() => splitQueryTerms(queryText), [queryText]);
  const isLocalResult = list.isLocalOnly && queryText !== '';

  const hasHeader = header !== null;
  useEffect(() => {
    if (hasHeader) listRef.current?.scrollToTop({ animated: false });
  }, [hasHeader]);

  const renderItem = useCallback<ListRenderItem<LocalSummary>>(
    ({ item }) => (
      <AppraisalCard
        appraisal={item}
        variant={variant}
        highlights={buildCardHighlights(item, queryTerms)}
        isLocalResult={isLocalResult}
        isSortedByDueDate={sort === 'due_date'}
        today={today}
        onPress={onOpen}
      />
    ),
    [variant, queryTerms, isLocalResult, sort, today, onOpen],
  );

  return (
    <View style={styles.container} onLayout={restorePosition}>
      <FlashList
        ref={listRef}
        testID="appraisal-list"
        tabIndex={0}
        data={list.items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        // At the top a new assignment should appear; further down the visible cards should stay put.
        maintainVisibleContentPosition={{ disabled: isAtTop }}
        onScroll={({ nativeEvent }) => {
          setIsAtTop(nativeEvent.contentOffset.y <= 0);
          recordPosition();
        }}
        onEndReached={isFocused ? list.loadMore : undefined}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.secondaryText}
          />
        }
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={<ListFooter list={list} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
