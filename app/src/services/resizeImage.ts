import { File, FileMode } from 'expo-file-system';

import { saveResizedCopy } from './saveResizedCopy';
import { pngOnWhite } from '../rules/pngOnWhite';
import type { ImageSize, ResizeImage } from '../types/camera';

/**
 * PNG, GIF and WebP files start with these bytes. The extension is no guide, since every pending
 * photo is a ".jpg".
 */
const SIGNATURES_WITH_ALPHA = ['\x89PNG', 'GIF8', 'RIFF'];

export const resizeImage: ResizeImage = async (uri, size) =>
  size.format === 'jpeg' && (await mayBeTransparent(uri))
    ? saveCopyOnWhite(uri, size)
    : saveResizedCopy(uri, size);

async function mayBeTransparent(uri: string): Promise<boolean> {
  const handle = new File(uri).open(FileMode.ReadOnly);

  try {
    return SIGNATURES_WITH_ALPHA.includes(String.fromCharCode(...(await handle.readBytes(4))));
  } finally {
    handle.close();
  }
}

/** Transparent pixels turn black in a JPEG, and the native module cannot paint a background. */
async function saveCopyOnWhite(uri: string, size: ImageSize): Promise<string> {
  const png = new File(await saveResizedCopy(uri, { ...size, format: 'png' }));

  try {
    const onWhite = pngOnWhite(await png.arrayBuffer());
    if (onWhite) await png.write(onWhite);

    return await saveResizedCopy(png.uri, size);
  } finally {
    png.delete();
  }
}
