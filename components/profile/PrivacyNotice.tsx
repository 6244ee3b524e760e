import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';

const SECTIONS = [
  { key: 'data', icon: 'albums' },
  { key: 'location', icon: 'location' },
  { key: 'camera', icon: 'camera' },
  { key: 'access', icon: 'people' },
  { key: 'device', icon: 'phone-portrait' },
  { key: 'thirdParties', icon: 'globe' },
  { key: 'rights', icon: 'shield-checkmark' },
] as const;

export function PrivacyNotice(): ReactNode {
  const { t } = useTranslation('profile');
  return (
    <>
      <AppText color="secondaryText">{t('privacy.intro')}</AppText>
      {SECTIONS.map(({ key, icon }) => (
        <SectionCard key={key} title={t(`privacy.${key}.title`)} icon={icon}>
          <AppText>{t(`privacy.${key}.text`)}</AppText>
        </SectionCard>
      ))}
    </>
  );
}
