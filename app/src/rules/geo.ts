import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';
import type { Position } from '@turmlog/contract';

import type { Bounds } from '../types/map';

/** Along a meridian. */
export const METRES_PER_DEGREE = 111_195;

export function distanceM(from: Position, to: Position): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

/** In whole degrees clockwise from north, 0 to 359. */
export function bearingDeg(from: Position, to: Position): number {
  return Math.round(bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The box around a circle. */
export function boundsAround({ lat, lon }: Position, radiusM: number): Bounds {
  const latReach = radiusM / METRES_PER_DEGREE;
  const lonReach = latReach / Math.cos(toRadians(lat));

  return {
    north: lat + latReach,
    east: lon + lonReach,
    south: lat - latReach,
    west: lon - lonReach,
  };
}
