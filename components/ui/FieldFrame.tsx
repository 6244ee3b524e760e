import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';

export interface FieldFrameProps {
  label: string;
  /** The label then reaches screen readers only. */
  isLabelHidden?: boolean;
  isRequired?: boolean;
  /** Replaces the hint. */
  error?: string | null;
  hint?: ReactNode;
}

/** A control's label above it, and its error or hint below it. */
export function FieldFrame({
  label,
  isLabelHidden,
  isRequired,
  error,
  hint,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
  return (
    <View style={styles.frame}>
      {!isLabelHidden && (
        <AppText variant="metaStrong">{isRequired ? `${label} *` : label}</AppText>
      )}
      {children}
      {error ? (
        <View role="alert" aria-live="polite" accessible style={styles.error}>
          <Icon name="alert-circle" size={16} tone="danger" />
          <AppText variant="meta" tone="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : typeof hint === 'string' ? (
        <AppText variant="meta" color="secondaryText">
          {hint}
        </AppText>
      ) : (
        hint
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  errorText: { flex: 1 },
});

/** The box that TextField and PickerField share. */
export const useFieldBoxStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    borderRadius: RADII.input,
    backgroundColor: colors.insetBackground,
  },
  active: {
    borderColor: colors.primary,
    backgroundColor: colors.cardBackground,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.tones.danger.color,
    boxShadow: `0 0 0 1px ${colors.tones.danger.color}`,
  },
  readOnly: { borderColor: colors.divider },
}));
