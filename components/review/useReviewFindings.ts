import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/statusAppearance';
import { useLocale } from '@/context/LocaleContext';
import { useValuationWarningText } from '@/hooks/useValuationWarningText';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import { MAX_GPS_ACCURACY_M } from '@domain/limits';
import { formatArea } from '@domain/numbers/numberFormat';
import { listReviewWarnings, type ReviewWarning } from '@domain/review/reviewWarnings';

import type { Evidence } from './evidence';

/** A ReviewWarning in the reader's language. */
export interface Finding {
  icon: IconName;
  title: string;
  detail: string;
  evidence: Evidence;
}

const METERS_PER_KILOMETER = 1000;

export function useReviewFindings({ appraisal, template }: AppraisalWorkspace): Finding[] {
  const { t } = useTranslation('review');
  const { deviceLocaleTag, formatter } = useLocale();
  const describeValuationWarning = useValuationWarningText();
  const warnings = useMemo(() => listReviewWarnings(appraisal, template), [appraisal, template]);

  const formatDistance = (distanceM: number): string =>
    distanceM < METERS_PER_KILOMETER
      ? `${formatter.formatNumber(distanceM, 0)} m`
      : `${formatter.formatNumber(distanceM / METERS_PER_KILOMETER, 1)} km`;

  function describeWarning(warning: ReviewWarning): Finding {
    switch (warning.code) {
      case 'location_mocked':
      case 'location_manual':
        return {
          icon: 'location',
          title: t(`warning.${warning.code}`),
          detail: t(`warning.${warning.code}_detail`),
          evidence: { tab: 'location' },
        };
      case 'location_inaccurate':
        return {
          icon: 'locate',
          title: t('warning.location_inaccurate'),
          detail: t('warning.location_inaccurate_detail', {
            accuracy: formatter.formatNumber(Math.ceil(warning.accuracyM)),
            limit: MAX_GPS_ACCURACY_M,
          }),
          evidence: { tab: 'location' },
        };
      case 'photos_from_gallery':
        return {
          icon: 'images',
          title: t('warning.photos_from_gallery', { count: warning.photoIds.length }),
          detail: t('warning.photos_from_gallery_detail'),
          evidence: { tab: 'photos', photoIds: warning.photoIds.join() },
        };
      case 'photos_far_from_pin':
        return {
          icon: 'navigate',
          title: t('warning.photos_far_from_pin', { count: warning.photoIds.length }),
          detail: t('warning.photos_far_from_pin_detail', {
            distance: formatDistance(warning.maxDistanceM),
          }),
          evidence: { tab: 'photos', photoIds: warning.photoIds.join() },
        };
      case 'area_mismatch':
        return {
          icon: 'resize',
          title: t('warning.area_mismatch', {
            difference: formatter.formatPercent(Number(warning.difference), 1),
          }),
          detail: t('warning.area_mismatch_detail', {
            measuredArea: formatArea(warning.measuredArea, deviceLocaleTag),
            deedArea: formatArea(warning.deedArea, deviceLocaleTag),
          }),
          evidence: { tab: 'form', field: warning.fieldKey },
        };
      case 'valuation': {
        const isConclusion = 'difference' in warning.warning;
        return {
          icon: isConclusion ? 'cash' : 'stats-chart',
          title: t(isConclusion ? 'warning.conclusion' : 'warning.comparables'),
          detail: describeValuationWarning(warning.warning),
          evidence: { tab: 'form', field: warning.fieldKey ?? undefined },
        };
      }
    }
  }

  return warnings.map(describeWarning);
}
