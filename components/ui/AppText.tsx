import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken, Tone } from '@/constants/colors';
import { type TextVariant, TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** A status hue; overrides color. */
  tone?: Tone;
}

// Large type needs less scaling to be legible, and an amount must stay whole on one line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1.15,
  title: 1.5,
  heading: 1.7,
};

export function AppText({
  variant = 'body',
  color = 'primaryText',
  tone,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const textColor = tone ? colors.tones[tone].color : colors[color];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: textColor }, style]}
    />
  );
}
