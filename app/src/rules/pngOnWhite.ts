import UPNG from '@pdf-lib/upng';

const OPAQUE = 255;
const WHITE = 255;

/** Returns the PNG as it looks on white paper, or null if nothing in it is transparent. */
export function pngOnWhite(png: ArrayBuffer): Uint8Array<ArrayBuffer> | null {
  const image = UPNG.decode(png);
  const [rgba] = UPNG.toRGBA8(image);
  if (!rgba) throw new Error('The PNG has no image');

  const pixels = new Uint8ClampedArray(rgba);
  let hasTransparency = false;

  for (let red = 0; red < pixels.length; red += 4) {
    const alpha = pixels[red + 3] ?? OPAQUE;
    if (alpha === OPAQUE) continue;

    hasTransparency = true;
    for (let channel = red; channel < red + 3; channel++) {
      pixels[channel] = ((pixels[channel] ?? 0) * alpha + WHITE * (OPAQUE - alpha)) / OPAQUE;
    }
    pixels[red + 3] = OPAQUE;
  }

  return hasTransparency ? new Uint8Array(UPNG.encode([rgba], image.width, image.height, 0)) : null;
}
