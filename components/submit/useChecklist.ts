import { useTranslation } from 'react-i18next';

import type { AppraisalTab } from '@/components/appraisal/appraisalTabs';
import { useDocumentTypeName } from '@/hooks/useDocumentTypeName';
import { useFieldText } from '@/hooks/useFieldText';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import type { SubmitViolation } from '@domain/submitRequirements';

const LISTED_FIELD_COUNT = 3;

export interface UnmetItem {
  title: string;
  subtitle?: string;
  /** Where the fix is. */
  target: 'visit' | { tab: AppraisalTab; field?: string };
}

/** Each group is shown as met when none of its violations is present. */
const REQUIREMENT_GROUPS = [
  { name: 'visit', codes: ['visit_not_done'] },
  { name: 'form', codes: ['invalid_fields'] },
  { name: 'photoCount', codes: ['too_few_photos'] },
  { name: 'mainPhoto', codes: ['missing_facade_photo', 'missing_main_photo'] },
  { name: 'location', codes: ['missing_location'] },
  { name: 'documents', codes: ['missing_document'] },
] as const;

export function useChecklist(
  { appraisal, template }: AppraisalWorkspace,
  violations: SubmitViolation[],
): { unmetItems: UnmetItem[]; metTitles: string[] } {
  const { t } = useTranslation('submit');
  const getDocumentTypeName = useDocumentTypeName(appraisal.countryCode);
  const { getFieldLabel } = useFieldText(template, appraisal);

  function describeViolation(violation: SubmitViolation): UnmetItem {
    switch (violation.code) {
      case 'visit_not_done':
        return { title: t('unmet.visit'), target: 'visit' };
      case 'invalid_fields': {
        const { fieldKeys } = violation;
        const labels = fieldKeys.slice(0, LISTED_FIELD_COUNT).map(getFieldLabel).join(', ');
        return {
          title: t('unmet.fields', { count: fieldKeys.length }),
          subtitle: fieldKeys.length > LISTED_FIELD_COUNT ? `${labels}…` : labels,
          target: { tab: 'form', field: fieldKeys[0] },
        };
      }
      case 'too_few_photos':
        return {
          title: t('unmet.photoCount', { minimumCount: violation.minimumCount }),
          subtitle: t('unmet.photoCountDetail', { actualCount: violation.actualCount }),
          target: { tab: 'photos' },
        };
      case 'missing_facade_photo':
        return { title: t('unmet.facadePhoto'), target: { tab: 'photos' } };
      case 'missing_main_photo':
        return { title: t('unmet.mainPhoto'), target: { tab: 'photos' } };
      case 'missing_location':
        return {
          title: t('unmet.location'),
          subtitle: t('unmet.locationDetail'),
          target: { tab: 'location' },
        };
      case 'missing_document':
        return {
          title: t('unmet.document', { name: getDocumentTypeName(violation.docType) }),
          subtitle: t('unmet.documentDetail'),
          target: { tab: 'documents' },
        };
    }
  }

  const violatedCodes = new Set(violations.map((violation) => violation.code));
  const metGroups = REQUIREMENT_GROUPS.filter(
    ({ name, codes }) =>
      !codes.some((code) => violatedCodes.has(code)) &&
      (name !== 'documents' || template.requiredDocumentTypes.length > 0),
  );
  return {
    unmetItems: violations.map(describeViolation),
    metTitles: metGroups.map(({ name }) => t(`met.${name}`)),
  };
}
