import { randomUUID } from 'node:crypto';

import type { Dependencies } from '../../server/src/dependencies';
import type { FullAppraisal } from '../../server/src/domain/appraisal';
import type { Edit } from '../../server/src/domain/change';
import type { FormTemplate } from '../../server/src/domain/forms/template';
import type { Actor } from '../../server/src/domain/user';
import { storeUpload } from '../../server/src/media/upload';
import { createBufferContent } from '../../server/src/media/uploadContent';
import { pushChanges } from '../../server/src/sync/pushChanges';

/** One appraisal while the seed moves it through its scenario. */
export interface DemoAppraisal {
  dependencies: Dependencies;
  /** Replaced after each push. */
  record: FullAppraisal;
  template: FormTemplate;
  appraiser: Actor;
  specialist: Actor;
  /** Distinct per appraisal; it selects drawings and sample values. */
  variant: number;
  neighborhood: string;
  city: string;
  lat: number;
  lng: number;
}

const DEVICE_ID = randomUUID();

/** Sends edits through the sync service, as a phone would have at the time `at`. */
export async function pushEdits(
  demo: DemoAppraisal,
  actor: Actor,
  at: Date,
  edits: Edit[],
): Promise<void> {
  const { id: appraisalId, version: baseVersion, code } = demo.record;
  const envelope = { appraisalId, baseVersion, editedAt: at.toISOString() };
  const changes = edits.map((edit) => ({ ...edit, ...envelope, id: randomUUID() }));
  const dependencies = { ...demo.dependencies, getCurrentTime: () => at };
  const { results, appraisals } = await pushChanges(dependencies, actor, {
    deviceId: DEVICE_ID,
    changes,
  });
  const acceptedCount = results.filter((result) => result.status === 'accepted').length;
  if (acceptedCount < changes.length) {
    throw new Error(`Demo changes for ${code} were not accepted: ${JSON.stringify(results)}`);
  }
  demo.record = appraisals[0] ?? demo.record;
}

/** Returns the entityId under which the file was stored. */
export async function uploadDemoFile(
  demo: DemoAppraisal,
  entity: 'photo' | 'document',
  bytes: Uint8Array,
): Promise<string> {
  const fields = { appraisalId: demo.record.id, entity, entityId: randomUUID() };
  await storeUpload(
    demo.dependencies,
    demo.appraiser.id,
    fields,
    createBufferContent(Buffer.from(bytes)),
  );
  return fields.entityId;
}

/** A few appraisals get a manual pin, gallery photos and a differing area, for the review warnings. */
export function hasReviewFindings(variant: number): boolean {
  return variant % 11 === 5;
}
