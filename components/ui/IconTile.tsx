import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/statusAppearance';
import { useTheme } from '@/context/ThemeContext';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 38 }: IconTileProps): ReactNode {
  const backgroundColor = useTheme().colors.tones[tone].tint;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.27, backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.47)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
