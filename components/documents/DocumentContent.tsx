import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ImageViewer } from '@/components/viewer/ImageViewer';
import { MediaFileState } from '@/components/viewer/MediaFileState';
import { PdfViewer } from '@/components/viewer/PdfViewer';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useDocumentTypeName } from '@/hooks/useDocumentTypeName';
import { useMediaFile } from '@/hooks/useMediaFile';
import { useReportedAction } from '@/hooks/useReportedAction';
import { shareBytes } from '@/lib/files/share';
import type { AppraisalDocument, FullAppraisal } from '@domain/appraisal';

interface DocumentContentProps extends PropsWithChildren {
  appraisal: FullAppraisal;
  document: AppraisalDocument;
}

/** The header and the file of one document, with `children` between them. Key it by document. */
export function DocumentContent({
  appraisal,
  document,
  children,
}: DocumentContentProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { user } = useSession();
  const reportAction = useReportedAction();
  const { id, remoteKey, fileName, mimeType, sizeBytes } = document;
  const typeName = useDocumentTypeName(appraisal.countryCode)(document.docType);
  const file = useMediaFile({ appraisalId: appraisal.id, entityId: id, remoteKey }, 'original');

  async function shareDocument(): Promise<void> {
    if (file.status !== 'ready') return;
    const bytes = await services.fileStore.readBytes(file.relativePath, 0, sizeBytes);
    await shareBytes(services, user.id, { bytes, fileName, mimeType });
  }

  return (
    <>
      <Header title={typeName}>
        <IconButton
          icon="share-outline"
          label={t('actions.share')}
          isDisabled={file.status !== 'ready'}
          onPress={() => void reportAction(shareDocument())}
        />
      </Header>
      {children}
      {file.status !== 'ready' && <MediaFileState file={file} />}
      {file.status === 'ready' &&
        (mimeType === 'application/pdf' ? (
          <PdfViewer uri={file.uri} />
        ) : (
          <ImageViewer uri={file.uri} accessibilityLabel={fileName} />
        ))}
    </>
  );
}
