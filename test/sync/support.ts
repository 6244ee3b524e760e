import { listQueue } from '@/lib/database/queue';

import { createNetworkError, type Interceptor } from '../support/fakes/network';
import { fixtures, openTestSession } from '../support/testBackend';

/** An appraiser signed in on one phone, with one visited appraisal downloaded. */
export async function openAppraiserSession() {
  const scenario = await fixtures.createScenario({ status: 'visited' });
  const device = await openTestSession(scenario.appraiser);
  const { id } = scenario.appraisal;
  return {
    ...scenario,
    ...device,
    id,
    network: device.phone.network,
    getQueue: () => listQueue(device.session.database),
    getServerRecord: () => fixtures.getAppraisal(id),
    /** Resolves when the cycle that a timer has just started, if any, has ended. */
    async advanceTime(durationMs: number) {
      device.clock.advance(durationMs);
      const { syncEngine } = device.session;
      while (syncEngine.getState().isSyncing) await new Promise((resolve) => setImmediate(resolve));
    },
  };
}

export function dropRequests(url: string): Interceptor {
  return async (request, forwardRequest) => {
    if (request.url === url) throw createNetworkError(request);
    return forwardRequest();
  };
}

export function dropResponses(url: string): Interceptor {
  return async (request, forwardRequest) => {
    const response = await forwardRequest();
    if (request.url === url) throw createNetworkError(request);
    return response;
  };
}

export function countRequests(network: { requests: string[] }, request: string) {
  return network.requests.filter((item) => item === request).length;
}
