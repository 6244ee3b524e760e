import { z } from 'zod';

import type { AppraisalRecord, FullAppraisal } from '@domain/appraisal';
import type { FormTemplate } from '@domain/forms/template';

import type { ApiClient } from '../api/apiClient';
import { formTemplateSchema } from '../api/templateSchemas';
import { insertTemplate, listTemplateIds } from '../database/templates';
import type { UserContext } from '../session/userContext';

const templateListSchema = z.object({ items: z.array(formTemplateSchema) });

/** One request brings the bank's current templates; a pinned older version needs its own. */
async function fetchTemplates(
  api: ApiClient,
  { bankId, templateId }: FullAppraisal,
): Promise<FormTemplate[]> {
  const { items } = await api.get('/templates', templateListSchema, { params: { bankId } });
  if (items.some((template) => template.id === templateId)) return items;
  return [...items, await api.get(`/templates/${templateId}`, formTemplateSchema)];
}

export async function pullMissingTemplates(
  { api, database }: UserContext,
  records: AppraisalRecord[],
): Promise<void> {
  const storedIds = await listTemplateIds(database);
  for (const record of records) {
    if (record.view !== 'full' || storedIds.has(record.templateId)) continue;
    const templates = await fetchTemplates(api, record);
    await database.transaction(async (transaction) => {
      for (const template of templates) await insertTemplate(transaction, template);
    });
    templates.forEach((template) => storedIds.add(template.id));
  }
}
