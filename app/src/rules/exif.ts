import type { Position } from '@turmlog/contract';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { z } from 'zod';

import { MAX_POSITION_ERROR_M } from './roughPosition';
import { millisSince } from './time';
import type { Exif, PickedImage } from '../types/camera';
import type { IncomingPhoto } from '../types/photo';

/** An unset clock counts from the start of 1970, which west of Greenwich is still 1969. */
const UNSET_CLOCK_YEAR = 1970;

const timeSchema = z.object({
  DateTimeOriginal: z.string(),
  OffsetTimeOriginal: z
    .string()
    .regex(/^[+-]\d\d:\d\d$/)
    .catch(''),
});

const positionSchema = z.object({
  GPSLatitude: z.number().min(-90).max(90),
  GPSLongitude: z.number().min(-180).max(180),
  GPSLatitudeRef: z.string().optional(),
  GPSLongitudeRef: z.string().optional(),
  GPSHPositioningError: z.number().catch(0),
});

export function readExif({ uri, exif }: PickedImage, now: Date): IncomingPhoto {
  return { uri, takenAt: exifTime(exif, now), position: exifPosition(exif) };
}

/** Without an offset the time is read in the phone's zone, which is what its camera writes. */
export function exifTime(exif: Exif, now: Date): string | null {
  const { data } = timeSchema.safeParse(exif);
  if (!data) return null;

  const { DateTimeOriginal: clock, OffsetTimeOriginal: offset } = data;
  const time = parse(clock + offset, `yyyy:MM:dd HH:mm:ss${offset && 'XXX'}`, now);
  if (!isValid(time) || time.getFullYear() <= UNSET_CLOCK_YEAR) return null;

  const isInFuture = millisSince(time.toISOString(), now) === null;

  return isInFuture ? null : time.toISOString();
}

export function exifPosition(exif: Exif): Position | null {
  const { data } = positionSchema.safeParse(exif);
  // Android writes zeros over a position that it withholds.
  if (!data || (data.GPSLatitude === 0 && data.GPSLongitude === 0)) return null;
  if (data.GPSHPositioningError > MAX_POSITION_ERROR_M) return null;

  // Android's values have their sign already, and those of iOS do not.
  return {
    lat: data.GPSLatitudeRef === 'S' ? -Math.abs(data.GPSLatitude) : data.GPSLatitude,
    lon: data.GPSLongitudeRef === 'W' ? -Math.abs(data.GPSLongitude) : data.GPSLongitude,
  };
}
