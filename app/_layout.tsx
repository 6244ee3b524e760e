import type { ReactNode } from 'react';

import { AppProviders } from '@/components/navigation/AppProviders';
import { AppStack } from '@/components/navigation/AppStack';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <AppStack />
    </AppProviders>
  );
}
