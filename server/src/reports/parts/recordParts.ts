import type { AppraisalDocument, FullAppraisal } from '../../domain/appraisal';
import { getCountry } from '../../domain/countries';
import { formatCalendarDate } from '../../domain/forms/fieldFormat';
import { formatDecimal } from '../../domain/numbers/numberFormat';
import { getLocalDate } from '../../localDate';
import type { Canvas } from '../pdf/canvas';
import type { Block } from '../pdf/pagination';
import { TEXT_STYLES } from '../pdf/styles';
import { createTableBlocks } from '../pdf/tableBlocks';
import { createEntryBlocks, createHeading, createNote } from '../pdf/textBlocks';
import type { ReportContent } from '../reportContent';

export function formatLocality({ locality, region }: FullAppraisal): string {
  return [locality, region].filter(Boolean).join(', ');
}

function formatInstant(
  instant: string,
  { countryCode, locale }: ReportContent,
  timeZone?: string,
): string {
  return formatCalendarDate(
    getLocalDate(instant, timeZone ?? getCountry(countryCode).timeZone),
    locale,
  );
}

export function* createIdentificationBlocks(
  canvas: Canvas,
  content: ReportContent,
): Generator<Block> {
  const { appraisal, text } = content;
  const labels = text.identification;
  const visit = appraisal.visits.findLast(({ status }) => status === 'done');
  yield createHeading(canvas, labels.heading);
  yield* createEntryBlocks(canvas, [
    { label: labels.code, value: appraisal.code },
    { label: labels.bank, value: appraisal.bankName },
    { label: labels.loanNumber, value: appraisal.loanNumber ?? '' },
    { label: labels.client, value: appraisal.clientName },
    { label: labels.clientTaxId, value: appraisal.clientTaxId ?? '' },
    { label: labels.propertyType, value: text.propertyTypes[appraisal.propertyType] },
    { label: labels.address, value: appraisal.address },
    { label: labels.locality, value: formatLocality(appraisal) },
    {
      label: labels.visitDate,
      value: visit ? formatInstant(visit.startsAt, content, visit.timeZone) : '',
    },
  ]);
}

export function* createLocationBlocks(canvas: Canvas, content: ReportContent): Generator<Block> {
  const { lat, lng, gpsAccuracyM, locationSource, locationCapturedAt, locationMocked } =
    content.appraisal;
  if (lat === null || lng === null) return;
  const labels = content.text.location;
  const accuracy =
    gpsAccuracyM === null ? '' : `± ${formatDecimal(gpsAccuracyM.toFixed(0), content.locale)} m`;
  yield createHeading(canvas, labels.heading);
  // Map services read a decimal point only, so coordinates keep it in every country.
  yield* createEntryBlocks(canvas, [
    { label: labels.latitude, value: lat.toFixed(6) },
    { label: labels.longitude, value: lng.toFixed(6) },
    { label: labels.accuracy, value: accuracy },
    { label: labels.source, value: locationSource ? labels.sources[locationSource] : '' },
    {
      label: labels.capturedAt,
      value: locationCapturedAt ? formatInstant(locationCapturedAt, content) : '',
    },
  ]);
  if (locationMocked) yield createNote(canvas, labels.mocked, TEXT_STYLES.warning);
}

export function* createDocumentBlocks(
  canvas: Canvas,
  { appraisal, text }: ReportContent,
): Generator<Block> {
  if (appraisal.documents.length === 0) return;
  const labels = text.documents;
  const formatReview = ({ flagged, reviewed }: AppraisalDocument): string => {
    if (flagged) return labels.flagged;
    return reviewed ? labels.reviewed : labels.unreviewed;
  };
  yield createHeading(canvas, labels.heading);
  yield* createTableBlocks(
    canvas,
    [
      { title: labels.type, share: 0.3 },
      { title: labels.fileName, share: 0.53 },
      { title: labels.review, share: 0.17 },
    ],
    appraisal.documents.map((item) => ({
      cells: [labels.types[item.docType], item.fileName, formatReview(item)],
    })),
  );
}

export function* createSignatureBlocks(canvas: Canvas, content: ReportContent): Generator<Block> {
  const { appraisal, approval, appraiserLicenseNumber, validUntil, locale } = content;
  const labels = content.text.signatures;
  const blocks = [
    createHeading(canvas, labels.heading),
    ...createEntryBlocks(canvas, [
      { label: labels.appraiser, value: appraisal.appraiserName },
      { label: labels.license, value: appraiserLicenseNumber ?? '' },
    ]),
    ...createEntryBlocks(canvas, [
      {
        label: labels.approver,
        value: approval ? (approval.byUserName ?? '') : labels.approvalPending,
      },
      { label: labels.approvalDate, value: approval ? formatInstant(approval.at, content) : '' },
      { label: labels.validUntil, value: validUntil ? formatCalendarDate(validUntil, locale) : '' },
    ]),
  ];
  yield* blocks.map((block, index) => ({ ...block, keepWithNext: index < blocks.length - 1 }));
}
