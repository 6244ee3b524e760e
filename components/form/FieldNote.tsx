import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/spacing';

/** One line under a field that confirms or questions its value. */
export function FieldNote({
  tone,
  text,
}: {
  tone: 'success' | 'warning';
  text: string;
}): ReactNode {
  const isWarning = tone === 'warning';
  return (
    <View style={styles.note}>
      <Icon name={isWarning ? 'warning' : 'checkmark-circle'} size={16} tone={tone} />
      <AppText
        variant="meta"
        color="secondaryText"
        tone={isWarning ? tone : undefined}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.xs },
  text: { flex: 1 },
});
