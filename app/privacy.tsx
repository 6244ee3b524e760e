import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PrivacyNotice } from '@/components/profile/PrivacyNotice';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export default function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('profile');
  return (
    <Screen>
      <Header title={t('privacy.title')} />
      <ScrollContent>
        <PrivacyNotice />
      </ScrollContent>
    </Screen>
  );
}
