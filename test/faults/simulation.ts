import type { JsonValue } from '@domain/appraisal';

import { buildField } from '../../server/test/support/testTemplate';
import { createRandom } from './random';
import { SimulatedDevice } from './simulatedDevice';
import type { SimulatedServer } from './simulatedServer';

export const FIELD_KEYS = ['north', 'south', 'east'];

/** What a user did. `isAcknowledged` is false when the app died before it showed "saved". */
export type UserEdit = { device: SimulatedDevice; appraisalId: string; isAcknowledged: boolean } & (
  | { kind: 'field'; fieldKey: string; value: string; replacedValue: JsonValue | undefined }
  | { kind: 'photo' | 'photoDeletion' | 'visit'; entityId: string }
  | { kind: 'transition'; comment: string }
);

/** One run's users, appraisals and devices, and the record of what happened to them. */
export async function createSimulation(server: SimulatedServer, seed: number) {
  const { fixtures } = server;
  const bank = await fixtures.createBank();
  const [appraiser, otherAppraiser, specialist, bankUser] = await Promise.all([
    fixtures.createUser('appraiser'),
    fixtures.createUser('appraiser'),
    fixtures.createUser('specialist'),
    fixtures.createUser('bank', { bankId: bank.id }),
  ]);
  const template = await fixtures.createTemplate(bank, 'house', {
    fields: FIELD_KEYS.map((key) => buildField(key)),
  });
  const appraisalIds = await fixtures.createAppraisals(
    { appraiser, bank, specialistId: specialist.id, templateId: template.id },
    [{}, {}],
  );
  // The first appraisal can be submitted at once, so that review rounds happen within a short run.
  await fixtures.completeFieldWork(appraiser, appraisalIds[0]!, 7);

  const appraiserDevices = [
    new SimulatedDevice('phone', appraiser),
    new SimulatedDevice('tablet', appraiser),
  ];
  const specialistDevice = new SimulatedDevice('specialist', specialist);
  return {
    server,
    random: createRandom(seed),
    users: { appraiser, otherAppraiser, specialist, bankUser },
    appraisalIds,
    appraiserDevices,
    specialistDevice,
    devices: [...appraiserDevices, specialistDevice],
    areFaultsEnabled: false,
    delayedRequests: [] as (() => Promise<unknown>)[],
    edits: [] as UserEdit[],
    steps: [] as string[],
  };
}

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;
