import assert from 'node:assert/strict';

import { readServerRecord, readSummary } from '@/lib/database/appraisals';
import { listQueue } from '@/lib/database/queue';
import { findLocalFile } from '@/lib/files/localFiles';
import type { FullAppraisal } from '@domain/appraisal';
import { requiresFile, type Change } from '@domain/change';
import { MAX_FILE_BYTES } from '@domain/limits';
import { pickSummary } from '@domain/summary';

import { buildPhotoBytes, getWorkspace } from '../support/fieldWork';
import type { SimulatedDevice } from './simulatedDevice';
import type { Simulation, UserEdit } from './simulation';

interface Outcome {
  simulation: Simulation;
  appraisal: FullAppraisal;
  /** The changes that the edit's device shows as rejected. */
  rejectedChanges: Change[];
}

type EditOf<Kind> = UserEdit & { kind: Kind };

async function checkFieldEdit(
  edit: EditOf<'field'>,
  { simulation, appraisal, rejectedChanges }: Outcome,
) {
  const { fieldKey, value } = edit;
  const isRejected = (item: EditOf<'field'>) =>
    rejectedChanges.some(
      (change) => change.entity === 'form' && change.payload.fields[fieldKey]?.value === item.value,
    );
  const laterEdits = simulation.edits
    .slice(simulation.edits.indexOf(edit) + 1)
    .filter((item) => item.kind === 'field')
    .filter((item) => item.appraisalId === edit.appraisalId && item.fieldKey === fieldKey);
  const notifications = await simulation.server.fixtures.listNotifications(edit.device.user.id);
  const isReported = (reportedValue: string) =>
    notifications.some(
      ({ content }) =>
        content.kind === 'conflict' &&
        [content.lostValue, content.keptValue].includes(reportedValue),
    );

  if (appraisal.formData[fieldKey] === value) {
    const newerEdit = laterEdits.findLast((item) => item.device === edit.device);
    const isOverwritten =
      newerEdit?.isAcknowledged && !isRejected(newerEdit) && !isReported(newerEdit.value);
    assert(!isOverwritten, `"${value}" overwrote the same device's "${newerEdit?.value}"`);
    return;
  }
  const isSuperseded = laterEdits.some((item) => item.replacedValue === value);
  assert(
    isSuperseded || isRejected(edit) || isReported(value),
    `"${value}" was lost without notice`,
  );
}

async function checkPhotoEdit(
  edit: EditOf<'photo'>,
  { simulation, appraisal, rejectedChanges }: Outcome,
) {
  const { entityId, device } = edit;
  if (appraisal.photos.some((photo) => photo.id === entityId)) return;
  if (simulation.edits.some((item) => item.kind === 'photoDeletion' && item.entityId === entityId))
    return;
  assert(
    rejectedChanges.some((change) => change.entityId === entityId),
    `photo ${entityId} was lost`,
  );
  const file = await findLocalFile(device.session.database, entityId, 'original');
  const sizeBytes = file && (await device.phone.services.fileStore.getSizeBytes(file.relativePath));
  assert(sizeBytes, `rejected photo ${entityId} has no file on the phone`);
}

function checkTransition(
  { comment }: EditOf<'transition'>,
  { appraisal, rejectedChanges }: Outcome,
) {
  const eventCount = appraisal.stageEvents.filter((event) => event.comment === comment).length;
  const rejectionCount = rejectedChanges.filter(
    (change) => change.entity === 'statusTransition' && change.payload.comment === comment,
  ).length;
  assert.equal(
    eventCount + rejectionCount,
    1,
    `"${comment}": ${eventCount} events, ${rejectionCount} rejections`,
  );
}

/** Every saved edit is applied, knowingly superseded, reported as a conflict or shown as rejected. */
async function checkEdit(simulation: Simulation, edit: UserEdit) {
  const appraisal = await simulation.server.fixtures.getAppraisal(edit.appraisalId);
  const rejectedChanges = (await listQueue(edit.device.session.database)).map(
    (item) => item.change,
  );
  const outcome = { simulation, appraisal, rejectedChanges };
  if (edit.kind === 'field') return checkFieldEdit(edit, outcome);
  if (edit.kind === 'transition') return checkTransition(edit, outcome);
  if (edit.kind === 'photo') return checkPhotoEdit({ ...edit, kind: 'photo' }, outcome);
  const items = edit.kind === 'visit' ? appraisal.visits : appraisal.photos;
  const isApplied = items.some((item) => item.id === edit.entityId) === (edit.kind === 'visit');
  const isRejected = rejectedChanges.some((change) => change.entityId === edit.entityId);
  assert(isApplied || isRejected, `${edit.kind} ${edit.entityId} was lost`);
}

