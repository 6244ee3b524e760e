import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorToken, Tone } from '@/constants/colors';
import type { IconName } from '@/constants/statusAppearance';
import { useTheme } from '@/context/ThemeContext';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A status hue; overrides color. */
  tone?: Tone;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'primaryText', tone }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={tone ? colors.tones[tone].color : colors[color]}
      aria-hidden
    />
  );
}
