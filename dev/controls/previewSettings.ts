import { z } from 'zod';

/** Browser tests write this localStorage item, as JSON, to set up the simulated phone. */
const SETTINGS_KEY = 'previewSettings';

export const GPS_MODES = [
  'good',
  'poor',
  'no_fix',
  'approximate',
  'services_off',
  'denied',
] as const;

const settingsSchema = z.object({
  isOffline: z.boolean().default(false),
  isCameraDenied: z.boolean().default(false),
  hasMapsKey: z.boolean().default(true),
  gpsMode: z.enum(GPS_MODES).default('good'),
  areControlsHidden: z.boolean().default(false),
});

export type PreviewSettings = z.infer<typeof settingsSchema>;

export function readPreviewSettings(): PreviewSettings {
  return settingsSchema.parse(JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}'));
}

export function writePreviewSettings(settings: PreviewSettings): void {
  localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
