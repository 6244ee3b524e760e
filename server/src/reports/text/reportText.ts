import type {
  DocumentReviewStatus,
  DocumentType,
  LocationSource,
  PhotoCategory,
  PropertyType,
} from '../../domain/appraisal';
import type { AdjustmentFactor } from '../../domain/forms/template';
import type { WorkingStepCode } from '../../domain/valuation/working';

type Labels<Key extends string> = Record<Key, string>;

/** The fixed wording of a report. Field labels come from the template. */
export interface ReportText extends Labels<'title' | 'draft' | 'draftNotice'> {
  formatPageNumber: (number: number, count: number) => string;
  propertyTypes: Labels<PropertyType>;
  identification: Labels<
    | 'heading'
    | 'code'
    | 'bank'
    | 'loanNumber'
    | 'client'
    | 'clientTaxId'
    | 'propertyType'
    | 'address'
    | 'locality'
    | 'visitDate'
    | 'propertyData'
  >;
  valuation: Labels<
    | 'cost'
    | 'market'
    | 'conclusion'
    | 'concludedValue'
    | 'realizationValue'
    | 'pending'
    | 'concept'
    | 'formula'
    | 'result'
    | 'improvements'
    | 'costValue'
    | 'comparable'
    | 'factorOrder'
  > & {
    factors: Labels<AdjustmentFactor>;
    steps: Labels<WorkingStepCode>;
    formatBlockTitle: (name: string, ageYears: string, conditionClass: string) => string;
    formatRate: (rate: string, date: string) => string;
    formatChartLegend: (limit: string | null) => string;
    formatVariationWarning: (variation: string, limit: string) => string;
    formatFactorWarning: (number: number, factor: string, min: string, max: string) => string;
  };
  location: Labels<
    'heading' | 'latitude' | 'longitude' | 'accuracy' | 'source' | 'capturedAt' | 'mocked'
  > & { sources: Labels<LocationSource> };
  photos: Labels<'heading' | 'unreadable'> & { categories: Labels<PhotoCategory> };
  documents: Labels<'heading' | 'type' | 'fileName' | 'review' | DocumentReviewStatus> & {
    types: Labels<DocumentType>;
  };
  signatures: Labels<
    | 'heading'
    | 'appraiser'
    | 'license'
    | 'approver'
    | 'approvalDate'
    | 'approvalPending'
    | 'validUntil'
  >;
}
