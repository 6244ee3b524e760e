import { buffer as readToBuffer } from 'node:stream/consumers';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { drawCover } from './parts/cover';
import { createFormBlocks } from './parts/formParts';
import { drawPageFrame } from './parts/pageFrame';
import { createPhotoBlocks } from './parts/photoParts';
import {
  createDocumentBlocks,
  createIdentificationBlocks,
  createLocationBlocks,
  createSignatureBlocks,
} from './parts/recordParts';
import {
  createConclusionBlocks,
  createCostBlocks,
  createMarketBlocks,
} from './parts/valuationParts';
import { Canvas } from './pdf/canvas';
import { drawBlocks, type Block } from './pdf/pagination';
import { buildReportContent, type ReportContent, type ReportInput } from './reportContent';

/** The other countries print on Letter paper. */
const A4_COUNTRY_CODES = ['AR', 'BR', 'EC', 'PE', 'PY', 'UY'];

function* createBodyBlocks(canvas: Canvas, content: ReportContent): Generator<Block> {
  yield* createIdentificationBlocks(canvas, content);
  yield* createLocationBlocks(canvas, content);
  yield* createFormBlocks(canvas, content);
  yield* createCostBlocks(canvas, content);
  yield* createMarketBlocks(canvas, content);
  yield* createConclusionBlocks(canvas, content);
  yield* createDocumentBlocks(canvas, content);
  yield* createSignatureBlocks(canvas, content);
  yield* createPhotoBlocks(canvas, content);
}

/** Returns the PDF, in the language of the bank's country. */
export async function renderReport(input: ReportInput): Promise<Buffer> {
  const content = buildReportContent(input);
  const { appraisal, text, locale } = content;
  const canvas = new Canvas({
    size: A4_COUNTRY_CODES.includes(appraisal.countryCode) ? 'A4' : 'LETTER',
    lang: locale,
    displayTitle: true,
    info: {
      Title: `${text.title} ${appraisal.code}`,
      Author: appraisal.appraiserName,
      Creator: 'Lindero',
    },
  });
  await yieldToEventLoop();
  drawCover(canvas, content);
  await yieldToEventLoop();
  await drawBlocks(canvas, createBodyBlocks(canvas, content));

  const pageCount = canvas.document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    drawPageFrame(canvas, content, pageIndex, pageCount);
    await yieldToEventLoop();
  }
  canvas.document.end();
  return readToBuffer(canvas.document);
}
