import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/statusAppearance';
import { useFormatter } from '@/context/LocaleContext';
import { useFieldText } from '@/hooks/useFieldText';
import type { QueueGroup } from '@/lib/sync/queueOverview';
import type { Change } from '@domain/change';
import { LOCATION_FIELD_KEY } from '@domain/formMerge';

interface ChangeDescription {
  icon: IconName;
  title: string;
  /** What the user entered, one value a line. */
  lines?: (string | null | undefined)[];
}

/** Returns a function that says what a queued change is, in the user's words. */
export function useChangeDescription({
  template,
  context,
}: QueueGroup): (change: Change) => ChangeDescription {
  const { t } = useTranslation(['sync', 'photos']);
  const { formatDateTime } = useFormatter();
  const { getFieldLabel, formatValue } = useFieldText(template, { ...context, formData: {} });

  return (change) => {
    switch (change.entity) {
      case 'form': {
        const lines = Object.entries(change.payload.fields).map(
          ([key, { value }]) => `${getFieldLabel(key)}: ${formatValue(key, value)}`,
        );
        return { icon: 'create', title: t('change.form', { count: lines.length }), lines };
      }
      case 'location':
        return {
          icon: 'location',
          title: t('change.location'),
          lines: [formatValue(LOCATION_FIELD_KEY, { ...change.payload })],
        };
      case 'photo':
        return change.op === 'delete'
          ? { icon: 'trash', title: t('change.photoDeleted') }
          : {
              icon: 'camera',
              title: t('change.photo', {
                category: t(`photos:category.${change.payload.category}`),
              }),
            };
      case 'photoDetails':
        return { icon: 'image', title: t('change.photoDetails'), lines: [change.payload.caption] };
      case 'photoOrder':
      case 'mainPhoto':
        return { icon: 'images', title: t(`change.${change.entity}`) };
      case 'document':
        return change.op === 'delete'
          ? { icon: 'trash', title: t('change.documentDeleted') }
          : {
              icon: 'document-text',
              title: t('change.document', { fileName: change.payload.fileName }),
            };
      case 'documentDetails':
        return {
          icon: 'document-text',
          title: t('change.documentDetails'),
          lines: [change.payload.fileName],
        };
      case 'documentReview':
        return {
          icon: 'checkmark-done',
          title: t('change.documentReview'),
          lines: [change.payload.reviewNote],
        };
      case 'visit': {
        const { status, startsAt, contactNote } = change.payload;
        return {
          icon: 'calendar',
          title: t(`change.visit.${status}`, { date: formatDateTime(startsAt) }),
          lines: [contactNote],
        };
      }
      case 'statusTransition':
        return {
          icon: 'paper-plane',
          title: t(`change.${change.payload.action}`),
          lines: [change.payload.comment],
        };
    }
  };
}
