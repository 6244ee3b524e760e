import { isUnreachable } from '../api/apiError';
import type { QueuedChange } from '../database/queue';
import type { UserContext } from '../session/userContext';
import type { Clock } from './clock';
import { getErrorCode } from './errorCode';
import { getRetryDelayMs } from './retryPolicy';
import { runSyncCycle } from './syncCycle';
import type { SyncState } from './syncState';

const SYNC_INTERVAL_MS = 5 * 60_000;
const EDIT_SYNC_DELAY_MS = 2000;

/**
 * `immediate` (Sync now, a regained connection) skips every backoff. `ordinary` (foreground, the
 * interval, a push message) also runs attempts that wait for a trigger. `background` does neither.
 */
export type SyncTrigger = 'immediate' | 'ordinary' | 'background';

export interface SyncEngine {
  getState(): SyncState;
  subscribe(listener: () => void): () => void;
  /** Resolves, and never rejects, once a cycle that began after this call has ended. */
  requestSync(trigger: SyncTrigger): Promise<void>;
  /** Syncs shortly after the last of a run of edits. */
  scheduleEditSync(): void;
  /** Syncs now, on the interval and on connectivity events. */
  start(): void;
  /** Resolves when the running cycle has ended. */
  stop(): Promise<void>;
}

export function createSyncEngine(
  context: UserContext,
  clock: Clock,
  lastSyncedAt: string | null,
): SyncEngine {
  let state: SyncState = {
    isOnline: true,
    isSyncing: false,
    lastSyncedAt,
    errorCode: null,
    upload: null,
    download: null,
  };
  const listeners = new Set<() => void>();
  // Timers are in memory, not stored as due times, so a wall clock change cannot stall a retry.
  const cancelFunctions = new Map<string, () => void>();
  const deferredChanges = new Map<string, 'timer' | 'trigger'>();
  let runningCycles: Promise<void> | null = null;
  let requestedTriggers = new Set<SyncTrigger>();
  let failedCycleCount = 0;
  let isStopped = false;

  function updateState(values: Partial<SyncState>): void {
    state = { ...state, ...values };
    listeners.forEach((listener) => listener());
  }

  function cancelTimer(name: string): void {
    cancelFunctions.get(name)?.();
    cancelFunctions.delete(name);
  }

  function setTimer(name: string, delayMs: number, callback: () => void): void {
    cancelTimer(name);
    if (!isStopped) cancelFunctions.set(name, clock.schedule(callback, delayMs));
  }

  function releaseChange(changeId: string): void {
    deferredChanges.delete(changeId);
    cancelTimer(changeId);
  }

  function deferChange({ change, attempts, state: queueState }: QueuedChange): void {
    if (queueState !== 'pending') return;
    const delayMs = getRetryDelayMs(attempts);
    deferredChanges.set(change.id, delayMs === null ? 'trigger' : 'timer');
    if (delayMs === null) return;
    setTimer(change.id, delayMs, () => {
      releaseChange(change.id);
      void requestSync('background');
    });
  }

  async function runCycle(triggers: Set<SyncTrigger>): Promise<void> {
    for (const [changeId, waitsFor] of deferredChanges) {
      const isDue =
        triggers.has('immediate') || (triggers.has('ordinary') && waitsFor === 'trigger');
      if (isDue) releaseChange(changeId);
    }
    cancelTimer('cycleRetry');
    try {
      await runSyncCycle(context, {
        isDeferred: (changeId) => deferredChanges.has(changeId),
        onAttemptFailed: deferChange,
        updateState,
      });
      failedCycleCount = 0;
      updateState({ errorCode: null });
    } catch (error) {
      updateState({ isOnline: !isUnreachable(error), errorCode: getErrorCode(error) });
      const delayMs = getRetryDelayMs(++failedCycleCount);
      if (delayMs !== null) setTimer('cycleRetry', delayMs, () => void requestSync('background'));
    }
  }

  /** However many triggers arrive during a cycle, they cause one follow-up. */
  async function runRequestedCycles(): Promise<void> {
    updateState({ isSyncing: true });
    do {
      const triggers = requestedTriggers;
      requestedTriggers = new Set();
      await runCycle(triggers);
    } while (requestedTriggers.size > 0 && !isStopped);
    runningCycles = null;
    updateState({ isSyncing: false, download: null });
  }

  function requestSync(trigger: SyncTrigger): Promise<void> {
    if (isStopped) return Promise.resolve();
    requestedTriggers.add(trigger);
    runningCycles ??= runRequestedCycles();
    return runningCycles;
  }

  function syncOnInterval(): void {
    setTimer('interval', SYNC_INTERVAL_MS, syncOnInterval);
    void requestSync('ordinary');
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    requestSync,
    scheduleEditSync: () =>
      setTimer('edit', EDIT_SYNC_DELAY_MS, () => void requestSync('background')),
    start() {
      const unsubscribe = context.services.network.subscribe((isConnected) => {
        if (isConnected) void requestSync('immediate');
        else updateState({ isOnline: false });
      });
      cancelFunctions.set('network', unsubscribe);
      syncOnInterval();
    },
    async stop() {
      isStopped = true;
      [...cancelFunctions.keys()].forEach(cancelTimer);
      await runningCycles;
    },
  };
}
