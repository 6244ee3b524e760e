import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/spacing';

const MAX_STRONG_LENGTH = 45;

/** A label and its value on one line, or on two when they do not fit. */
export function ValueRow({ label, text }: { label: string; text: string }): ReactNode {
  const { t } = useTranslation('form');
  return (
    <View accessible style={styles.row}>
      <AppText variant="meta" color="secondaryText" style={styles.part}>
        {label}
      </AppText>
      {text ? (
        <AppText
          selectable
          variant={text.length > MAX_STRONG_LENGTH ? 'body' : 'bodyStrong'}
          style={styles.part}
        >
          {text}
        </AppText>
      ) : (
        <AppText variant="meta" color="placeholderText">
          {t('unanswered')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  part: { maxWidth: '100%' },
});
