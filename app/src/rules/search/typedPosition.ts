import type { Position } from '@turmlog/contract';

/** An angle has decimals (51,9974°), or minutes and perhaps seconds (51° 59' 50.6"). */
const ANGLE =
  /(\d{1,3})\s*°\s*(\d{1,2}(?:[.,]\d+)?)\s*['′’](?:\s*(\d{1,2}(?:[.,]\d+)?)\s*["″”“])?|(\d{1,3}[.,]\d+)/g;
/** German writes O for east. */
const ONLY_SEPARATORS = /^[\s,;/()°NEO]*$/i;

/** Germany's latitudes and longitudes, with its seas. They do not overlap, so their order is free. */
const isLatitude = (degrees: number) => degrees >= 46 && degrees <= 57;
const isLongitude = (degrees: number) => degrees >= 3 && degrees <= 16;

/** Reads coordinates in Germany, and gives null for any other text. */
export function parsePosition(text: string): Position | null {
  const angles = [...text.matchAll(ANGLE)].map(
    ([, degrees, minutes, seconds, decimalDegrees]) =>
      toNumber(degrees ?? decimalDegrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600,
  );
  if (angles.length !== 2 || !ONLY_SEPARATORS.test(text.replace(ANGLE, ''))) return null;

  const lat = angles.find(isLatitude);
  const lon = angles.find(isLongitude);
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

function toNumber(digits = '0'): number {
  return Number(digits.replace(',', '.'));
}
