import type { Canvas } from './canvas';
import type { Block } from './pagination';
import { COLORS, COLUMN_GAP, TEXT_STYLES, type TextStyle } from './styles';

export interface Entry {
  label: string;
  value: string;
}

const GRID_COLUMN_COUNT = 3;
const ENTRY_GAP = 9;
const MAX_GRID_VALUE_LENGTH = 70;
/** Three lines: what a paragraph needs on the page where it starts. */
const PARAGRAPH_START_HEIGHT = 42;

export function createHeading(canvas: Canvas, text: string): Block {
  const textHeight = canvas.measureHeight(text, TEXT_STYLES.heading, canvas.width);
  return {
    height: textHeight + 26,
    keepWithNext: true,
    draw(y) {
      canvas.drawText(text, TEXT_STYLES.heading, {
        x: canvas.left,
        y: y + 14,
        width: canvas.width,
      });
      canvas.drawRule(y + textHeight + 17, COLORS.text, 1);
    },
  };
}

export function createNote(
  canvas: Canvas,
  text: string,
  style: TextStyle = TEXT_STYLES.label,
): Block {
  return {
    height: canvas.measureHeight(text, style, canvas.width) + 6,
    draw(y) {
      canvas.drawText(text, style, { x: canvas.left, y: y + 4, width: canvas.width });
    },
  };
}

function createParagraph(canvas: Canvas, { label, value }: Entry): Block {
  const { left: x, width } = canvas;
  const labelHeight = canvas.measureHeight(label, TEXT_STYLES.label, width);
  const valueHeight = canvas.measureHeight(value, TEXT_STYLES.body, width);
  return {
    height: labelHeight + Math.min(valueHeight, PARAGRAPH_START_HEIGHT) + ENTRY_GAP,
    draw(y) {
      canvas.drawText(label, TEXT_STYLES.label, { x, y, width });
      canvas.drawText(value, TEXT_STYLES.body, { x, y: y + labelHeight, width });
    },
    getEndY: () => canvas.document.y + ENTRY_GAP,
  };
}

function createGridRow(canvas: Canvas, entries: Entry[]): Block {
  const width = (canvas.width - COLUMN_GAP * (GRID_COLUMN_COUNT - 1)) / GRID_COLUMN_COUNT;
  const heights = entries.map(
    ({ label, value }) =>
      canvas.measureHeight(label, TEXT_STYLES.label, width) +
      canvas.measureHeight(value, TEXT_STYLES.body, width),
  );
  return {
    height: Math.max(...heights) + ENTRY_GAP,
    draw(y) {
      entries.forEach(({ label, value }, index) => {
        const x = canvas.left + index * (width + COLUMN_GAP);
        const valueY = canvas.drawText(label, TEXT_STYLES.label, { x, y, width });
        canvas.drawText(value, TEXT_STYLES.body, { x, y: valueY, width });
      });
    },
  };
}

/** Short entries in three columns, then long ones at full width. Empty entries are left out. */
export function* createEntryBlocks(canvas: Canvas, entries: Entry[]): Generator<Block> {
  const isLong = ({ value }: Entry): boolean =>
    value.length > MAX_GRID_VALUE_LENGTH || /[\r\n]/.test(value);
  const shortEntries = entries.filter((entry) => entry.value !== '' && !isLong(entry));
  for (let index = 0; index < shortEntries.length; index += GRID_COLUMN_COUNT) {
    yield createGridRow(canvas, shortEntries.slice(index, index + GRID_COLUMN_COUNT));
  }
  for (const entry of entries.filter(isLong)) yield createParagraph(canvas, entry);
}
