import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { useFormatter } from '@/context/LocaleContext';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { readStorageUsage } from '@/lib/sync/queueOverview';

const STORAGE_KINDS = ['unsent', 'cached', 'records'] as const;

export function StorageCard(): ReactNode {
  const { t } = useTranslation('sync');
  const { formatFileSize } = useFormatter();
  const usage = useLocalQuery({
    key: ['storageUsage'],
    topics: ['files', 'queue'],
    read: readStorageUsage,
  }).data;
  if (!usage) return null;
  return (
    <SectionCard
      title={t('storage.title')}
      icon="phone-portrait"
      accessory={formatFileSize(usage.unsent + usage.cached + usage.records)}
      layout="rows"
    >
      {STORAGE_KINDS.map((kind) => (
        <ListRow key={kind} title={t(`storage.${kind}`)} accessory={formatFileSize(usage[kind])} />
      ))}
    </SectionCard>
  );
}
