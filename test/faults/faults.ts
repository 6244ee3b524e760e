import { createNetworkError, respondWith, type Interceptor } from '../support/fakes/network';
import { nodeAxios } from '../support/nodeAxios';
import { runUserAction, syncDevice } from './actions';
import type { SimulatedDevice } from './simulatedDevice';
import type { Simulation } from './simulation';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const ACCESS_TOKEN_EXPIRY_MS = 16 * 60 * 1000;
const READ_FAULT_PROBABILITY = 0.08;
const WRITE_FAULT_PROBABILITY = 0.4;

const httpAdapter = nodeAxios.getAdapter('http');

type NetworkFault = (
  simulation: Simulation,
  device: SimulatedDevice,
  ...request: Parameters<Interceptor>
) => ReturnType<Interceptor>;

const NETWORK_FAULTS: Record<string, NetworkFault> = {
  async dropRequest(_simulation, _device, request) {
    throw createNetworkError(request);
  },
  async dropResponse(_simulation, _device, request, forwardRequest) {
    await Promise.allSettled([forwardRequest()]);
    throw createNetworkError(request);
  },
  async duplicateRequest(_simulation, _device, _request, forwardRequest) {
    const responses = [forwardRequest(), forwardRequest()];
    await Promise.allSettled(responses);
    return responses[1]!;
  },
  /** The phone times out; the server receives the request at some later step. */
  async delayRequest(simulation, _device, request, forwardRequest) {
    simulation.delayedRequests.push(forwardRequest);
    throw createNetworkError(request);
  },
  /** The user, and another device, act while the response is on its way. */
  async delayResponse(simulation, device, _request, forwardRequest) {
    const response = forwardRequest();
    await Promise.allSettled([response]);
    await runUserAction(simulation, device);
    const otherDevice = simulation.random.pickItem(simulation.devices);
    if (!otherDevice.isSyncing && !otherDevice.needsRestart)
      await syncDevice(simulation, otherDevice);
    return response;
  },
  async killAppBeforeResponse(_simulation, device, request, forwardRequest) {
    await Promise.allSettled([forwardRequest()]);
    device.kill();
    throw createNetworkError(request);
  },
  answerFromCaptivePortal: (simulation, _device, request) =>
    respondWith(request, simulation.random.pickItem([200, 401]), '<html>Sign in to Wi-Fi</html>'),
};

export function createFaultyNetwork(simulation: Simulation, device: SimulatedDevice): Interceptor {
  return async (request) => {
    if (device.isKilled) throw createNetworkError(request);
    const forwardRequest = () =>
      httpAdapter({
        ...request,
        baseURL: simulation.server.getBaseUrl(),
        proxy: false,
        signal: undefined,
      });
    const isWrite = ['/sync', '/media', '/auth/refresh'].includes(request.url ?? '');
    const probability = isWrite ? WRITE_FAULT_PROBABILITY : READ_FAULT_PROBABILITY;
    if (!simulation.areFaultsEnabled || !simulation.random.isChosen(probability))
      return forwardRequest();
    const [name, fault] = simulation.random.pickItem(Object.entries(NETWORK_FAULTS));
    simulation.steps.push(`  ${name} on ${device.name}: ${request.url}`);
    return fault(simulation, device, request, forwardRequest);
  };
}

export async function deliverDelayedRequest({ delayedRequests, random, steps }: Simulation) {
  const [forwardRequest] = delayedRequests.splice(random.getInteger(delayedRequests.length), 1);
  if (!forwardRequest) return;
  steps.push('a delayed request arrives');
  await Promise.allSettled([forwardRequest()]);
}

const SYSTEM_FAULTS: Record<string, (simulation: Simulation, device: SimulatedDevice) => unknown> =
  {
    killApp: (_simulation, device) => device.kill(),
    killAppInNextCycle: ({ random }, device) =>
      (device.statementsUntilKill = random.getInteger(60)),
    setDeviceClock: ({ random }, device) =>
      (device.wallClockOffsetMs = random.pickItem([-Date.now(), -YEAR_MS, 0, YEAR_MS])),
    expireAccessTokens: ({ server }) => (server.clock.offsetMs += ACCESS_TOKEN_EXPIRY_MS),
    revokeTokens: ({ server }, device) => server.fixtures.revokeTokens(device.user.id),
    restartServer: ({ server }) => server.restart(),
  };

export async function injectSystemFault(simulation: Simulation, device: SimulatedDevice) {
  const [name, fault] = simulation.random.pickItem(Object.entries(SYSTEM_FAULTS));
  simulation.steps.push(`${name} (${device.name})`);
  await fault(simulation, device);
}

export async function killAppDuringSave(simulation: Simulation, device: SimulatedDevice) {
  simulation.steps.push(`killAppDuringSave (${device.name})`);
  // The first statements of an action read the workspace; the save follows.
  device.statementsUntilKill = 3 + simulation.random.getInteger(12);
  await runUserAction(simulation, device);
}
