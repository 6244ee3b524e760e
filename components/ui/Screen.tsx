import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

/** The page background of a route. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const backgroundColor = useTheme().colors.pageBackground;
  return <View style={{ flex: 1, backgroundColor }}>{children}</View>;
}
