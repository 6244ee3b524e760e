import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { Canvas } from './canvas';
import { PAGE_MARGINS } from './styles';

/** A horizontal slice of the report that starts on the page where its `height` fits. */
export interface Block {
  height: number;
  /** Never ends a page: a heading, a table header, or a row before its total. */
  keepWithNext?: boolean;
  /** Drawn first when the block opens a page. */
  repeatedHeader?: Block;
  draw: (y: number) => void;
  /** Set by a block that can run past `height` onto later pages; called after `draw`. */
  getEndY?: () => number;
}

/** Returns the y coordinate below the block. */
export function drawBlock(y: number, block: Block): number {
  block.draw(y);
  return block.getEndY?.() ?? y + block.height;
}

function drawGroup(canvas: Canvas, group: Block[], startY: number): number {
  const height = group.reduce((sum, block) => sum + block.height, 0);
  const needsPage = startY + height > canvas.bottom && startY > PAGE_MARGINS.top;
  if (needsPage) canvas.document.addPage();
  const header = needsPage ? group[0]?.repeatedHeader : undefined;
  return (header ? [header, ...group] : group).reduce(
    drawBlock,
    needsPage ? PAGE_MARGINS.top : startY,
  );
}

/**
 * Draws `blocks` from a new page. pdfkit is synchronous, so the blocks come from generators, which
 * measure them lazily, and other requests run between them.
 */
export async function drawBlocks(canvas: Canvas, blocks: Iterable<Block>): Promise<void> {
  canvas.document.addPage();
  let y = PAGE_MARGINS.top;
  let group: Block[] = [];
  for (const block of blocks) {
    group.push(block);
    if (block.keepWithNext) continue;
    y = drawGroup(canvas, group, y);
    group = [];
    await yieldToEventLoop();
  }
  drawGroup(canvas, group, y);
}
