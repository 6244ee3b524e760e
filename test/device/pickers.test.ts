import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { documentPicker } from '@/device/documentPicker';
import { imagePicker } from '@/device/imagePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const picker = jest.mocked(ImagePicker);
const CANCELLED = { canceled: true, assets: null };
const IMAGE = { uri: 'file:///cache/1.heic', takenAt: null, coordinates: null };

function buildResult(exif?: object) {
  return { canceled: false, assets: [{ uri: IMAGE.uri, width: 4032, height: 3024, exif }] };
}

describe('takePhoto', () => {
  beforeEach(() => picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true }));

  it('returns the image when the user takes one', async () => {
    picker.launchCameraAsync.mockResolvedValue(buildResult());

    expect(await imagePicker.takePhoto()).toEqual({ status: 'captured', image: IMAGE });
  });

  it('reports cancelled when the user closes the camera', async () => {
    picker.launchCameraAsync.mockResolvedValue(CANCELLED);

    expect(await imagePicker.takePhoto()).toEqual({ status: 'cancelled' });
  });

  it('reports denied when the permission is refused', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await imagePicker.takePhoto()).toEqual({ status: 'denied' });
  });

  it('rejects when the device has no camera', async () => {
    picker.launchCameraAsync.mockRejectedValue(new Error('Camera not available'));

    await expect(imagePicker.takePhoto()).rejects.toThrow('Camera not available');
  });
});

describe('pickFromGallery', () => {
  async function pickImage(exif: object) {
    picker.launchImageLibraryAsync.mockResolvedValue(buildResult(exif));
    return (await imagePicker.pickFromGallery(5))[0];
  }

  it('returns no images when the user cancels', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);

    expect(await imagePicker.pickFromGallery(5)).toEqual([]);
  });

  it.each([
    ['iOS', { GPSLatitude: 33.4, GPSLatitudeRef: 'S', GPSLongitude: 70.6, GPSLongitudeRef: 'W' }],
    [
      'Android',
      { GPSLatitude: -33.4, GPSLatitudeRef: 'S', GPSLongitude: -70.6, GPSLongitudeRef: 'W' },
    ],
  ])('returns signed coordinates when the EXIF comes from %s', async (_platform, exif) => {
    expect((await pickImage(exif)).coordinates).toEqual({ lat: -33.4, lng: -70.6 });
  });

  it('returns no coordinates when they are redacted to zero', async () => {
    expect((await pickImage({ GPSLatitude: 0, GPSLongitude: 0 })).coordinates).toBeNull();
  });

  it('returns the capture time with its offset applied', async () => {
    const image = await pickImage({
      DateTimeOriginal: '2026:01:11 10:30:00',
      OffsetTimeOriginal: '-05:00',
    });

    expect(image.takenAt).toBe('2026-01-11T15:30:00.000Z');
  });

  it.each(['0000:00:00 00:00:00', '0001:01:01 00:00:00', ''])(
    'returns no capture time when the camera wrote "%s"',
    async (DateTimeOriginal) => {
      expect((await pickImage({ DateTimeOriginal })).takenAt).toBeNull();
    },
  );
});

describe('getInterruptedResult', () => {
  it('returns the image when Android kept one', async () => {
    picker.getPendingResultAsync.mockResolvedValue(buildResult());

    expect(await imagePicker.getInterruptedResult()).toEqual([IMAGE]);
  });

  it.each([null, CANCELLED, { code: 'E_FAILED', message: 'Failed' }])(
    'returns no images when the result is %j',
    async (result) => {
      picker.getPendingResultAsync.mockResolvedValue(result);

      expect(await imagePicker.getInterruptedResult()).toEqual([]);
    },
  );
});

describe('pickFiles', () => {
  it('returns the file when the provider gives no size or type', async () => {
    const file = { uri: 'file:///cache/1.pdf', name: 'escritura.pdf' };
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ ...file, lastModified: 0 }] });

    expect(await documentPicker.pickFiles()).toEqual([file]);
  });

  it('returns no files when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);

    expect(await documentPicker.pickFiles()).toEqual([]);
  });

  it('rejects when the copy fails', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error('ENOSPC'));

    await expect(documentPicker.pickFiles()).rejects.toThrow('ENOSPC');
  });
});
