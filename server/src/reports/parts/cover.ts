import { formatCalendarDate } from '../../domain/forms/fieldFormat';
import { findSemanticField } from '../../domain/forms/template';
import type { Canvas } from '../pdf/canvas';
import { drawBlock } from '../pdf/pagination';
import { COLORS, TEXT_STYLES } from '../pdf/styles';
import { createEntryBlocks } from '../pdf/textBlocks';
import type { ReportContent } from '../reportContent';
import { formatLocality } from './recordParts';
import { createValuePanel } from './valuePanel';

const BANNER_HEIGHT = 124;
const GAP = 18;
const MIN_PHOTO_HEIGHT = 60;

function drawBanner(canvas: Canvas, { appraisal, text }: ReportContent): void {
  const { document, left: x, width } = canvas;
  document.rect(0, 0, document.page.width, BANNER_HEIGHT).fill(COLORS.text);
  const bankStyle = { ...TEXT_STYLES.heading, color: COLORS.accent };
  canvas.drawText(appraisal.bankName, bankStyle, { x, y: 34, width, maxLineCount: 1 });
  canvas.drawText(
    text.title,
    { ...TEXT_STYLES.figure, color: COLORS.onPrimary },
    { x, y: 51, width },
  );
  const codeStyle = { ...TEXT_STYLES.body, color: COLORS.onPrimary };
  canvas.drawText(appraisal.code, codeStyle, { x, y: 88, width, maxLineCount: 1 });
}

function drawPhoto(canvas: Canvas, image: Buffer, y: number, height: number): void {
  const { document, left, width } = canvas;
  document.save().roundedRect(left, y, width, height, 8).clip();
  document.image(image, left, y, { cover: [width, height], align: 'center', valign: 'center' });
  document.restore();
}

/** Fills the first page. The main photo takes the height that the text leaves. */
export function drawCover(canvas: Canvas, content: ReportContent): void {
  const { appraisal, text, locale, validUntil, coverImage, template } = content;
  const { left: x, width } = canvas;
  drawBanner(canvas, content);

  const subtitle = [text.propertyTypes[appraisal.propertyType], formatLocality(appraisal)]
    .filter(Boolean)
    .join(' · ');
  const entryBlocks = createEntryBlocks(canvas, [
    { label: text.identification.client, value: appraisal.clientName },
    { label: text.signatures.appraiser, value: appraisal.appraiserName },
    {
      label: text.signatures.validUntil,
      value: validUntil ? formatCalendarDate(validUntil, locale) : '',
    },
  ]);
  const hasValue = findSemanticField(template, 'concludedValue') !== undefined;
  const blocks = [...(hasValue ? [createValuePanel(canvas, content)] : []), ...entryBlocks];
  const textHeight =
    canvas.measureHeight(appraisal.address, TEXT_STYLES.title, width) +
    canvas.measureHeight(subtitle, TEXT_STYLES.body, width) +
    blocks.reduce((sum, block) => sum + block.height, GAP);

  let y = BANNER_HEIGHT + GAP;
  const photoHeight = Math.min(canvas.bottom - y - textHeight - GAP, width * 0.75);
  if (coverImage && photoHeight >= MIN_PHOTO_HEIGHT) {
    drawPhoto(canvas, coverImage, y, photoHeight);
    y += photoHeight + GAP;
  }
  y = canvas.drawText(appraisal.address, TEXT_STYLES.title, { x, y, width });
  y = canvas.drawText(subtitle, TEXT_STYLES.body, { x, y, width }) + GAP / 3;
  for (const block of blocks) y = drawBlock(y, block);
}
