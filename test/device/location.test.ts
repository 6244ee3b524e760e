import * as Location from 'expo-location';

import { location } from '@/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 4.71, longitude: -74.07 } }),
  watchPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const COORDS = { latitude: 10.98, longitude: -74.81, accuracy: 7 };

describe('requestAccess', () => {
  it.each([
    ['precise', { granted: true, ios: { accuracy: 'full' } }],
    ['precise', { granted: true, android: { accuracy: 'fine' } }],
    ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
    ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
    ['denied', { granted: false, android: { accuracy: 'none' } }],
  ])('returns %s when the permission is %j', async (expectedAccess, permission) => {
    library.hasServicesEnabledAsync.mockResolvedValue(true);
    library.requestForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await location.requestAccess()).toBe(expectedAccess);
  });

  it('returns services_off when location services are disabled', async () => {
    library.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await location.requestAccess()).toBe('services_off');
  });
});

describe('watchPosition', () => {
  async function emitPosition(position: object) {
    const listener = jest.fn();
    const remove = jest.fn();
    library.watchPositionAsync.mockImplementation(async (_options, callback) => {
      callback(position);
      return { remove };
    });
    return { listener, remove, stop: await location.watchPosition(listener) };
  }

  it('flags a reading when Android reports it as mocked', async () => {
    const { listener } = await emitPosition({ coords: COORDS, timestamp: 1000, mocked: true });

    expect(listener).toHaveBeenCalledWith({
      lat: 10.98,
      lng: -74.81,
      accuracyM: 7,
      timestampMs: 1000,
      isMocked: true,
    });
  });

  it('drops a reading when its accuracy is negative', async () => {
    const { listener } = await emitPosition({ coords: { ...COORDS, accuracy: -1 } });

    expect(listener).not.toHaveBeenCalled();
  });

  it('removes the subscription when stopped', async () => {
    const { stop, remove } = await emitPosition({ coords: COORDS });

    stop();

    expect(remove).toHaveBeenCalled();
  });
});

describe('getRecentPosition', () => {
  it.each([
    [{ lat: 10.98, lng: -74.81 }, true, { coords: COORDS }],
    [{ lat: 4.71, lng: -74.07 }, true, null],
    [null, false, { coords: COORDS }],
  ])(
    'returns %j when granted is %s and the last position is %j',
    async (expectedPosition, granted, lastPosition) => {
      library.getForegroundPermissionsAsync.mockResolvedValue({ granted });
      library.getLastKnownPositionAsync.mockResolvedValue(lastPosition);

      expect(await location.getRecentPosition(60_000)).toEqual(expectedPosition);
    },
  );
});
