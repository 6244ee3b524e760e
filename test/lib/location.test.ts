import { parseDegrees, splitCoordinatePair } from '@/lib/location/coordinateText';
import { createReadingDraft, movePin, nudgeCoordinates } from '@/lib/location/pinDraft';
import { watchBestReading } from '@/lib/location/watchBestReading';
import { calculateDistanceM } from '@domain/distance';

const READING = { lat: 10.98, lng: -74.81, accuracyM: 8, timestampMs: 0, isMocked: false };
const HOUR_MS = 3_600_000;

describe('watchBestReading', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function startWatch() {
    const stopWatch = jest.fn();
    const watchPosition = jest.fn(async (_listener) => stopWatch);
    const result = watchBestReading(
      { watchPosition },
      { signal: new AbortController().signal, onBetterReading: jest.fn() },
    );
    const emitReading = (accuracyM: number | null, ageMs = 0) =>
      watchPosition.mock.lastCall[0]({ ...READING, accuracyM, timestampMs: Date.now() - ageMs });
    return { result, emitReading, stopWatch };
  }

  it('ends at once when a reading is within 10 m', async () => {
    const { result, emitReading } = startWatch();

    emitReading(10);

    expect((await result).accuracyM).toBe(10);
  });

  it('keeps the most accurate reading when the timeout ends it', async () => {
    const { result, emitReading } = startWatch();

    [90, 40, null, 70].forEach((accuracyM) => emitReading(accuracyM));
    jest.advanceTimersByTime(20_000);

    expect((await result).accuracyM).toBe(40);
  });

  it('stops the GPS at 20 s and not before', async () => {
    const { stopWatch } = startWatch();

    await jest.advanceTimersByTimeAsync(19_999);
    expect(stopWatch).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(stopWatch).toHaveBeenCalledTimes(1);
  });

  it("ignores the previous property's readings, however accurate", async () => {
    const { result, emitReading } = startWatch();

    emitReading(3, HOUR_MS);
    emitReading(3, HOUR_MS - 200);
    jest.advanceTimersByTime(1000);
    emitReading(3, HOUR_MS + 800);
    jest.advanceTimersByTime(19_000);

    expect(await result).toBeNull();
  });

  it('accepts live readings when the device clock is an hour ahead', async () => {
    const { result, emitReading } = startWatch();

    emitReading(4, HOUR_MS);
    jest.advanceTimersByTime(1000);
    emitReading(6, HOUR_MS);

    expect((await result).accuracyM).toBe(6);
  });

  it('rejects when the GPS cannot start', async () => {
    const location = { watchPosition: () => Promise.reject(new Error('Provider unavailable')) };

    await expect(
      watchBestReading(location, { signal: new AbortController().signal }),
    ).rejects.toThrow('unavailable');
  });
});

describe('movePin', () => {
  it('keeps the accuracy when the pin stays near its fix', () => {
    expect(movePin(createReadingDraft(READING), { lat: 10.9805, lng: -74.81 })).toMatchObject({
      locationSource: 'adjusted',
      gpsAccuracyM: 8,
    });
  });

  it('makes the pin manual when it moves a kilometer', () => {
    expect(movePin(createReadingDraft(READING), { lat: 10.99, lng: -74.81 })).toMatchObject({
      locationSource: 'manual',
      gpsAccuracyM: null,
    });
  });
});

it('nudges the pin 5 m east when it is in Punta Arenas', () => {
  const pin = { lat: -53.16, lng: -70.91 };

  expect(calculateDistanceM(pin, nudgeCoordinates(pin, 0, 1))).toBeCloseTo(5, 1);
});

it.each([
  ['-33,45', -33.45],
  [' −33.45° ', -33.45],
  ['91', null],
  ['1.234,5', null],
  ['', null],
])('reads the latitude "%s" as %s', (text, expectedDegrees) => {
  expect(parseDegrees(text, 90)).toBe(expectedDegrees);
});

it.each([
  ['(10.98, -74.81)', { lat: '10.98', lng: '-74.81' }],
  ['10,98 -74,81', { lat: '10,98', lng: '-74,81' }],
  ['10,98', null],
])('splits "%s" as %j', (text, expectedPair) => {
  expect(splitCoordinatePair(text)).toEqual(expectedPair);
});
