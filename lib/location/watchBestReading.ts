import type { LocationReading, LocationService } from '../services';

export const CAPTURE_TIMEOUT_MS = 20_000;
/** A reading this accurate ends the capture early. */
const TARGET_ACCURACY_M = 10;
const MAX_READING_AGE_MS = 5000;
const MIN_LIVE_INTERVAL_MS = 500;

interface WatchOptions {
  /** Ends the capture with the best reading so far. */
  signal: AbortSignal;
  onBetterReading: (reading: LocationReading) => void;
}

/**
 * Returns a function that tells a live reading from a cached one, such as the previous property's.
 * Fixes carry satellite time, so when the device clock is wrong every one looks old. A reading is
 * then live if its timestamp has advanced since the previous one by as much as the device clock has.
 */
function createFreshnessCheck(): (reading: LocationReading) => boolean {
  let previous: { receivedAtMs: number; ageMs: number } | null = null;
  return ({ timestampMs }) => {
    const receivedAtMs = Date.now();
    const ageMs = receivedAtMs - timestampMs;
    const hasKeptPace =
      previous !== null &&
      receivedAtMs - previous.receivedAtMs >= MIN_LIVE_INTERVAL_MS &&
      Math.abs(ageMs - previous.ageMs) < MIN_LIVE_INTERVAL_MS;
    previous = { receivedAtMs, ageMs };
    return Math.abs(ageMs) <= MAX_READING_AGE_MS || hasKeptPace;
  };
}

function getAccuracyM(reading: LocationReading | null): number {
  return reading?.accuracyM ?? Infinity;
}

/** Resolves within CAPTURE_TIMEOUT_MS to the most accurate live reading, or to null when there was none. */
export function watchBestReading(
  location: LocationService,
  { signal, onBetterReading }: WatchOptions,
): Promise<LocationReading | null> {
  const isFresh = createFreshnessCheck();
  let bestReading: LocationReading | null = null;
  let timer: ReturnType<typeof setTimeout>;
  let subscription: Promise<() => void>;

  return new Promise<LocationReading | null>((resolve, reject) => {
    const finishWatch = (): void => resolve(bestReading);
    timer = setTimeout(finishWatch, CAPTURE_TIMEOUT_MS);
    signal.addEventListener('abort', finishWatch);
    subscription = location.watchPosition((reading) => {
      if (!isFresh(reading) || getAccuracyM(reading) > getAccuracyM(bestReading)) return;
      bestReading = reading;
      onBetterReading(reading);
      if (getAccuracyM(reading) <= TARGET_ACCURACY_M) finishWatch();
    });
    subscription.catch(reject);
  }).finally(() => {
    clearTimeout(timer);
    subscription.then(
      (stopWatch) => stopWatch(),
      () => undefined,
    );
  });
}
