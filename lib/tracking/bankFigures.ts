import { z } from 'zod';

import { APPRAISAL_STATUSES } from '@domain/appraisal';

import type { ApiSchemas } from '../api/types';
import type { LocalSummary } from '../database/appraisals';
import type { Reader } from '../database/localDatabase';
import { readSetting, writeSetting } from '../database/settings';
import { getToday } from '../format/calendarDays';
import type { UserContext } from '../session/userContext';

export type BankFigures = ApiSchemas['BankFigures'];

const bankFiguresSchema = z.object({
  calculatedAt: z.iso.datetime(),
  stages: z.array(
    z.object({
      status: z.enum(APPRAISAL_STATUSES),
      appraisalCount: z.number(),
      medianDays: z.number().nullable(),
    }),
  ),
  overdueCount: z.number(),
  medianTotalDays: z.number().nullable(),
}) satisfies z.ZodType<BankFigures>;

/** The server calculates them, because the phone holds only the newest delivered appraisals. */
export async function pullBankFigures({ api, database }: UserContext): Promise<void> {
  const params = { today: getToday() };
  const figures = await api.get('/tracking/figures', bankFiguresSchema, { params });
  await database.transaction((transaction) => {
    transaction.markChanged('bankFigures');
    return writeSetting(transaction, 'bankFigures', JSON.stringify(figures));
  });
}

/** Null until the first download. */
export async function readBankFigures(reader: Reader): Promise<BankFigures | null> {
  return JSON.parse((await readSetting(reader, 'bankFigures')) ?? 'null');
}

/** The longest overdue first. */
export async function listOverdueSummaries(
  reader: Reader,
  today: string,
  limit: number,
): Promise<LocalSummary[]> {
  const rows = await reader.getAll<{ summary_json: string }>(
    `select summary_json from appraisal_summaries
     where status <> 'delivered' and due_date < ? order by due_date, id limit ?`,
    [today, limit],
  );
  return rows.map((row) => JSON.parse(row.summary_json));
}
