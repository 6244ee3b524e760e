import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { View } from 'react-native';

import type { CoreServices, LocationReading, PickedImage, Services } from '@/lib/services';

const JPEG_BYTES = readFileSync(path.join(__dirname, 'photo.jpg'));
const JPEG_SIZE = { width: 64, height: 48 };

/** Returns a valid JPEG whose comment segment makes its digest unique. */
function createJpegBytes(): Buffer {
  const comment = Buffer.from(randomUUID());
  const segmentHeader = Buffer.from([0xff, 0xfe, 0, comment.length + 2]);
  return Buffer.concat([JPEG_BYTES.subarray(0, 2), segmentHeader, comment, JPEG_BYTES.subarray(2)]);
}

/**
 * Every method is a jest.fn with a working default: the camera returns a photo, the pickers
 * cancel, and the GPS gives one 5 m reading in Barranquilla. The three native components render a
 * View with their props, found by testID and driven with fireEvent. Picked files are real files
 * under cacheDirectory.
 */
export function createFakeDeviceServices(cacheDirectory: string, localeTag = 'en-US') {
  function createTemporaryFile(bytes: Uint8Array): string {
    mkdirSync(cacheDirectory, { recursive: true });
    const filePath = path.join(cacheDirectory, randomUUID());
    writeFileSync(filePath, bytes);
    return pathToFileURL(filePath).href;
  }

  function createPickedImage(bytes: Uint8Array = createJpegBytes()): PickedImage {
    return { uri: createTemporaryFile(bytes), takenAt: null, coordinates: null };
  }

  const services = {
    imagePicker: {
      takePhoto: jest.fn(async () => ({ status: 'captured', image: createPickedImage() })),
      pickFromGallery: jest.fn(async () => []),
      getInterruptedResult: jest.fn(async () => []),
    },
    documentPicker: { pickFiles: jest.fn(async () => []) },
    imageProcessor: {
      encodeJpeg: jest.fn(async (sourceUri: string) => {
        const bytes = readFileSync(fileURLToPath(sourceUri));
        if (bytes[0] !== 0xff) throw new Error(`Cannot decode sourceUri ${sourceUri}`);
        return { uri: createTemporaryFile(bytes), ...JPEG_SIZE };
      }),
    },
    location: {
      requestAccess: jest.fn(async () => 'precise'),
      watchPosition: jest.fn(async (listener: (reading: LocationReading) => void) => {
        listener({
          lat: 10.98781,
          lng: -74.81354,
          accuracyM: 5,
          timestampMs: Date.now(),
          isMocked: false,
        });
        return () => undefined;
      }),
      getRecentPosition: jest.fn(async () => null),
    },
    sharing: {
      shareFile: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
    },
    linking: {
      openSettings: jest.fn(async () => undefined),
      openUrl: jest.fn(async () => undefined),
    },
    haptics: { play: jest.fn() },
    localization: {
      getLocaleTag: jest.fn(() => localeTag),
      getTimeZone: jest.fn(() => Intl.DateTimeFormat().resolvedOptions().timeZone),
    },
    PinMap: (props) => <View testID="pin-map" {...props} />,
    PdfView: (props) => <View testID="pdf-view" {...props} />,
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
  } as jest.Mocked<Omit<Services, keyof CoreServices>>;

  return { services, createTemporaryFile, createPickedImage };
}
