import type { AppraisalSummary } from '@domain/appraisal';
import {
  listIdentifierHighlights,
  listTextHighlights,
  type TextRange,
} from '@domain/search/highlight';
import type { QueryTerms } from '@domain/search/searchQuery';

export type CardHighlights = Record<
  'code' | 'address' | 'locality' | 'clientName' | 'clientTaxId' | 'loanNumber',
  TextRange[]
>;

export function buildCardHighlights(
  appraisal: AppraisalSummary,
  queryTerms: QueryTerms,
): CardHighlights {
  const highlightText = (text: string | null): TextRange[] =>
    listTextHighlights(text ?? '', queryTerms, appraisal.countryCode);
  return {
    code: listIdentifierHighlights(appraisal.code, queryTerms),
    address: highlightText(appraisal.address),
    locality: highlightText(appraisal.locality),
    clientName: highlightText(appraisal.clientName),
    clientTaxId: listIdentifierHighlights(appraisal.clientTaxId ?? '', queryTerms),
    loanNumber: listIdentifierHighlights(appraisal.loanNumber ?? '', queryTerms),
  };
}
