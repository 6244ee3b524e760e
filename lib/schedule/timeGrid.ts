import type { Visit } from '@domain/appraisal';

const MINUTES_PER_DAY = 24 * 60;
/** A shorter visit is drawn this long, so that it stays large enough to tap. */
const MIN_BLOCK_MINUTES = 45;
const WORKING_HOURS = { firstHour: 7, endHour: 19 };

/** One or more visits that would cover each other in a day's column. Minutes are wall-clock time. */
export interface GridBlock<Item> {
  startMinute: number;
  endMinute: number;
  visits: [Item, ...Item[]];
}

/** dayVisits must be sorted by start. Cancelled visits take no time, so they are left out. */
export function buildGridBlocks<Item extends Visit>(dayVisits: Item[]): GridBlock<Item>[] {
  const blocks: GridBlock<Item>[] = [];
  for (const visit of dayVisits.filter(({ status }) => status !== 'cancelled')) {
    const start = new Date(visit.startsAt);
    const startMinute = Math.min(
      start.getHours() * 60 + start.getMinutes(),
      MINUTES_PER_DAY - MIN_BLOCK_MINUTES,
    );
    const endMinute = Math.min(
      startMinute + Math.max(visit.durationMin, MIN_BLOCK_MINUTES),
      MINUTES_PER_DAY,
    );
    const lastBlock = blocks[blocks.length - 1];
    if (lastBlock && startMinute < lastBlock.endMinute) {
      lastBlock.visits.push(visit);
      lastBlock.endMinute = Math.max(lastBlock.endMinute, endMinute);
    } else {
      blocks.push({ startMinute, endMinute, visits: [visit] });
    }
  }
  return blocks;
}

/** The working hours, widened to hold every block. */
export function getGridHours(blocks: GridBlock<unknown>[]): typeof WORKING_HOURS {
  return {
    firstHour: Math.min(
      WORKING_HOURS.firstHour,
      ...blocks.map((block) => Math.floor(block.startMinute / 60)),
    ),
    endHour: Math.max(
      WORKING_HOURS.endHour,
      ...blocks.map((block) => Math.ceil(block.endMinute / 60)),
    ),
  };
}
