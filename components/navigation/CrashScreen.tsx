import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { LocaleProvider } from '@/context/LocaleContext';
import { ThemeProvider } from '@/context/ThemeContext';

/** Replaces the root layout after a render error, so it mounts the providers that it needs. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ThemeProvider>
      <LocaleProvider accountLocaleTag={null}>
        <CrashMessage onRetry={retry} />
      </LocaleProvider>
    </ThemeProvider>
  );
}

function CrashMessage({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen>
      <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={onRetry} />
    </Screen>
  );
}
