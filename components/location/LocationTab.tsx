import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import { createSavedDraft } from '@/lib/location/pinDraft';
import { getCapturedLocation } from '@domain/location';

import { LocationCard } from './LocationCard';
import { LocationEditor } from './LocationEditor';

export function LocationTab({
  workspace: { appraisal, isEditable },
}: {
  workspace: AppraisalWorkspace;
}): ReactNode {
  const { t } = useTranslation('location');
  if (isEditable) return <LocationEditor appraisal={appraisal} />;

  const savedLocation = getCapturedLocation(appraisal);
  return (
    <ScrollContent>
      {savedLocation ? (
        <LocationCard
          pin={createSavedDraft(savedLocation)}
          confirmedAt={savedLocation.locationCapturedAt}
          countryCode={appraisal.countryCode}
        />
      ) : (
        <EmptyState icon="location" title={t('empty.title')} message={t('empty.readOnlyMessage')} />
      )}
    </ScrollContent>
  );
}
