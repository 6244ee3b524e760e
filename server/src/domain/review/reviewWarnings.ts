import type Big from 'big.js';

import type { FullAppraisal, PropertyType } from '../appraisal';
import { calculateDistanceM } from '../distance';
import { getSemanticDecimal } from '../forms/formValues';
import { findSemanticField, type TemplateDefinition } from '../forms/template';
import { MAX_GPS_ACCURACY_M } from '../limits';
import { getCapturedLocation } from '../location';
import { calculateValuation } from '../valuation/valuation';
import type { ValuationWarning } from '../valuation/valuationWarnings';

const MIN_PHOTO_RADIUS_M = 200;
/** As a fraction of the deed's area. */
const AREA_TOLERANCE = 0.05;
/** Types whose deed states the built area of a unit; other deeds state the land's. */
const UNIT_PROPERTY_TYPES: PropertyType[] = ['apartment', 'commercial'];

/** Something that a specialist should check. A warning never blocks a decision. */
export type ReviewWarning =
  | { code: 'location_mocked' }
  | { code: 'location_manual' }
  | { code: 'location_inaccurate'; accuracyM: number }
  | { code: 'photos_from_gallery'; photoIds: string[] }
  | { code: 'photos_far_from_pin'; photoIds: string[]; maxDistanceM: number }
  | {
      code: 'area_mismatch';
      fieldKey: string;
      measuredArea: string;
      deedArea: string;
      /** Absolute difference as a fraction of deedArea. */
      difference: string;
    }
  | { code: 'valuation'; fieldKey: string | null; warning: ValuationWarning };

function listLocationWarnings(appraisal: FullAppraisal): ReviewWarning[] {
  const warnings: ReviewWarning[] = [];
  const { locationMocked, locationSource, gpsAccuracyM } = appraisal;
  if (locationMocked) warnings.push({ code: 'location_mocked' });
  if (locationSource === 'manual') {
    warnings.push({ code: 'location_manual' });
  } else if (gpsAccuracyM !== null && gpsAccuracyM > MAX_GPS_ACCURACY_M) {
    warnings.push({ code: 'location_inaccurate', accuracyM: gpsAccuracyM });
  }
  return warnings;
}

function listGalleryWarnings({ photos }: FullAppraisal): ReviewWarning[] {
  const photoIds = photos.filter((photo) => photo.origin === 'gallery').map((photo) => photo.id);
  return photoIds.length > 0 ? [{ code: 'photos_from_gallery', photoIds }] : [];
}

function listDistanceWarnings(
  appraisal: FullAppraisal,
  template: TemplateDefinition,
): ReviewWarning[] {
  const location = getCapturedLocation(appraisal);
  if (!location) return [];
  // A large plot is photographed from its boundary, so the radius grows by the plot's side.
  const landArea = getSemanticDecimal(template, appraisal.formData, 'landArea')?.toNumber() ?? 0;
  const radiusM = MIN_PHOTO_RADIUS_M + Math.sqrt(Math.max(0, landArea));
  const distantPhotos = appraisal.photos.flatMap(({ id, lat, lng }) => {
    const distanceM = lat === null || lng === null ? 0 : calculateDistanceM(location, { lat, lng });
    return distanceM > radiusM ? [{ id, distanceM }] : [];
  });
  if (distantPhotos.length === 0) return [];
  const photoIds = distantPhotos.map((photo) => photo.id);
  const maxDistanceM = Math.round(Math.max(...distantPhotos.map((photo) => photo.distanceM)));
  return [{ code: 'photos_far_from_pin', photoIds, maxDistanceM }];
}

function findMeasuredArea(
  { propertyType, formData }: FullAppraisal,
  template: TemplateDefinition,
): { fieldKey: string; area: Big } | undefined {
  const semanticTypes = UNIT_PROPERTY_TYPES.includes(propertyType)
    ? (['builtArea', 'landArea'] as const)
    : (['landArea', 'builtArea'] as const);
  return semanticTypes.flatMap((semanticType) => {
    const field = findSemanticField(template, semanticType);
    const area = getSemanticDecimal(template, formData, semanticType);
    return field && area ? [{ fieldKey: field.key, area }] : [];
  })[0];
}

function listAreaWarnings(appraisal: FullAppraisal, template: TemplateDefinition): ReviewWarning[] {
  const deedArea = getSemanticDecimal(template, appraisal.formData, 'deedArea');
  const measured = findMeasuredArea(appraisal, template);
  if (!measured || !deedArea?.gt(0)) return [];
  const difference = measured.area.minus(deedArea).abs().div(deedArea);
  if (difference.lte(AREA_TOLERANCE)) return [];
  return [
    {
      code: 'area_mismatch',
      fieldKey: measured.fieldKey,
      measuredArea: measured.area.toFixed(),
      deedArea: deedArea.toFixed(),
      difference: difference.round(4).toFixed(),
    },
  ];
}

function listValuationWarnings(
  appraisal: FullAppraisal,
  template: TemplateDefinition,
): ReviewWarning[] {
  return calculateValuation(template, appraisal).warnings.map((warning) => {
    const field =
      'difference' in warning
        ? findSemanticField(template, 'concludedValue')
        : template.fields.find((item) => item.type === 'comparables');
    return { code: 'valuation', fieldKey: field?.key ?? null, warning };
  });
}

export function listReviewWarnings(
  appraisal: FullAppraisal,
  template: TemplateDefinition,
): ReviewWarning[] {
  return [
    ...listLocationWarnings(appraisal),
    ...listGalleryWarnings(appraisal),
    ...listDistanceWarnings(appraisal, template),
    ...listAreaWarnings(appraisal, template),
    ...listValuationWarnings(appraisal, template),
  ];
}
