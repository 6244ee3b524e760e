import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import type { PdfErrorCode } from '@/lib/services';

import { PdfPasswordPrompt } from './PdfPasswordPrompt';
import { CorruptFileMessage } from './ViewerMessage';
import { ViewerStage } from './ViewerStage';
import { ZoomButton } from './ZoomButton';

/** Shows a local PDF with zoom and a page counter. Give it a `key` that changes with the file. */
export function PdfViewer({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation('documents');
  const { PdfView } = useServices();
  const [password, setPassword] = useState<string>();
  const [errorCode, setErrorCode] = useState<PdfErrorCode | null>(null);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [pageNumber, setPageNumber] = useState(1);
  const [scale, setScale] = useState(1);

  function submitPassword(enteredPassword: string): void {
    setPassword(enteredPassword);
    setErrorCode(null);
  }

  if (errorCode === 'unreadable') return <CorruptFileMessage />;
  if (errorCode === 'password_required') {
    return <PdfPasswordPrompt wasRejected={password !== undefined} onSubmit={submitPassword} />;
  }
  return (
    <ViewerStage
      caption={
        pageCount === null ? undefined : t('viewer.page', { number: pageNumber, total: pageCount })
      }
      buttons={<ZoomButton scale={scale} onChange={setScale} />}
    >
      <PdfView
        uri={uri}
        password={password}
        scale={scale}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onError={setErrorCode}
      />
    </ViewerStage>
  );
}
