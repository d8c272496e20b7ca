import type { Photo } from '../types/photo';
import type { Services } from '../types/services';

export type ImageTools = Pick<Services, 'files' | 'resizeImage'>;

/** `share` is the approximate fraction of a saved photo's bytes that remains at that step. */
const STEPS = [
  { longEdgePx: 1280, quality: 0.7, share: 0.5 },
  { longEdgePx: 1024, quality: 0.7, share: 0.32 },
  { longEdgePx: 1024, quality: 0.5, share: 0.22 },
  { longEdgePx: 800, quality: 0.5, share: 0.13 },
  { longEdgePx: 640, quality: 0.4, share: 0 },
];

/** Returns the photo in base64, at the largest step that fits `maxBytes`, or else at the smallest. */
export async function encodeForPrint(
  { files, resizeImage }: ImageTools,
  photo: Photo,
  maxBytes: number,
): Promise<string> {
  const storedUri = files.uriOf(photo.filePath);
  if (!files.exists(storedUri)) return '';

  const storedBytes = files.sizeOf(storedUri);
  if (storedBytes <= maxBytes) return files.readBase64(storedUri);

  // Resizing is slow, so steps that cannot fit are skipped.
  const worthTrying = STEPS.filter(({ share }) => storedBytes * share <= maxBytes);

  let base64 = '';
  for (const { longEdgePx, quality } of worthTrying) {
    const uri = await resizeImage(storedUri, { longEdgePx, quality, format: 'jpeg' });
    base64 = await files.readBase64(uri);
    await files.remove(uri);

    if (decodedByteLength(base64) <= maxBytes) break;
  }

  return base64;
}

export function decodedByteLength(base64: string): number {
  return (base64.length * 3) / 4;
}
