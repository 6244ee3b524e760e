import {
  degrees,
  PDFDocument,
  rgb,
  StandardFonts,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { DocumentType } from '../../../server/src/domain/appraisal';
import { getDocumentWording, type DocumentWording, type PropertyFacts } from './wording';

export type SampleDocumentType = Exclude<DocumentType, 'other'>;

interface PdfContext {
  pdf: PDFDocument;
  regularFont: PDFFont;
  boldFont: PDFFont;
  facts: PropertyFacts;
  wording: DocumentWording;
}

const INK = rgb(0.13, 0.12, 0.11);
const GREY = rgb(0.42, 0.42, 0.42);
const BLUE = rgb(0.12, 0.27, 0.5);
const PALE_BLUE = rgb(0.9, 0.94, 0.98);
const GREEN = rgb(0.1, 0.47, 0.27);
const WHITE = rgb(1, 1, 1);
const MARGIN = 40;
const SIGNATURE_PATH = 'M0 0c14 -34 24 -30 16 -4s14 -24 20 -10s10 -14 18 -4s18 -8 34 -10';

function drawCenteredText(
  page: PDFPage,
  text: string,
  y: number,
  size: number,
  font: PDFFont,
): void {
  const x = (page.getWidth() - font.widthOfTextAtSize(text, size)) / 2;
  page.drawText(text, { x, y, size, font, color: INK });
}

function addPage({ pdf, regularFont, wording }: PdfContext, size: [number, number]): PDFPage {
  const page = pdf.addPage(size);
  drawCenteredText(page, wording.sampleNotice, 16, 8, regularFont);
  return page;
}

function drawFacts(
  { regularFont, boldFont, facts, wording }: PdfContext,
  page: PDFPage,
  keys: (keyof DocumentWording['labels'])[],
  origin: { x: number; y: number },
): void {
  keys.forEach((key, index) => {
    const y = origin.y - index * 36;
    page.drawText(wording.labels[key], { x: origin.x, y, size: 9, font: regularFont, color: GREY });
    page.drawText(facts[key], { x: origin.x, y: y - 15, size: 13, font: boldFont, color: INK });
  });
}

function drawDeed(context: PdfContext): void {
  const { regularFont, boldFont, wording } = context;
  wording.deedPages.forEach((paragraphs, pageIndex) => {
    const page = addPage(context, [420, 595]);
    page.drawRectangle({
      x: 22,
      y: 30,
      width: 376,
      height: 543,
      borderColor: BLUE,
      borderWidth: 0.8,
    });
    drawCenteredText(page, wording.notary, 548, 10, regularFont);
    drawCenteredText(page, wording.deedTitle, 524, 16, boldFont);
    drawCenteredText(page, `${pageIndex + 1} / ${wording.deedPages.length}`, 40, 9, regularFont);
    const isFirstPage = pageIndex === 0;
    if (isFirstPage) {
      page.drawRectangle({ x: MARGIN, y: 388, width: 340, height: 120, color: PALE_BLUE });
      drawFacts(context, page, ['registryNumber', 'area', 'ownerName'], { x: 54, y: 490 });
    }
    const textStyle = { size: 13.5, lineHeight: 19, maxWidth: 340, font: regularFont, color: INK };
    page.drawText(paragraphs.join('\n \n'), {
      x: MARGIN,
      y: isFirstPage ? 362 : 490,
      ...textStyle,
    });
    if (pageIndex < wording.deedPages.length - 1) return;
    wording.signatories.forEach((name, index) => {
      const y = 270 - index * 76;
      page.drawSvgPath(SIGNATURE_PATH, {
        x: 60 + index * 14,
        y: y + 10,
        borderColor: BLUE,
        borderWidth: 1.2,
      });
      page.drawLine({ start: { x: MARGIN, y }, end: { x: 220, y }, thickness: 0.6 });
      page.drawText(name, { x: MARGIN, y: y - 14, size: 11, font: regularFont });
    });
    for (const size of [44, 37])
      page.drawCircle({ x: 310, y: 140, size, borderColor: BLUE, borderWidth: 1.2 });
    page.drawText('III', { x: 294, y: 131, size: 28, font: boldFont, color: BLUE });
  });
}

function drawTaxRecord(context: PdfContext): void {
  const { regularFont, boldFont, facts, wording } = context;
  const page = addPage(context, [420, 595]);
  page.drawRectangle({ x: 0, y: 505, width: 420, height: 90, color: BLUE });
  page.drawText(wording.taxRecordTitle, {
    x: MARGIN,
    y: 548,
    size: 22,
    font: boldFont,
    color: WHITE,
  });
  page.drawText(facts.locality, { x: MARGIN, y: 526, size: 12, font: regularFont, color: WHITE });
  page.drawRectangle({ x: 26, y: 246, width: 368, height: 236, color: PALE_BLUE });
  const keys = [
    'ownerName',
    'ownerTaxId',
    'address',
    'registryNumber',
    'area',
    'taxValue',
  ] as const;
  drawFacts(context, page, [...keys], { x: MARGIN, y: 460 });
  page.drawText(wording.paidStamp, {
    x: 236,
    y: 160,
    size: 30,
    font: boldFont,
    color: GREEN,
    rotate: degrees(12),
  });
  for (let index = 0; index < 68; index += 1) {
    const width = 1 + ((index * index) % 7) / 2;
    page.drawRectangle({ x: MARGIN + index * 5, y: 64, width, height: 52, color: INK });
  }
}

const ROOM_BOUNDS = [
  { x: 50, y: 390, width: 200, height: 150 },
  { x: 250, y: 390, width: 120, height: 150 },
  { x: 50, y: 230, width: 130, height: 160 },
  { x: 180, y: 230, width: 70, height: 110 },
  { x: 250, y: 230, width: 120, height: 160 },
];

function drawPlan(context: PdfContext): void {
  const { regularFont, boldFont, wording } = context;
  const page = addPage(context, [420, 595]);
  ROOM_BOUNDS.forEach((bounds, index) => {
    page.drawRectangle({ ...bounds, color: PALE_BLUE, borderColor: BLUE, borderWidth: 4 });
    const name = wording.roomNames[index] ?? '';
    const x = bounds.x + (bounds.width - regularFont.widthOfTextAtSize(name, 11)) / 2;
    page.drawText(name, {
      x,
      y: bounds.y + bounds.height / 2,
      size: 11,
      font: regularFont,
      color: BLUE,
    });
    const door = { x: bounds.x + 12, y: bounds.y + bounds.height };
    page.drawRectangle({ x: door.x, y: door.y - 3, width: 28, height: 6, color: WHITE });
    page.drawSvgPath('M0 0v28a28 28 0 0 0 28 -28', {
      ...door,
      borderColor: BLUE,
      borderWidth: 0.8,
    });
  });
  page.drawRectangle({ x: 48, y: 44, width: 324, height: 156, borderColor: INK, borderWidth: 1 });
  page.drawText(wording.planTitle, { x: 62, y: 174, size: 16, font: boldFont, color: INK });
  drawFacts(context, page, ['address', 'area', 'ownerName'], { x: 62, y: 150 });
}

function drawIdCard(context: PdfContext): void {
  const { boldFont, wording } = context;
  const page = addPage(context, [420, 280]);
  page.drawRectangle({ x: 24, y: 36, width: 372, height: 220, color: rgb(0.98, 0.95, 0.85) });
  page.drawRectangle({ x: 24, y: 212, width: 372, height: 44, color: GREEN });
  page.drawText(wording.idTitle, { x: MARGIN, y: 228, size: 16, font: boldFont, color: WHITE });
  page.drawRectangle({ x: MARGIN, y: 70, width: 96, height: 122, color: PALE_BLUE });
  page.drawCircle({ x: 88, y: 146, size: 23, color: BLUE });
  page.drawSvgPath('M0 0a40 46 0 0 1 80 0Z', { x: 48, y: 70, color: BLUE });
  drawFacts(context, page, ['ownerName', 'ownerTaxId'], { x: 154, y: 180 });
  page.drawSvgPath(SIGNATURE_PATH, { x: 160, y: 78, borderColor: BLUE, borderWidth: 1.2 });
}

const DOCUMENT_DRAWERS: Record<SampleDocumentType, (context: PdfContext) => void> = {
  deed: drawDeed,
  tax_record: drawTaxRecord,
  plan: drawPlan,
  id: drawIdCard,
};

export async function createSamplePdf(
  docType: SampleDocumentType,
  facts: PropertyFacts,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const isDeed = docType === 'deed';
  DOCUMENT_DRAWERS[docType]({
    pdf,
    regularFont: await pdf.embedFont(isDeed ? StandardFonts.TimesRoman : StandardFonts.Helvetica),
    boldFont: await pdf.embedFont(
      isDeed ? StandardFonts.TimesRomanBold : StandardFonts.HelveticaBold,
    ),
    facts,
    wording: getDocumentWording(facts),
  });
  return pdf.save();
}
