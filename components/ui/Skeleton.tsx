import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/context/ThemeContext';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

/** One placeholder block, for use inside a SkeletonGroup. */
export function Skeleton({
  width = '100%',
  height,
  radius = RADII.tile,
}: SkeletonProps): ReactNode {
  const backgroundColor = useTheme().colors.divider;
  return <View style={{ width, height, flexShrink: 1, borderRadius: radius, backgroundColor }} />;
}

/** Pulses its blocks together, and reads as one "Loading" element. */
export function SkeletonGroup({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ gap: SPACING.md }, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
