import { isApproved } from '../../domain/status';
import type { Canvas } from '../pdf/canvas';
import { COLORS, TEXT_STYLES } from '../pdf/styles';
import type { ReportContent } from '../reportContent';

const WATERMARK_STYLE = { font: 'bold', size: 92, color: COLORS.warning } as const;

function drawWatermark(canvas: Canvas, text: string): void {
  const { width, height } = canvas.document.page;
  canvas.document
    .save()
    .rotate(-35, { origin: [width / 2, height / 2] })
    .fillOpacity(0.1);
  canvas.drawText(text, WATERMARK_STYLE, {
    x: 0,
    y: height / 2 - 60,
    width,
    align: 'center',
    maxLineCount: 1,
  });
  canvas.document.restore();
}

/** Draws the running header, the footer and a draft's watermark on a finished page. */
export function drawPageFrame(
  canvas: Canvas,
  { appraisal, text }: ReportContent,
  pageIndex: number,
  pageCount: number,
): void {
  const { document, left, width } = canvas;
  document.switchToPage(pageIndex);
  const drawLine = (leftText: string, rightText: string, y: number, isWarning = false): void => {
    const box = { y, maxLineCount: 1 };
    const style = isWarning ? TEXT_STYLES.warning : TEXT_STYLES.label;
    canvas.drawText(leftText, style, { ...box, x: left, width: width * 0.6 });
    canvas.drawText(rightText, TEXT_STYLES.label, {
      ...box,
      x: left + width * 0.62,
      width: width * 0.38,
      align: 'right',
    });
  };

  if (pageIndex > 0) {
    drawLine(`${text.title} · ${appraisal.code}`, appraisal.bankName, 36);
    canvas.drawRule(52, COLORS.divider);
  }
  const isDraft = !isApproved(appraisal.status);
  const pageNumber = text.formatPageNumber(pageIndex + 1, pageCount);
  drawLine(
    isDraft ? text.draftNotice : appraisal.address,
    pageNumber,
    document.page.height - 42,
    isDraft,
  );
  if (isDraft) drawWatermark(canvas, text.draft);
}
