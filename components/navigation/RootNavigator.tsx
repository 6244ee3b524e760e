import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { PushBanner } from '@/components/notifications/PushBanner';
import { useAuth } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';

import { AppStack } from './AppStack';

/** A route that the user's role cannot open redirects to `index`. */
export function RootNavigator(): ReactNode {
  const role = useAuth().user?.role;
  const { colorScheme } = useTheme();

  useEffect(() => SplashScreen.hide(), []);

  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <AppStack>
        <Stack.Screen name="index" />
        <Stack.Protected guard={role === undefined}>
          <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={role === 'appraiser' || role === 'specialist'}>
          <Stack.Screen name="(valuation)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={role === 'bank'}>
          <Stack.Screen name="(bank)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={role !== undefined}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
      </AppStack>
      {role !== undefined && <PushBanner />}
    </>
  );
}
