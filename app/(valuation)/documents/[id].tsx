import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableAppraisal } from '@/components/appraisal/UnavailableAppraisal';
import { DocumentViewer } from '@/components/documents/DocumentViewer';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ViewerMessage } from '@/components/viewer/ViewerMessage';
import { useAppraisalWorkspace } from '@/hooks/useStoredAppraisal';

export default function DocumentScreen(): ReactNode {
  const { t } = useTranslation('documents');
  const { id, appraisalId } = useLocalSearchParams<{ id: string; appraisalId: string }>();
  const workspace = useAppraisalWorkspace(appraisalId);
  if (workspace.status !== 'ready') return <UnavailableAppraisal state={workspace} />;

  const { documents, code } = workspace.data.appraisal;
  const document = documents.find((item) => item.id === id);
  if (document) return <DocumentViewer workspace={workspace.data} document={document} />;
  return (
    <Screen>
      <Header title={code} />
      <ViewerMessage>
        <EmptyState
          icon="document"
          title={t('viewer.removedTitle')}
          message={t('viewer.removedMessage')}
        />
      </ViewerMessage>
    </Screen>
  );
}
