import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';
import type { Position } from '@turmlog/contract';

import type { Bounds } from '../types/map';

/** One degree of latitude is this long everywhere. */
export const METRES_PER_DEGREE = 111_195;

export function distanceM(from: Position, to: Position): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

/** Returns whole degrees clockwise from north, from 0 to 359. */
export function bearingDeg(from: Position, to: Position): number {
  return Math.round(bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the bounding box of a circle. */
export function boundsAround({ lat, lon }: Position, radiusM: number): Bounds {
  const latDelta = radiusM / METRES_PER_DEGREE;
  const lonDelta = latDelta / Math.cos(toRadians(lat));

  return {
    north: lat + latDelta,
    east: lon + lonDelta,
    south: lat - latDelta,
    west: lon - lonDelta,
  };
}
