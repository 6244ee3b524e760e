import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { SPACING } from '@/constants/spacing';
import type { AppraisalListState } from '@/hooks/useAppraisalList';
import { useErrorText } from '@/hooks/useErrorText';
import { hasFilters } from '@/lib/list/filters';

import { ListSkeleton } from './ListSkeleton';

export function ListFooter({ list }: { list: AppraisalListState }): ReactNode {
  const { t } = useTranslation(['list', 'common']);
  const { describeError } = useErrorText();
  const { items, shownCriteria } = list;
  const isUnfiltered = shownCriteria.queryText === '' && !hasFilters(shownCriteria);
  // The empty state of an unfiltered list shows its own error.
  if (items.length === 0 && isUnfiltered) return null;

  const error = list.localError ?? list.serverError;
  if (error) {
    return (
      <View style={styles.footer}>
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={describeError(error)}
          message={t('coverage.showingStored')}
          action={{ label: t('common:actions.retry'), onPress: list.retry }}
        />
      </View>
    );
  }
  if (list.hasMore) return <ListSkeleton cardCount={1} />;
  if (items.length === 0) return null;
  return (
    <AppText variant="meta" color="secondaryText" style={[styles.footer, styles.total]}>
      {t('totalCount', { count: items.length })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg },
  total: { paddingTop: SPACING.xs, textAlign: 'center' },
});
