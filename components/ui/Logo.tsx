import type { ReactNode } from 'react';
import Svg, { Circle, Polygon, Rect } from 'react-native-svg';

import { FIXED_COLORS } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

/** The boundary's vertices in a 100 x 100 box, starting at the roof's apex. */
const VERTICES = [
  [50, 25],
  [72, 44],
  [72, 73],
  [28, 73],
  [28, 44],
];

export function Logo({ size }: { size: number }): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { brandBackground, brandForeground, brandAccent } = FIXED_COLORS;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect
        width={100}
        height={100}
        rx={26}
        fill={colorScheme === 'dark' ? colors.insetBackground : brandBackground}
      />
      <Polygon points={VERTICES.join(' ')} fill="none" stroke={brandForeground} strokeWidth={4} />
      {VERTICES.map(([x, y], index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={index === 0 ? 6.5 : 5.5}
          fill={index === 0 ? brandAccent : brandForeground}
        />
      ))}
    </Svg>
  );
}
