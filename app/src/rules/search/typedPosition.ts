import type { Position } from '@turmlog/contract';

/** Keyboards offer many signs for minutes and seconds, and pasted text has invisible direction marks. */
const MARKS = /['"′″‘’“”´`\u200e\u200f\u202a-\u202e]/g;
const LABELS = /latitude|longitude|lat|long?|lng|breite|länge/gi;
/**
 * An angle has minutes and perhaps seconds (51° 59 50.6), or decimals (51,9974). A number before a
 * degree sign starts the next angle.
 */
const ANGLE =
  /(\d{1,3})\s*°\s*(\d{1,2}(?:[.,]\d+)?)(?:\s+(\d{1,2}(?:[.,]\d+)?)(?!\d*\s*°))?|(\d{1,3}[.,]\d+)/g;
/** German writes O for east. */
const ONLY_SEPARATORS = /^[\s.,:;=/()°NEO]*$/i;

const LINK = /\b(?:geo|https?):/i;
/** A Google Maps link to a place names the centre of the view first, and its pin later. */
const PIN_IN_LINK = /!3d(\d+\.\d+)!4d(\d+\.\d+)/;
const PAIR_IN_LINK = /[:=@/](\d+\.\d+)(?:,|%2C|\/|&m?lon=)\+?(\d+\.\d+)/i;

/** Germany's latitudes and longitudes, seas included, do not overlap, so either may be typed first. */
const isLatitude = (degrees: number) => degrees >= 46 && degrees <= 57;
const isLongitude = (degrees: number) => degrees >= 3 && degrees <= 16;

/** Parses coordinates in Germany, and returns null for any other text. */
export function parsePosition(typed: string): Position | null {
  const text = LINK.test(typed)
    ? anglesOfLink(typed)
    : typed.replace(MARKS, ' ').replace(LABELS, ' ');
  const angles = [...text.matchAll(ANGLE)].map(
    ([, degrees, minutes, seconds, decimalDegrees]) =>
      toNumber(degrees ?? decimalDegrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600,
  );
  if (angles.length !== 2 || !ONLY_SEPARATORS.test(text.replace(ANGLE, ''))) return null;

  const lat = angles.find(isLatitude);
  const lon = angles.find(isLongitude);
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

function anglesOfLink(link: string): string {
  const [, ...angles] = PIN_IN_LINK.exec(link) ?? PAIR_IN_LINK.exec(link) ?? [];

  return angles.join(' ');
}

function toNumber(digits = '0'): number {
  return Number(digits.replace(',', '.'));
}
