import { z } from 'zod';

import type { AppraisalSummary } from '@domain/appraisal';
import { getListPosition, type ListCriteria, type ListPosition } from '@domain/appraisalList';
import { PAGE_SIZE } from '@domain/limits';

import type { ApiClient } from '../api/apiClient';
import { appraisalSummarySchema } from '../api/appraisalSchemas';
import type { paths } from '../api/schema.generated';
import type { ApiSchemas } from '../api/types';
import { listSummaries } from '../database/appraisalList';
import type { LocalSummary } from '../database/appraisals';
import type { Reader } from '../database/localDatabase';

export interface LocalPage {
  criteria: ListCriteria;
  items: LocalSummary[];
  nextPosition: ListPosition | null;
}

export interface ServerPage {
  items: AppraisalSummary[];
  nextCursor: string | null;
}

const serverPageSchema = z.object({
  items: z.array(appraisalSummarySchema),
  nextCursor: z.string().nullable(),
}) satisfies z.ZodType<ApiSchemas['AppraisalPage']>;

export async function readLocalPage(
  reader: Reader,
  criteria: ListCriteria,
  after: ListPosition | null,
): Promise<LocalPage> {
  // One extra row tells whether another page follows.
  const rows = await listSummaries(reader, criteria, { after, limit: PAGE_SIZE + 1 });
  const lastItem = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    criteria,
    items: rows.slice(0, PAGE_SIZE),
    nextPosition: lastItem ? getListPosition(lastItem, criteria.sort) : null,
  };
}

export function fetchServerPage(
  api: ApiClient,
  criteria: ListCriteria,
  cursor: string | null,
): Promise<ServerPage> {
  const params: paths['/appraisals']['get']['parameters']['query'] = {
    cursor: cursor ?? undefined,
    limit: PAGE_SIZE,
    q: criteria.queryText || undefined,
    status: criteria.status ?? undefined,
    bankId: criteria.bankId ?? undefined,
    propertyType: criteria.propertyType ?? undefined,
    overdueOn: criteria.overdueOn ?? undefined,
    sort: criteria.sort,
  };
  return api.get('/appraisals', serverPageSchema, { params });
}

/** False when the phone lacks a change that the server's page shows, or the other way round. */
export function hasSameRevisions(first: AppraisalSummary[], second: AppraisalSummary[]): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => item.revisionId === second[index]?.revisionId)
  );
}
