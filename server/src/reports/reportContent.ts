import type { FullAppraisal, StageEvent } from '../domain/appraisal';
import { getCountry, getCountryLocale } from '../domain/countries';
import type { FieldFormatContext } from '../domain/forms/fieldFormat';
import type { TemplateDefinition } from '../domain/forms/template';
import { isApproved } from '../domain/status';
import { getValidUntil } from '../domain/valuation/validity';
import { calculateValuation, type Valuation } from '../domain/valuation/valuation';
import { getLocalDate } from '../localDate';
import { PORTUGUESE_TEXT } from './text/portuguese';
import type { ReportText } from './text/reportText';
import { createSpanishText } from './text/spanish';

export interface ReportInput {
  appraisal: FullAppraisal;
  template: TemplateDefinition;
  appraiserLicenseNumber: string | null;
  /** JPEG by photo id. A photo that cannot be decoded has no entry. */
  photoImages: Map<string, Buffer>;
  coverImage: Buffer | null;
}

export interface ReportContent extends ReportInput, FieldFormatContext {
  text: ReportText;
  valuation: Valuation;
  /** Null in a draft. */
  approval: StageEvent | null;
  validUntil: string | null;
}

export function buildReportContent(input: ReportInput): ReportContent {
  const { appraisal, template } = input;
  const { countryCode, formData } = appraisal;
  const { language, timeZone } = getCountry(countryCode);
  const approvalEvent = appraisal.stageEvents.findLast((event) => event.stage === 'approved');
  const approval = isApproved(appraisal.status) ? (approvalEvent ?? null) : null;
  return {
    ...input,
    formData,
    countryCode,
    language,
    locale: getCountryLocale(countryCode),
    text: language === 'pt' ? PORTUGUESE_TEXT : createSpanishText(countryCode),
    valuation: calculateValuation(template, appraisal),
    approval,
    validUntil: getValidUntil(template, formData, approval && getLocalDate(approval.at, timeZone)),
  };
}
