import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/spacing';

/** Takes the place of the stage, centered and scrollable, when there is no page to show. */
export function ViewerMessage({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

export function CorruptFileMessage(): ReactNode {
  const { t } = useTranslation('documents');
  return (
    <ViewerMessage>
      <EmptyState
        icon="warning"
        tone="danger"
        title={t('viewer.corruptTitle')}
        message={t('viewer.corruptMessage')}
      />
    </ViewerMessage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
});
