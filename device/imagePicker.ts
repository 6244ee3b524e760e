import * as ImagePicker from 'expo-image-picker';

import type { ImagePickerService, PickedImage } from '@/lib/services';

import { readExifCoordinates, readExifInstant } from './exif';

// quality 1 skips the picker's own compression; the image processor encodes once.
const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1, exif: true };

function convertAsset({ uri, exif }: ImagePicker.ImagePickerAsset): PickedImage {
  return {
    uri,
    takenAt: readExifInstant(exif ?? {}),
    coordinates: readExifCoordinates(exif ?? {}),
  };
}

export const imagePicker: ImagePickerService = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    const asset = (await ImagePicker.launchCameraAsync(OPTIONS)).assets?.[0];
    return asset ? { status: 'captured', image: convertAsset(asset) } : { status: 'cancelled' };
  },

  async pickFromGallery(maxCount) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      ...OPTIONS,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return (assets ?? []).map(convertAsset);
  },

  async getInterruptedResult() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? (result.assets ?? []).map(convertAsset) : [];
  },
};
