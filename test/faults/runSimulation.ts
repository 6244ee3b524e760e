import { retryFailedChanges, runBackOfficeAction, runUserAction, syncDevice } from './actions';
import {
  createFaultyNetwork,
  deliverDelayedRequest,
  injectSystemFault,
  killAppDuringSave,
} from './faults';
import { checkFinalState, checkLocalStore, checkSubmittedFiles } from './invariants';
import type { SimulatedDevice } from './simulatedDevice';
import type { Simulation } from './simulation';

const STEP_COUNT = 90;
// Rounds to notice a revoked session, to push, to upload a file again, and to pull.
const SETTLING_ROUND_COUNT = 4;

async function restartIfNeeded(simulation: Simulation, device: SimulatedDevice) {
  if (!device.needsRestart) return;
  await device.restartApp(simulation.server.getBaseUrl());
  await checkLocalStore(simulation, device);
}

async function runStep(simulation: Simulation) {
  const { random, devices } = simulation;
  const device = random.pickItem(devices);
  await restartIfNeeded(simulation, device);
  const roll = random.getInteger(100);
  if (roll < 42) return runUserAction(simulation, device);
  if (roll < 48) return killAppDuringSave(simulation, device);
  if (roll < 78) return syncDevice(simulation, device).then(() => checkSubmittedFiles(simulation));
  if (roll < 90) return injectSystemFault(simulation, device);
  if (roll < 95) return deliverDelayedRequest(simulation);
  return runBackOfficeAction(simulation);
}

async function syncAllDevices(simulation: Simulation) {
  for (const device of simulation.devices) {
    device.statementsUntilKill = Infinity;
    await restartIfNeeded(simulation, device);
    await retryFailedChanges(device);
    await syncDevice(simulation, device);
  }
}

/** Throws when an invariant does not hold. */
export async function runSimulation(simulation: Simulation) {
  for (const device of simulation.devices) {
    device.phone.network.interceptor = createFaultyNetwork(simulation, device);
  }
  await syncAllDevices(simulation);

  simulation.areFaultsEnabled = true;
  for (let step = 0; step < STEP_COUNT; step++) await runStep(simulation);
  simulation.areFaultsEnabled = false;

  simulation.steps.push('faults stop');
  for (let round = 0; round < SETTLING_ROUND_COUNT; round++) {
    await syncAllDevices(simulation);
    while (simulation.delayedRequests.length > 0) await deliverDelayedRequest(simulation);
  }
  await checkFinalState(simulation);
}
