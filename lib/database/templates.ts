import type { FormTemplate } from '@domain/forms/template';

import type { Reader, Transaction } from './localDatabase';

// Templates are immutable. One object per id also lets components memoize on its identity.
const parsedTemplates = new Map<string, FormTemplate>();

export async function readTemplate(reader: Reader, id: string): Promise<FormTemplate> {
  const cachedTemplate = parsedTemplates.get(id);
  if (cachedTemplate) return cachedTemplate;
  const row = await reader.getFirst<{ template_json: string }>(
    'select template_json from templates where id = ?',
    [id],
  );
  if (!row) throw new Error(`Template ${id} is not in the local database`);
  const template: FormTemplate = JSON.parse(row.template_json);
  parsedTemplates.set(id, template);
  return template;
}

export async function listTemplateIds(reader: Reader): Promise<Set<string>> {
  const rows = await reader.getAll<{ id: string }>('select id from templates');
  return new Set(rows.map((row) => row.id));
}

export function insertTemplate(transaction: Transaction, template: FormTemplate): Promise<void> {
  return transaction.run('insert or ignore into templates (id, template_json) values (?, ?)', [
    template.id,
    JSON.stringify(template),
  ]);
}
