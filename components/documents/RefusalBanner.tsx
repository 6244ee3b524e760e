import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/context/LocaleContext';
import type { FileRefusal } from '@/lib/documents/stageFile';
import { MAX_DOCUMENT_COUNT, MAX_FILE_BYTES } from '@domain/limits';

// formatFileSize rounds to a tenth of a megabyte; a file just over the limit must not read as equal to it.
const MIN_SHOWN_EXCESS_BYTES = 0.1 * 1024 * 1024;

interface RefusalBannerProps {
  refusals: FileRefusal[];
  onDismiss?: () => void;
}

export function RefusalBanner({ refusals, onDismiss }: RefusalBannerProps): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const { formatFileSize } = useFormatter();
  if (refusals.length === 0) return null;

  function describeRefusal(refusal: FileRefusal): string {
    const { code, fileName } = refusal;
    if (code !== 'file_too_large')
      return t(`refusal.${code}`, { fileName, maxCount: MAX_DOCUMENT_COUNT });
    const size = formatFileSize(
      Math.max(refusal.sizeBytes, MAX_FILE_BYTES + MIN_SHOWN_EXCESS_BYTES),
    );
    return t('refusal.file_too_large', { fileName, size, limit: formatFileSize(MAX_FILE_BYTES) });
  }

  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t('refusal.title', { count: refusals.length })}
      message={refusals.map(describeRefusal).join('\n')}
      action={onDismiss && { label: t('common:actions.close'), onPress: onDismiss }}
    />
  );
}
