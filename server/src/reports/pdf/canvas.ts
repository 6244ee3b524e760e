import PDFDocument from 'pdfkit';

import { convertToPrintableText, FONT_FILES } from './fonts';
import { PAGE_MARGINS, type TextStyle } from './styles';

interface TextBox {
  x: number;
  y: number;
  width: number;
  align?: 'left' | 'right' | 'center';
  /** Text beyond this many lines ends in an ellipsis. Without it, text flows onto new pages. */
  maxLineCount?: number;
}

const LINE_GAP = 1;

/** A PDF document with the report's fonts and margins. Lengths are in points. */
export class Canvas {
  readonly document: PDFKit.PDFDocument;
  readonly left = PAGE_MARGINS.left;
  readonly width: number;

  constructor(options: PDFKit.PDFDocumentOptions) {
    this.document = new PDFDocument({ ...options, margins: PAGE_MARGINS, bufferPages: true });
    for (const [name, file] of Object.entries(FONT_FILES)) this.document.registerFont(name, file);
    this.width = this.document.page.width - PAGE_MARGINS.left - PAGE_MARGINS.right;
  }

  get bottom(): number {
    return this.document.page.maxY();
  }

  private applyStyle(style: TextStyle): PDFKit.PDFDocument {
    return this.document.font(style.font).fontSize(style.size);
  }

  measureHeight(text: string, style: TextStyle, width: number): number {
    const options = { width, lineGap: LINE_GAP };
    return this.applyStyle(style).heightOfString(convertToPrintableText(text), options);
  }

  measureWidth(text: string, style: TextStyle): number {
    return this.applyStyle(style).widthOfString(convertToPrintableText(text));
  }

  /** The style at the size, no larger than its own, at which `text` fits on one line. */
  shrinkToFit(text: string, style: TextStyle, width: number): TextStyle {
    const scale = Math.min(1, (width - 1) / this.measureWidth(text, style));
    return { ...style, size: style.size * scale };
  }

  /** Returns the y coordinate below the text. */
  drawText(text: string, style: TextStyle, { x, y, width, align, maxLineCount }: TextBox): number {
    const document = this.applyStyle(style).fillColor(style.color);
    const lineHeight = document.currentLineHeight(true) + LINE_GAP;
    const limit = maxLineCount && { height: (maxLineCount + 0.5) * lineHeight, ellipsis: true };
    document.text(convertToPrintableText(text), x, y, {
      width,
      align,
      lineGap: LINE_GAP,
      ...limit,
    });
    return document.y;
  }

  drawRule(y: number, color: string, lineWidth = 0.5): void {
    this.document
      .moveTo(this.left, y)
      .lineTo(this.left + this.width, y)
      .lineWidth(lineWidth)
      .stroke(color);
  }
}
