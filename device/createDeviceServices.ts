import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Services } from '@/lib/services';

import { cryptoService } from './crypto';
import { DateTimePicker } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { createFileStore } from './fileStore';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { imageProcessor } from './imageProcessor';
import { linking } from './linking';
import { localization } from './localization';
import { location } from './location';
import { network } from './network';
import { PdfView } from './PdfView';
import { PinMap } from './PinMap';
import { pushGateway } from './pushGateway';
import { sharing } from './sharing';
import { sqlite } from './sqlite';
import { tokenStore } from './tokenStore';

/** The `extra` section of app.config.ts. */
const buildSettingsSchema = z.object({
  apiUrl: z.url({ error: 'API_URL was not set when this build was made' }),
  hasMapsKey: z.record(z.string(), z.boolean()),
});

export function createDeviceServices(): Services {
  const { apiUrl, hasMapsKey } = buildSettingsSchema.parse(Constants.expoConfig?.extra);
  return {
    http: { baseUrl: apiUrl },
    sqlite,
    tokenStore,
    settingsStore: AsyncStorage,
    fileStore: createFileStore(),
    crypto: cryptoService,
    network,
    pushGateway,
    imagePicker,
    documentPicker,
    imageProcessor,
    location,
    sharing,
    linking,
    haptics,
    localization,
    // The Google Maps SDK crashes the app when it is mounted without a key.
    PinMap: hasMapsKey[Platform.OS] ? PinMap : null,
    PdfView,
    DateTimePicker,
  };
}