async function checkNoDuplicates(
  { server: { fixtures }, users }: Simulation,
  appraisal: FullAppraisal,
) {
  const stages = appraisal.stageEvents.map((event) => event.stage);
  assert(
    stages.every((stage, index) => stage !== stages[index - 1]),
    `repeated stage in ${stages}`,
  );
  assert.equal(stages.filter((stage) => stage === 'in_review').length, appraisal.reviewRound);
  assert.equal(
    new Set(appraisal.photos.map((photo) => photo.remoteKey)).size,
    appraisal.photos.length,
  );

  const listContents = async (userId: string) =>
    (await fixtures.listNotifications(userId))
      .filter((item) => item.appraisalId === appraisal.id)
      .map((item) => item.content);
  assert.equal(
    (await listContents(users.bankUser.id)).length,
    stages.length - 1,
    'one bank notification per transition',
  );
  const conflicts = (await listContents(users.appraiser.id)).filter(
    (content) => content.kind === 'conflict',
  );
  assert.equal(
    new Set(conflicts.map((content) => JSON.stringify(content))).size,
    conflicts.length,
    'duplicate conflict',
  );
}

/** Holds at every step, not only at the end. */
export async function checkSubmittedFiles({ server, appraisalIds, edits }: Simulation) {
  const { database, mediaStore } = server.dependencies;
  const appraisal = await server.fixtures.getAppraisal(appraisalIds[0]!);
  if (appraisal.status !== 'in_review') return;
  for (const { id, remoteKey } of appraisal.photos) {
    const bytes = await mediaStore.readBytes(database, remoteKey!, 0, MAX_FILE_BYTES);
    const isFromDevice = edits.some((edit) => edit.kind === 'photo' && edit.entityId === id);
    assert(
      isFromDevice ? bytes.equals(buildPhotoBytes(id)) : bytes.length > 0,
      `photo ${id} is not intact`,
    );
  }
}

/** After a kill, an edit is stored with its queue entry, file and list row, or not at all. */
export async function checkLocalStore(
  { appraisalIds }: Simulation,
  { name, session }: SimulatedDevice,
) {
  const queue = await listQueue(session.database);
  for (const { change } of queue.filter((item) => requiresFile(item.change))) {
    const file = await findLocalFile(session.database, change.entityId, 'original');
    assert(file, `${name} queued photo ${change.entityId} without its file`);
  }
  for (const id of appraisalIds) {
    const workspace = await getWorkspace(session, id);
    if (!workspace) continue;
    const expectedSummary = {
      ...pickSummary(workspace.appraisal),
      hasUnsentChanges: workspace.queuedChanges.some((item) => item.state !== 'rejected'),
      pendingAction: workspace.pendingTransition?.change.payload.action ?? null,
    };
    assert.deepEqual(
      await readSummary(session.database, id),
      expectedSummary,
      `${name}: list row and queue disagree`,
    );
  }
}

async function checkConvergence({ devices }: Simulation, appraisal: FullAppraisal) {
  for (const { name, user, session } of devices) {
    const unsentItems = (await listQueue(session.database)).filter(
      (item) => item.state !== 'rejected',
    );
    assert.deepEqual(unsentItems, [], `the queue of ${name} did not drain`);
    const isInScope = [appraisal.appraiserId, appraisal.specialistId].includes(user.id);
    const summary = await readSummary(session.database, appraisal.id);
    const expectedSummary = {
      ...pickSummary(appraisal),
      hasUnsentChanges: false,
      pendingAction: null,
    };
    assert.deepEqual(summary, isInScope ? expectedSummary : null);
    const record = await readServerRecord(session.database, appraisal.id);
    if (record || (isInScope && appraisal.status !== 'delivered'))
      assert.deepEqual(record, appraisal);
  }
}

/** Call once faults have stopped and every device has synced. */
export async function checkFinalState(simulation: Simulation) {
  for (const appraisalId of simulation.appraisalIds) {
    const appraisal = await simulation.server.fixtures.getAppraisal(appraisalId);
    await checkConvergence(simulation, appraisal);
    await checkNoDuplicates(simulation, appraisal);
  }
  await checkSubmittedFiles(simulation);
  for (const edit of simulation.edits) if (edit.isAcknowledged) await checkEdit(simulation, edit);
}
