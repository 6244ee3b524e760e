import { SPACING } from '@/constants/spacing';

export const COLUMN_COUNT = 3;
export const TILE_GAP = SPACING.sm;
export const DRAG_DELAY_MS = 300;

/** The page's and the section's padding, and the section's border, on both sides. */
const HORIZONTAL_INSET = 2 * (SPACING.lg + SPACING.lg + 1);

/** The height of one row of square tiles, including its gap. */
export function calculateRowHeight(windowWidth: number): number {
  return (windowWidth - HORIZONTAL_INSET + TILE_GAP) / COLUMN_COUNT;
}
