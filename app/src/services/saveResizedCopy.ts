import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { ImageSize } from '../types/camera';

const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/**
 * Loading with a maximum size turns an image upright, never enlarges it, and never decodes it in
 * full.
 */
export async function saveResizedCopy(
  uri: string,
  { longEdgePx, format, quality }: ImageSize,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: longEdgePx, maxHeight: longEdgePx });
  let image: ImageRef | undefined;

  try {
    image = await context.renderAsync();
    const saved = await image.saveAsync({ format: FORMATS[format], compress: quality });

    return saved.uri;
  } finally {
    // Left to the garbage collector, the bitmaps of 50 photos would pile up.
    image?.release();
    context.release();
  }
}
