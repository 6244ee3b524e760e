import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppTabs } from '@/components/navigation/AppTabs';

export default function BankTabsLayout(): ReactNode {
  const { t } = useTranslation('navigation');
  return (
    <AppTabs
      tabs={[
        { routeName: 'overview', title: t('tabs.home'), icon: 'home' },
        { routeName: 'tracking', title: t('tabs.tracking'), icon: 'git-commit' },
      ]}
    />
  );
}
