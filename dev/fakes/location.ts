import type { LocationService } from '@/lib/services';

import { readPreviewSettings } from '../controls/previewSettings';

/** A block in Barranquilla. */
const POSITION = { lat: 10.98781, lng: -74.81354 };
const READING_INTERVAL_MS = 600;

const SIMULATIONS = {
  good: { access: 'precise', accuraciesM: [64, 28, 14, 6] },
  poor: { access: 'precise', accuraciesM: [240, 130, 85] },
  no_fix: { access: 'precise', accuraciesM: [] },
  approximate: { access: 'approximate', accuraciesM: [2000] },
  services_off: { access: 'services_off', accuraciesM: [] },
  denied: { access: 'denied', accuraciesM: [] },
} as const;

export const location: LocationService = {
  requestAccess: async () => SIMULATIONS[readPreviewSettings().gpsMode].access,
  async watchPosition(listener) {
    const timers = SIMULATIONS[readPreviewSettings().gpsMode].accuraciesM.map((accuracyM, index) =>
      setTimeout(
        () => listener({ ...POSITION, accuracyM, timestampMs: Date.now(), isMocked: false }),
        (index + 1) * READING_INTERVAL_MS,
      ),
    );
    return () => timers.forEach(clearTimeout);
  },
  getRecentPosition: async () => (readPreviewSettings().gpsMode === 'good' ? POSITION : null),
};
