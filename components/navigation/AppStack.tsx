import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { useTheme } from '@/context/ThemeContext';

/** A stack whose screens draw their own Header. */
export function AppStack({ children }: PropsWithChildren): ReactNode {
  const backgroundColor = useTheme().colors.pageBackground;
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}>
      {children}
    </Stack>
  );
}
