import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppTabs } from '@/components/navigation/AppTabs';

export default function ValuationTabsLayout(): ReactNode {
  const { t } = useTranslation('navigation');
  return (
    <AppTabs
      tabs={[
        { routeName: 'home', title: t('tabs.home'), icon: 'home' },
        { routeName: 'appraisals', title: t('tabs.appraisals'), icon: 'albums' },
        { routeName: 'schedule', title: t('tabs.schedule'), icon: 'calendar' },
      ]}
    />
  );
}
