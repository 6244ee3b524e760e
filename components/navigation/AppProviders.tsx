import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { Outfit_800ExtraBold } from '@expo-google-fonts/outfit/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastProvider } from '@/components/ui/ToastProvider';
import { LocaleProvider } from '@/context/LocaleContext';
import { SessionProvider, useAuth } from '@/context/SessionContext';
import { ThemeProvider } from '@/context/ThemeContext';

const FONT_FILES = {
  Outfit_400Regular,
  Outfit_500Medium,
  Outfit_600SemiBold,
  Outfit_700Bold,
  Outfit_800ExtraBold,
  ...Ionicons.font,
};

function AccountLocaleProvider({ children }: PropsWithChildren): ReactNode {
  const { user } = useAuth();
  return <LocaleProvider accountLocaleTag={user?.locale ?? null}>{children}</LocaleProvider>;
}

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  // After a font error the app still opens, in the system typeface.
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ThemeProvider>
          <SessionProvider>
            <AccountLocaleProvider>
              <ToastProvider>{children}</ToastProvider>
            </AccountLocaleProvider>
          </SessionProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
