import { createContext, type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/constants/colors';

import { useRequiredContext } from './useRequiredContext';
import { useStoredSetting } from './useStoredSetting';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

interface Theme {
  colors: Colors;
  colorScheme: ColorScheme;
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [storedPreference, setPreference] = useStoredSetting('themePreference');

  const theme = useMemo((): Theme => {
    const preference = THEME_PREFERENCES.find((value) => value === storedPreference) ?? 'system';
    const colorScheme = preference === 'system' ? systemScheme : preference;
    return { colors: COLORS[colorScheme], colorScheme, preference, setPreference };
  }, [storedPreference, systemScheme, setPreference]);

  if (storedPreference === undefined) return null;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
