import { isApproved } from '@domain/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { PdfViewer } from '@/components/viewer/PdfViewer';
import { useServices } from '@/context/ServicesContext';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useReportFile } from '@/hooks/useReportFile';
import type { LocalSummary } from '@/lib/database/appraisals';
import { REPORT_MIME_TYPE } from '@/lib/reports/reportFile';

import { ReportError, ReportSkeleton } from './ReportStates';

export function ReportView({ summary }: { summary: LocalSummary }): ReactNode {
  const { t } = useTranslation(['report', 'common']);
  const { fileStore, sharing } = useServices();
  const reportAction = useReportedAction();
  const report = useReportFile(summary);
  const uri = report.data && fileStore.getUri(report.data.relativePath);
  const retryDownload = (): void => void report.refetch();

  function renderNotice(): ReactNode {
    if (report.data?.isOutdated) {
      return (
        <Banner
          isFullWidth
          tone="warning"
          icon="cloud-offline"
          message={t('outdatedCopy')}
          action={{ label: t('common:actions.retry'), onPress: retryDownload }}
        />
      );
    }
    if (summary.hasUnsentChanges)
      return <Banner isFullWidth tone="warning" icon="time" message={t('unsentChanges')} />;
    return (
      !isApproved(summary.status) && (
        <Banner isFullWidth tone="neutral" icon="create" message={t('draft')} />
      )
    );
  }

  return (
    <Screen>
      <Header title={t('titleWithCode', { code: summary.code })}>
        {uri && (
          <IconButton
            icon="share-outline"
            label={t('common:actions.share')}
            onPress={() => void reportAction(sharing.shareFile(uri, REPORT_MIME_TYPE))}
          />
        )}
      </Header>
      {uri && renderNotice()}
      {uri && <PdfViewer key={uri} uri={uri} />}
      {!uri &&
        (report.isFetching ? (
          <ReportSkeleton />
        ) : (
          <ReportError error={report.error} onRetry={retryDownload} />
        ))}
    </Screen>
  );
}
