import type { WorkingStep } from '@domain/valuation/working';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ValueRow } from '@/components/form/ValueRow';
import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/createThemedStyles';

/** Each figure with the arithmetic that gives it. */
export function WorkingList({ steps }: { steps: WorkingStep[] }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('valuation');
  return (
    <View style={styles.list}>
      {steps.map(({ code, formula, result }) => (
        <View key={code}>
          <ValueRow label={t(`steps.${code}`)} text={result} />
          {formula !== '' && (
            <AppText variant="meta" color="placeholderText">
              {formula}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.tile,
    backgroundColor: colors.pageBackground,
  },
}));
