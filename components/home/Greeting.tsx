import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/context/LocaleContext';
import { useSession } from '@/context/SessionContext';
import { useNow } from '@/hooks/useNow';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 5 || hour >= 19) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting(): ReactNode {
  const { t } = useTranslation('home');
  const { formatWeekdayDate } = useFormatter();
  const { name, bankName } = useSession().user;
  const now = useNow();
  return (
    <View>
      <AppText variant="meta" color="secondaryText">
        {[formatWeekdayDate(now), bankName].filter(Boolean).join(' · ')}
      </AppText>
      <AppText variant="title" role="heading">
        {t(`greeting.${getDayPeriod(now.getHours())}`, { name: name.trim().split(/\s+/)[0] })}
      </AppText>
    </View>
  );
}
