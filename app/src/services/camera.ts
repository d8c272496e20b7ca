import * as ImagePicker from 'expo-image-picker';
import { z } from 'zod';

import type { Camera, Picture } from '../types/camera';

/** At full quality the picker copies a picture as it is, so it is compressed only once, by us. */
const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1, exif: true };

/** Before Android 10 the camera also asks for the storage, and rejects like this without it. */
const refusalSchema = z.object({ code: z.literal('ERR_USER_REJECTED_PERMISSIONS') });

export const camera: Camera = {
  async takePicture() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'denied';

    try {
      return toPictures(await ImagePicker.launchCameraAsync(OPTIONS));
    } catch (error) {
      if (refusalSchema.safeParse(error).success) return 'denied';
      throw error;
    }
  },

  // The system's picker needs no permission. It gets no `selectionLimit`, because Android's older
  // one lets the user choose more and then drops them without a word.
  async pickPictures(howMany) {
    const result = await ImagePicker.launchImageLibraryAsync({
      ...OPTIONS,
      allowsMultipleSelection: howMany === 'several',
      orderedSelection: true,
    });

    return toPictures(result);
  },

  async recoverPictures() {
    const result = await ImagePicker.getPendingResultAsync();

    return result && 'assets' in result ? toPictures(result) : [];
  },
};

function toPictures({ assets }: ImagePicker.ImagePickerResult): Picture[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, exif: exif ?? {} }));
}
