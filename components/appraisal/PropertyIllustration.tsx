import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { RADII } from '@/constants/spacing';
import { useTheme } from '@/context/ThemeContext';
import type { PropertyType } from '@domain/appraisal';

const ILLUSTRATION_COLORS = {
  light: { sky: '#E6E3DA', ground: '#C9C5B8', wall: '#FBFAF7', trim: '#ABA697', roof: '#6B675B' },
  dark: { sky: '#33312D', ground: '#46433D', wall: '#B9B5A9', trim: '#5C5951', roof: '#7F7B70' },
};

interface Shape {
  color: keyof (typeof ILLUSTRATION_COLORS)['light'];
  /** In a 72 by 72 box whose ground line is y = 56. */
  path: string;
}

const SHAPES: Record<PropertyType, Shape[]> = {
  house: [
    { color: 'trim', path: 'M45 19h5v11h-5z' },
    { color: 'wall', path: 'M17 34h38v22H17z' },
    { color: 'roof', path: 'M36 16 61 36H11z' },
    { color: 'roof', path: 'M32 56V44a4 4 0 0 1 8 0v12z' },
    { color: 'trim', path: 'M21 41h7v7h-7zM44 41h7v7h-7z' },
  ],
  apartment: [
    { color: 'trim', path: 'M46 28h13v28H46z' },
    { color: 'wall', path: 'M18 14h29v42H18z' },
    { color: 'roof', path: 'M16 11h33v4H16zM29 48h7v8h-7z' },
    { color: 'trim', path: 'M22 20h5v5h-5zM30 20h5v5h-5zM38 20h5v5h-5z' },
    { color: 'trim', path: 'M22 29h5v5h-5zM30 29h5v5h-5zM38 29h5v5h-5z' },
    { color: 'trim', path: 'M22 38h5v5h-5zM30 38h5v5h-5zM38 38h5v5h-5z' },
    { color: 'wall', path: 'M51 33h4v4h-4zM51 42h4v4h-4z' },
  ],
  land: [
    { color: 'ground', path: 'M0 44q16-17 34-4t38-3v20H0z' },
    { color: 'roof', path: 'M53 30h2v16h-2z' },
    { color: 'trim', path: 'M54 16a9 9 0 1 0 .01 0z' },
    { color: 'roof', path: 'M4 49h64v2H4zM4 56h64v2H4z' },
    { color: 'wall', path: 'M8 44h4v19H8zM25 44h4v19h-4zM43 44h4v19h-4zM60 44h4v19h-4z' },
  ],
  commercial: [
    { color: 'wall', path: 'M14 20h44v36H14z' },
    { color: 'trim', path: 'M12 17h48v4H12zM19 41h20v11H19z' },
    { color: 'roof', path: 'M14 26h44l3 8a5 4 0 0 1-10 0 5 4 0 0 1-10 0 5 4 0 0 1-10 0z' },
    { color: 'roof', path: 'M32 26v8h-1a5 4 0 0 1-10 0 5 4 0 0 1-10 0l3-8zM44 41h9v15h-9z' },
  ],
  warehouse: [
    { color: 'wall', path: 'M10 32 36 21l26 11v24H10z' },
    { color: 'roof', path: 'M7 31 36 18l29 13v4L36 22 7 35z' },
    { color: 'trim', path: 'M22 36h28v20H22z' },
    { color: 'wall', path: 'M22 40h28v1H22zM22 45h28v1H22zM22 50h28v1H22z' },
    { color: 'roof', path: 'M53 49h7v7h-7z' },
  ],
};

/** Stands in for the main photo. It has no hue, so it cannot be mistaken for a photo. */
export function PropertyIllustration({
  propertyType,
  size,
}: {
  propertyType: PropertyType;
  size: number;
}): ReactNode {
  const colors = ILLUSTRATION_COLORS[useTheme().colorScheme];
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: RADII.tile, overflow: 'hidden' }}
    >
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Rect width={72} height={72} fill={colors.sky} />
        <Circle cx={61} cy={11} r={4.5} fill={colors.wall} />
        <Rect y={56} width={72} height={16} fill={colors.ground} />
        {SHAPES[propertyType].map(({ color, path }) => (
          <Path key={path} d={path} fill={colors[color]} />
        ))}
      </Svg>
    </View>
  );
}
