import type { FormTemplate } from '@domain/forms/template';
import { isLockedForAppraiser } from '@domain/status';

import { readSummary } from '../database/appraisals';
import type { Reader } from '../database/localDatabase';
import { listQueue, type ChangeContext, type QueuedChange } from '../database/queue';
import { readTemplate } from '../database/templates';

export interface QueueGroup {
  appraisalId: string;
  context: ChangeContext;
  template: FormTemplate;
  items: QueuedChange[];
  /** True while the appraisal is in scope and unlocked, so rejected edits can be reapplied. */
  acceptsEdits: boolean;
}

/** The queue by appraisal; those with a failed or rejected change come first. */
export async function listQueueGroups(reader: Reader): Promise<QueueGroup[]> {
  const groups = new Map<string, QueueGroup>();
  for (const item of await listQueue(reader)) {
    const { appraisalId } = item.change;
    const group = groups.get(appraisalId);
    if (group) {
      group.items.push(item);
      continue;
    }
    const summary = await readSummary(reader, appraisalId);
    groups.set(appraisalId, {
      appraisalId,
      context: item.context,
      template: await readTemplate(reader, item.context.templateId),
      items: [item],
      acceptsEdits:
        summary !== null && !isLockedForAppraiser(summary.status) && !summary.pendingAction,
    });
  }
  const needsAttention = (group: QueueGroup): boolean =>
    group.items.some((item) => item.state !== 'pending');
  const allGroups = [...groups.values()];
  return [
    ...allGroups.filter(needsAttention),
    ...allGroups.filter((group) => !needsAttention(group)),
  ];
}

export interface StorageUsage {
  unsent: number;
  cached: number;
  records: number;
}

/** In bytes. */
export async function readStorageUsage(reader: Reader): Promise<StorageUsage> {
  const usage = await reader.getFirst<StorageUsage>(
    `select
       total(size_bytes) filter (where is_queued) as unsent,
       total(size_bytes) filter (where not is_queued) as cached,
       (select page_count * page_size from pragma_page_count, pragma_page_size) as records
     from (select size_bytes, entity_id in (select entity_id from pending_changes) as is_queued
           from local_files)`,
  );
  return usage ?? { unsent: 0, cached: 0, records: 0 };
}
