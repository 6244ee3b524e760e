import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/context/LocaleContext';
import type { FileRefusal } from '@/lib/documents/stageFile';
import { MAX_DOCUMENT_COUNT, MAX_FILE_BYTES } from '@domain/limits';

// formatFileSize rounds to a tenth of a megabyte; a file just over the limit must not read as equal to it.
const MIN_SHOWN_EXCESS_BYTES = 0.1 * 1024 * 1024;

export function RefusalBanner({ refusal }: { refusal: FileRefusal }): ReactNode {
  const { t } = useTranslation('documents');
  const { formatFileSize } = useFormatter();
  const message =
    refusal.code === 'file_too_large'
      ? t('refusal.file_too_large', {
          size: formatFileSize(
            Math.max(refusal.sizeBytes, MAX_FILE_BYTES + MIN_SHOWN_EXCESS_BYTES),
          ),
          limit: formatFileSize(MAX_FILE_BYTES),
        })
      : t(`refusal.${refusal.code}`, { maxCount: MAX_DOCUMENT_COUNT });
  return <Banner tone="danger" icon="alert-circle" title={refusal.fileName} message={message} />;
}
