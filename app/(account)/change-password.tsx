import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/navigation/OfflineBanner';
import { PasswordForm } from '@/components/profile/PasswordForm';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useShowToast } from '@/context/ToastContext';

export default function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const router = useRouter();
  const showToast = useShowToast();

  function leaveScreen(): void {
    showToast({ message: t('password.saved') });
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }

  return (
    <Screen>
      <Header title={t('password.title')} />
      <OfflineBanner />
      <ScrollContent>
        <PasswordForm onChanged={leaveScreen} />
      </ScrollContent>
    </Screen>
  );
}
