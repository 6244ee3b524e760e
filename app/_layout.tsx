import { SplashScreen } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/navigation/AppProviders';
import { RootNavigator } from '@/components/navigation/RootNavigator';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

// The splash covers loading the fonts, the settings and the cached login.
void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
