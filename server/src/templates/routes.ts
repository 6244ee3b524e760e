import { z } from 'zod';

import type { Database } from '../database/connection';
import { PROPERTY_TYPES, USER_ROLES } from '../domain/appraisal';
import type { FormTemplate } from '../domain/forms/template';
import type { Actor } from '../domain/user';
import { defineRoute } from '../http/defineRoute';
import { ApiError } from '../http/errors';
import { idParamsSchema, idSchema } from '../http/schemas';
import { findBankInScope, listDefaultTemplates } from './queries';
import { formTemplateSchema } from './schemas';
import { findCachedTemplate, listCurrentTemplates } from './service';

async function listBankTemplates(
  database: Database,
  user: Actor,
  bankId: string,
): Promise<FormTemplate[]> {
  const bank = await findBankInScope(database, user, bankId);
  if (!bank) throw new ApiError('not_found', { resource: 'bank' });
  return listCurrentTemplates(database, bank);
}

export const templateRoutes = [
  defineRoute({
    method: 'get',
    path: '/templates',
    summary: "List the templates that a bank's new assignments get; without bankId, the defaults",
    roles: USER_ROLES,
    query: z.object({
      propertyType: z.enum(PROPERTY_TYPES).optional(),
      bankId: idSchema.optional(),
    }),
    response: z.object({ items: z.array(formTemplateSchema) }),
    async handler({ database, user, query: { propertyType, bankId } }) {
      const templates = bankId
        ? await listBankTemplates(database, user, bankId)
        : await listDefaultTemplates(database);
      return {
        items: templates.filter((item) => !propertyType || item.propertyType === propertyType),
      };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/templates/:id',
    summary: 'Get one version of a template',
    roles: USER_ROLES,
    params: idParamsSchema,
    response: formTemplateSchema,
    async handler({ database, user, params }) {
      const template = await findCachedTemplate(database, params.id);
      if (
        !template ||
        (template.bankId && !(await findBankInScope(database, user, template.bankId)))
      ) {
        throw new ApiError('not_found', { resource: 'template' });
      }
      return template;
    },
  }),
];
