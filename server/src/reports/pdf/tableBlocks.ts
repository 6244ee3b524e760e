import type { Canvas } from './canvas';
import type { Block } from './pagination';
import { COLORS, TEXT_STYLES, type TextStyle } from './styles';

export interface TableColumn {
  title: string;
  /** Fraction of the table's width. */
  share: number;
  /** A number is right-aligned and shrinks to stay on one line. */
  isNumeric?: boolean;
}

export interface TableRow {
  cells: string[];
  /** A `group` row spans the table, and stays on one page with the `step` rows after it. */
  kind?: 'group' | 'step' | 'subtotal' | 'total';
}

const CELL_PADDING_X = 5;
const CELL_PADDING_Y = 4;
const GROUP_COLUMNS: TableColumn[] = [{ title: '', share: 1 }];

function createRow(
  canvas: Canvas,
  columns: TableColumn[],
  texts: string[],
  rowStyle: TextStyle,
  background?: string,
): Block {
  const cells = columns.map((column, index) => {
    const text = texts[index] ?? '';
    const offset = columns.slice(0, index).reduce((sum, { share }) => sum + share, 0);
    const width = column.share * canvas.width - 2 * CELL_PADDING_X;
    return {
      text,
      style: column.isNumeric ? canvas.shrinkToFit(text, rowStyle, width) : rowStyle,
      x: canvas.left + offset * canvas.width + CELL_PADDING_X,
      width,
      align: column.isNumeric ? ('right' as const) : ('left' as const),
    };
  });
  const textHeights = cells.map(({ text, style, width }) =>
    canvas.measureHeight(text, style, width),
  );
  const height = Math.max(...textHeights) + 2 * CELL_PADDING_Y;
  return {
    height,
    draw(y) {
      if (background) canvas.document.rect(canvas.left, y, canvas.width, height).fill(background);
      for (const { text, style, ...box } of cells) {
        canvas.drawText(text, style, { ...box, y: y + CELL_PADDING_Y });
      }
      canvas.drawRule(y + height, COLORS.divider);
    },
  };
}

/** The header repeats on each page, and a total never starts a page alone. */
export function* createTableBlocks(
  canvas: Canvas,
  columns: TableColumn[],
  rows: TableRow[],
): Generator<Block> {
  const titles = columns.map((column) => column.title);
  const header = createRow(canvas, columns, titles, TEXT_STYLES.labelStrong, COLORS.surface);
  yield { ...header, keepWithNext: true };
  for (const [index, { cells, kind }] of rows.entries()) {
    const nextKind = rows[index + 1]?.kind;
    const block = createRow(
      canvas,
      kind === 'group' ? GROUP_COLUMNS : columns,
      cells,
      kind && kind !== 'step' ? TEXT_STYLES.cellStrong : TEXT_STYLES.cell,
      kind === 'total' ? COLORS.surface : undefined,
    );
    const keepWithNext = nextKind !== undefined && nextKind !== 'group';
    yield { ...block, keepWithNext, repeatedHeader: header };
  }
}
