import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import type { ScheduledVisit } from '@domain/schedule';
import { getVocabulary } from '@domain/vocabulary';

import { useReportedAction } from './useReportedAction';

interface VisitContact {
  /** Null when the client has no phone number. */
  callClient: (() => void) | null;
  shareConfirmation: () => void;
}

export function useVisitContact({
  appraisal,
  startsAt,
  timeZone,
  durationMin,
}: ScheduledVisit): VisitContact {
  const { t } = useTranslation('schedule');
  const { linking, sharing } = useServices();
  const { formatWeekdayDate, formatTime } = useFormatter();
  const showToast = useShowToast();
  const reportAction = useReportedAction();
  const { clientName, clientPhone, appraiserName, bankName, address, countryCode } = appraisal;
  // The first number of the cell, without what follows it ("ext. 12", a second number).
  const dialableNumber = clientPhone?.match(/\+?[\d(][\d\s().-]{5,}/)?.[0].replace(/[^\d+]/g, '');

  function callClient(): void {
    linking
      .openUrl(`tel:${dialableNumber}`)
      .catch(() => showToast({ kind: 'error', message: t('callFailed', { phone: clientPhone }) }));
  }

  function shareConfirmation(): void {
    const message = t('confirmationMessage', {
      ...getVocabulary(countryCode),
      clientName,
      appraiserName,
      bankName,
      address,
      date: formatWeekdayDate(startsAt, timeZone),
      time: formatTime(startsAt, timeZone),
      minutes: durationMin,
    });
    void reportAction(sharing.shareText(message));
  }

  return { callClient: dialableNumber ? callClient : null, shareConfirmation };
}
