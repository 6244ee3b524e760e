import type { ReactNode } from 'react';

import { PropertyIllustration } from '@/components/appraisal/PropertyIllustration';
import { RADII } from '@/constants/spacing';
import type { AppraisalSummary } from '@domain/appraisal';

import { MediaImage } from './MediaImage';

interface AppraisalThumbnailProps {
  appraisal: Pick<AppraisalSummary, 'id' | 'propertyType' | 'mainPhotoId' | 'mainPhotoRemoteKey'>;
  size: number;
}

/** The main photo as a square, or an illustration of the property type when there is none to show. */
export function AppraisalThumbnail({ appraisal, size }: AppraisalThumbnailProps): ReactNode {
  const illustration = <PropertyIllustration propertyType={appraisal.propertyType} size={size} />;
  if (appraisal.mainPhotoId === null) return illustration;
  return (
    <MediaImage
      appraisalId={appraisal.id}
      entityId={appraisal.mainPhotoId}
      remoteKey={appraisal.mainPhotoRemoteKey}
      fallback={illustration}
      style={{ width: size, height: size, borderRadius: RADII.tile }}
    />
  );
}
