import type { LocalDatabase } from '../database/localDatabase';
import { readSetting, writeSetting } from '../database/settings';

export interface Clock {
  /** The device's wall clock, which the user or the network can set to any value. */
  getTimeMs(): number;
  /** Returns a function that cancels the callback. The delay is unaffected by wall clock changes. */
  schedule(callback: () => void, delayMs: number): () => void;
}

export const SYSTEM_CLOCK: Clock = {
  getTimeMs: () => Date.now(),
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export interface ServerClock {
  /** Device time corrected by the last measured offset, and never before that measurement. */
  getInstant(): string;
  recordServerTime(serverTime: string): Promise<void>;
}

export async function openServerClock(database: LocalDatabase, clock: Clock): Promise<ServerClock> {
  const storedValue = await readSetting(database, 'serverClock');
  let measurement: { serverTimeMs: number; offsetMs: number } = storedValue
    ? JSON.parse(storedValue)
    : { serverTimeMs: 0, offsetMs: 0 };
  return {
    getInstant() {
      const correctedTimeMs = clock.getTimeMs() + measurement.offsetMs;
      return new Date(Math.max(correctedTimeMs, measurement.serverTimeMs)).toISOString();
    },
    recordServerTime(serverTime) {
      const serverTimeMs = Date.parse(serverTime);
      measurement = { serverTimeMs, offsetMs: serverTimeMs - clock.getTimeMs() };
      return database.transaction((transaction) =>
        writeSetting(transaction, 'serverClock', JSON.stringify(measurement)),
      );
    },
  };
}
