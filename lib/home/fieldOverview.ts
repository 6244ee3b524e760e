import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';

import { countDaysUntilDue, DUE_SOON_DAY_COUNT } from '@domain/dueDate';
import type { ScheduledVisit } from '@domain/schedule';

import { countByStatus, type StatusCounts } from '../database/appraisalList';
import { type LocalSummary, readServerRecord } from '../database/appraisals';
import { ALL_BY_DUE_DATE, listFieldWork } from '../database/fieldWork';
import type { Reader } from '../database/localDatabase';
import { findNextVisit, listStoredVisits } from '../database/visits';
import { getDayRange } from '../schedule/periods';

const MAX_CANDIDATES_PER_STATUS = 100;

export interface AttentionItem {
  appraisal: LocalSummary;
  returnComment: string | null;
  /** The planned visit's day has passed, and it is neither done nor cancelled. */
  hasUnmarkedVisit: boolean;
}

export interface FieldOverview {
  counts: StatusCounts;
  nextVisit: ScheduledVisit | null;
  todayVisits: ScheduledVisit[];
  attentionItems: AttentionItem[];
}

function compareUrgency(
  { appraisal: left }: AttentionItem,
  { appraisal: right }: AttentionItem,
): number {
  const getSortKey = ({ status, dueDate }: LocalSummary): string =>
    `${status === 'returned' ? 0 : 1} ${dueDate ?? '9999'}`;
  return getSortKey(left).localeCompare(getSortKey(right));
}

/** Returned work first, then what is overdue, nearly due or left unmarked, earliest due first. */
async function listAttentionItems(reader: Reader, now: Date): Promise<AttentionItem[]> {
  const today = formatISO(now, { representation: 'date' });
  const todayStart = startOfDay(now).toISOString();
  const items: AttentionItem[] = [];
  for (const appraisal of await listFieldWork(reader, '', MAX_CANDIDATES_PER_STATUS)) {
    const { id, status, visitStartsAt } = appraisal;
    const isDueSoon = (countDaysUntilDue(appraisal, today) ?? Infinity) <= DUE_SOON_DAY_COUNT;
    const hasUnmarkedVisit =
      status === 'scheduled' && visitStartsAt !== null && visitStartsAt < todayStart;
    if (status !== 'returned' && !isDueSoon && !hasUnmarkedVisit) continue;
    const record = status === 'returned' ? await readServerRecord(reader, id) : null;
    items.push({
      appraisal,
      hasUnmarkedVisit,
      returnComment: record?.view === 'full' ? record.returnComment : null,
    });
  }
  return items.sort(compareUrgency);
}

export async function readFieldOverview(reader: Reader, now: Date): Promise<FieldOverview> {
  const todayVisits = await listStoredVisits(reader, getDayRange(now, 1));
  return {
    counts: await countByStatus(reader, ALL_BY_DUE_DATE),
    nextVisit: await findNextVisit(reader, now.toISOString()),
    todayVisits: todayVisits.filter((visit) => visit.status !== 'cancelled'),
    attentionItems: await listAttentionItems(reader, now),
  };
}
