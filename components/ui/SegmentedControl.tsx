import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '@/constants/spacing';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  isDisabled?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  isDisabled,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            style={styles.target}
            onPress={() => {
              haptics.play('selection');
              onChange(option.value);
            }}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="metaStrong"
                color={isSelected ? 'primaryText' : 'secondaryText'}
                maxFontSizeMultiplier={1.6}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.input,
    backgroundColor: colors.insetBackground,
  },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADII.tile },
  selected: {
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.cardBackground,
    boxShadow: SHADOWS.card,
  },
  label: { fontSize: 14, textAlign: 'center' },
}));
