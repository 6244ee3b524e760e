import { z } from 'zod';

import { APPRAISAL_STATUSES, PROPERTY_TYPES, USER_ROLES } from '../domain/appraisal';
import { LIST_SORTS, getListPosition, type ListPosition } from '../domain/appraisalList';
import { PAGE_SIZE } from '../domain/limits';
import { MAX_SEARCH_QUERY_LENGTH } from '../domain/search/searchQuery';
import { defineRoute } from '../http/defineRoute';
import { parseInput } from '../http/input';
import { dateSchema, idSchema, instantSchema } from '../http/schemas';
import { listAppraisals } from './listQueries';
import { appraisalSummarySchema } from './schemas';

const MAX_PAGE_SIZE = 100;

const listQuerySchema = z.object({
  cursor: z.string().optional().meta({ description: 'nextCursor of the previous page' }),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
  q: z.string().max(MAX_SEARCH_QUERY_LENGTH).default(''),
  status: z.enum(APPRAISAL_STATUSES).optional(),
  bankId: idSchema.optional(),
  propertyType: z.enum(PROPERTY_TYPES).optional(),
  overdueOn: dateSchema.optional().meta({
    description: "Only undelivered appraisals due before this date, normally the caller's today",
  }),
  sort: z.enum(LIST_SORTS).default('newest'),
});

const positionSchema = z.object({
  dueDate: dateSchema.nullable(),
  createdAt: instantSchema,
  id: idSchema,
});

function encodeCursor({ id, createdAt, dueDate }: ListPosition): string {
  return Buffer.from([id, createdAt, dueDate].join()).toString('base64url');
}

function decodeCursor(cursor: string): ListPosition {
  const [id, createdAt, dueDate] = Buffer.from(cursor, 'base64url').toString().split(',');
  return parseInput(positionSchema, { id, createdAt, dueDate: dueDate || null }, 'query.cursor');
}

export const listAppraisalsRoute = defineRoute({
  method: 'get',
  path: '/appraisals',
  summary: 'List, filter and search the appraisals in scope, one page at a time',
  roles: USER_ROLES,
  query: listQuerySchema,
  response: z
    .object({ items: z.array(appraisalSummarySchema), nextCursor: z.string().nullable() })
    .meta({ id: 'AppraisalPage' }),
  async handler({ database, user, query }) {
    const { limit, sort } = query;
    const criteria = {
      queryText: query.q,
      status: query.status ?? null,
      bankId: query.bankId ?? null,
      propertyType: query.propertyType ?? null,
      overdueOn: query.overdueOn ?? null,
      sort,
    };
    const after = query.cursor ? decodeCursor(query.cursor) : null;
    // One extra row tells whether another page follows.
    const rows = await listAppraisals(database, user, criteria, { after, limit: limit + 1 });
    const lastItem = rows.length > limit ? rows[limit - 1] : undefined;
    return {
      items: rows.slice(0, limit),
      nextCursor: lastItem ? encodeCursor(getListPosition(lastItem, sort)) : null,
    };
  },
});
