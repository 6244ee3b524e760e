import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/spacing';
import { useSession } from '@/context/SessionContext';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useReportedAction } from '@/hooks/useReportedAction';
import { clearRecentSearches, readRecentSearches } from '@/lib/list/recentSearches';

export function RecentSearches({ onSelect }: { onSelect: (queryText: string) => void }): ReactNode {
  const { t } = useTranslation('list');
  const { database } = useSession();
  const reportAction = useReportedAction();
  const searches =
    useLocalQuery({ key: ['recentSearches'], topics: ['recentSearches'], read: readRecentSearches })
      .data ?? [];
  if (searches.length === 0) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="label" color="secondaryText" role="heading" style={styles.title}>
          {t('search.recent')}
        </AppText>
        <Button
          variant="text"
          isCompact
          label={t('search.clearRecent')}
          accessibilityLabel={t('search.clearRecentLabel')}
          onPress={() => void reportAction(clearRecentSearches(database))}
        />
      </View>
      {searches.map((search) => (
        <ListRow
          key={search}
          title={search}
          leading={<Icon name="time-outline" size={18} color="secondaryText" />}
          accessory={null}
          onPress={() => onSelect(search)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginHorizontal: SPACING.lg, marginBottom: 10, padding: 0 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  title: { flex: 1 },
});
