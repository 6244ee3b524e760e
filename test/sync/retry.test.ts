import { resetFailedChanges } from '@/lib/sync/queueActions';

import { respondWith } from '../support/fakes/network';
import { saveFormValues, savePhoto } from '../support/fieldWork';
import { countRequests, dropRequests, openAppraiserSession } from './support';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const RETRY_DELAYS_MS = [30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];

function buildErrorBody(code: string) {
  return { code, message: code, details: {} };
}

/** Saves one edit and lets its first attempt fail. */
async function failFirstAttempt() {
  const context = await openAppraiserSession();
  await saveFormValues(context.session, context.id, { notes: 'x' });
  context.network.interceptor = dropRequests('/sync');
  await context.advanceTime(2 * SECOND_MS);
  return context;
}

async function failFourAttempts() {
  const context = await failFirstAttempt();
  for (const delayMs of RETRY_DELAYS_MS) await context.advanceTime(delayMs);
  return context;
}

describe('backoff', () => {
  it('retries after 30 s, 2 min and 10 min, and no earlier', async () => {
    const { network, advanceTime } = await failFirstAttempt();
    const requestCounts = [];

    for (const delayMs of RETRY_DELAYS_MS) {
      await advanceTime(delayMs - 1);
      requestCounts.push(countRequests(network, 'POST /sync'));
      await advanceTime(1);
      requestCounts.push(countRequests(network, 'POST /sync'));
    }

    expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4]);
  });

  it('stops its timers after the fourth attempt', async () => {
    const { advanceTime, getQueue } = await failFourAttempts();

    await advanceTime(60 * MINUTE_MS);

    expect(await getQueue()).toMatchObject([{ state: 'pending', attempts: 4 }]);
  });

  it('marks the change failed when the fifth attempt, on an ordinary trigger, fails', async () => {
    const { session, getQueue } = await failFourAttempts();

    await session.syncEngine.requestSync('ordinary');

    expect(await getQueue()).toMatchObject([
      { state: 'failed', attempts: 5, lastError: 'network_error' },
    ]);
  });

  it('sends a failed change only after Retry', async () => {
    const { session, network, syncNow, getQueue } = await failFourAttempts();
    await syncNow();
    network.interceptor = null;
    await syncNow();
    const queue = await getQueue();

    await resetFailedChanges(session, [queue[0]!.change.id]);
    await syncNow();

    expect([queue.length, (await getQueue()).length]).toEqual([1, 0]);
  });

  it('spends no attempt on a later edit made during the wait', async () => {
    const { session, id, advanceTime, getQueue } = await failFirstAttempt();

    await saveFormValues(session, id, { notes: 'y' });
    await advanceTime(2 * SECOND_MS);

    expect((await getQueue()).map((item) => item.attempts)).toEqual([1, 0]);
  });

  it.each([-Date.now(), 365 * 24 * 60 * MINUTE_MS])(
    'fires when the wall clock jumps by %d ms',
    async (offsetMs) => {
      const { network, clock, advanceTime, getQueue } = await failFirstAttempt();
      network.interceptor = null;
      clock.wallOffsetMs = offsetMs;

      await advanceTime(30 * SECOND_MS);

      expect(await getQueue()).toEqual([]);
    },
  );
});

describe('attempt counts', () => {
  it('do not change while the server is unreachable', async () => {
    const { session, id, network, syncNow, getQueue } = await openAppraiserSession();
    await savePhoto(session, id);
    network.isOnline = false;

    for (let cycle = 0; cycle < 6; cycle++) await syncNow();

    expect(await getQueue()).toMatchObject([{ state: 'pending', attempts: 0 }]);
  });

  it.each([
    [400, 'invalid_request', 'failed'],
    [413, 'body_too_large', 'failed'],
    [429, 'rate_limited', 'pending'],
    [503, 'database_unavailable', 'pending'],
  ])('after a %d %s leave the change %s', async (status, code, state) => {
    const { session, id, network, syncNow, getQueue } = await openAppraiserSession();
    await saveFormValues(session, id, { notes: 'x' });
    network.interceptor = (request, forwardRequest) =>
      request.url === '/sync'
        ? respondWith(request, status, buildErrorBody(code))
        : forwardRequest();

    await syncNow();

    expect(await getQueue()).toMatchObject([{ state, attempts: 1, lastError: code }]);
  });
});

describe('timeouts', () => {
  it.each([
    ['/sync', 15 * SECOND_MS],
    ['/media', 60 * SECOND_MS],
  ])('%s waits %d ms', async (url, expectedTimeoutMs) => {
    const { session, id, network, syncNow } = await openAppraiserSession();
    const timeouts = new Map();
    network.interceptor = (request, forwardRequest) => {
      timeouts.set(request.url, request.timeout);
      return forwardRequest();
    };

    await savePhoto(session, id);
    await syncNow();

    expect(timeouts.get(url)).toBe(expectedTimeoutMs);
  });
});
