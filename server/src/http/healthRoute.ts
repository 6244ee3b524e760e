import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { definePublicRoute } from './defineRoute';

export const healthRoute = definePublicRoute({
  method: 'get',
  path: '/health',
  summary: 'Report whether the server can reach its database',
  response: z.object({ status: z.literal('ok') }),
  async handler({ database }) {
    await database.execute(sql`select 1`);
    return { status: 'ok' as const };
  },
});
