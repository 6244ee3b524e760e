import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeContent } from '@/components/home/HomeContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useManualSync } from '@/hooks/useManualSync';
import { readBankFigures } from '@/lib/tracking/bankFigures';

import { BankFiguresView } from './BankFiguresView';

export function BankHome(): ReactNode {
  const { t } = useTranslation('tracking');
  const { syncNow } = useManualSync();
  const query = useLocalQuery({
    key: ['bankFigures'],
    topics: ['bankFigures'],
    read: async (reader) => ({ figures: await readBankFigures(reader) }),
  });

  return (
    <HomeContent
      query={query}
      hasFeatureCard={false}
      isEmpty={({ figures }) => figures === null}
      renderData={({ figures }) =>
        figures?.stages.some((stage) => stage.appraisalCount > 0) ? (
          <BankFiguresView figures={figures} />
        ) : (
          <EmptyState
            icon="stats-chart"
            title={t('overview.emptyTitle')}
            message={t('overview.emptyMessage')}
            action={{
              label: t('overview.refresh'),
              icon: 'refresh',
              onPress: () => void syncNow(),
            }}
          />
        )
      }
    />
  );
}
