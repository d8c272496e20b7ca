import type { ImageSize } from '../types/camera';

export const MAX_PHOTOS = 50;

export const MAX_CAPTION_LENGTH = 200;

export const PHOTO_SIZE: ImageSize = { longEdgePx: 1600, format: 'jpeg', quality: 0.8 };

/** Returns the caption cut to its limit, and the uncut length. An emoji is never cut in half. */
export function fitCaption(text: string): { caption: string; length: number } {
  const characters = Array.from(text.normalize().trim());

  return {
    caption: characters.slice(0, MAX_CAPTION_LENGTH).join(''),
    length: characters.length,
  };
}
