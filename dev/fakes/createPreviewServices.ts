import AsyncStorage from '@react-native-async-storage/async-storage';

import { cryptoService } from '@/device/crypto';
import { localization } from '@/device/localization';
import { sqlite } from '@/device/sqlite';
import type { Services } from '@/lib/services';

import { readPreviewSettings } from '../controls/previewSettings';
import { DateTimePicker } from './DateTimePicker';
import { createFileStore } from './fileStore';
import { imageProcessor } from './imageProcessor';
import { location } from './location';
import { http, network } from './network';
import { PdfView } from './PdfView';
import { documentPicker, imagePicker } from './pickers';
import { PinMap } from './PinMap';
import { pushGateway } from './pushGateway';
import { linking, sharing } from './systemApps';
import { tokenStore } from './tokenStore';
import { waitUntilDatabaseFree } from './waitUntilDatabaseFree';

export async function createPreviewServices(): Promise<Services> {
  await waitUntilDatabaseFree();
  return {
    http,
    sqlite,
    tokenStore,
    settingsStore: AsyncStorage,
    fileStore: await createFileStore(),
    crypto: cryptoService,
    network,
    pushGateway,
    imagePicker,
    documentPicker,
    imageProcessor,
    location,
    sharing,
    linking,
    haptics: { play: () => undefined },
    localization,
    PinMap: readPreviewSettings().hasMapsKey ? PinMap : null,
    PdfView,
    DateTimePicker,
  };
}
