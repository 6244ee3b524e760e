import * as Location from 'expo-location';

import type { LocationService } from '@/lib/services';

export const location: LocationService = {
  async requestAccess() {
    // iOS reports the permission as denied while services are off, so services are checked first.
    if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
    const { granted, ios, android } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse'
      ? 'approximate'
      : 'precise';
  },

  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.Highest,
        timeInterval: 1000,
        distanceInterval: 0,
        // Declining Android's offer of network location would reject, although the GPS alone works.
        mayShowUserSettingsDialog: false,
      },
      ({ coords, timestamp, mocked }) => {
        // Core Location marks an invalid fix with a negative accuracy.
        if (coords.accuracy !== null && coords.accuracy < 0) return;
        listener({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          timestampMs: timestamp,
          isMocked: mocked === true,
        });
      },
    );
    return () => subscription.remove();
  },

  async getRecentPosition(maxAgeMs) {
    if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
    const position =
      (await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: position.coords.latitude, lng: position.coords.longitude };
  },
};
