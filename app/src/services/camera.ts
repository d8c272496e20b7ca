import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { z } from 'zod';

import { claimCachedPhoto, withCacheSnapshot } from './cameraCache';
import type { Camera, PickedImage } from '../types/camera';

/** At full quality the picker copies a photo unchanged, so only the app compresses it. */
const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1, exif: true };

/**
 * Before Android 10 the camera also needs the storage permission, and rejects with this error
 * without it.
 */
const refusalSchema = z.object({ code: z.literal('ERR_USER_REJECTED_PERMISSIONS') });

/** Only Android opens the camera as a separate app, and it may kill this app meanwhile. */
const isAndroid = () => Platform.OS === 'android';

const openCamera = () => ImagePicker.launchCameraAsync(OPTIONS);

export const camera: Camera = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'denied';

    try {
      return toImages(await (isAndroid() ? withCacheSnapshot(openCamera) : openCamera()));
    } catch (error) {
      if (refusalSchema.safeParse(error).success) return 'denied';
      throw error;
    }
  },

  // The system's picker needs no permission. It gets no `selectionLimit`, because Android's older
  // picker lets the user choose more photos and then drops them silently.
  async pickImages(howMany) {
    const result = await ImagePicker.launchImageLibraryAsync({
      ...OPTIONS,
      allowsMultipleSelection: howMany === 'several',
      orderedSelection: true,
    });

    return toImages(result);
  },

  async recoverImages() {
    const result = await ImagePicker.getPendingResultAsync();
    const cached = isAndroid() ? await claimCachedPhoto() : [];

    // The picker has a result if Android destroyed only the activity, and not the whole process.
    return result && 'assets' in result ? toImages(result) : cached;
  },
};

function toImages({ assets }: ImagePicker.ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, exif: exif ?? {} }));
}
