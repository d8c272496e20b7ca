import type { Position } from '@turmlog/contract';

import type { Bounds, Viewport } from '../../types/map';

/** A point lies on the Web Mercator square, in whole units from its north-west corner. */
export interface Point {
  x: number;
  y: number;
}

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** A unit is about 2 cm in Germany. The directory stores these units, so they cannot change. */
const WORLD_UNITS = 2 ** 30;
const WORLD_PT_AT_ZOOM_0 = 256;
const MAX_LATITUDE = 85.05;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function toPoint({ lat, lon }: Position): Point {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  const northing = Math.atanh(Math.sin(latitude * RADIANS_PER_DEGREE));

  return {
    x: Math.round((0.5 + lon / 360) * WORLD_UNITS),
    y: Math.round((0.5 - northing / (2 * Math.PI)) * WORLD_UNITS),
  };
}

export function toPosition({ x, y }: Point): Position {
  const northing = (0.5 - y / WORLD_UNITS) * 2 * Math.PI;

  return {
    lat: Math.asin(Math.tanh(northing)) / RADIANS_PER_DEGREE,
    lon: (x / WORLD_UNITS - 0.5) * 360,
  };
}

export function toBox({ north, east, south, west }: Bounds): Box {
  const northWest = toPoint({ lat: north, lon: west });
  const southEast = toPoint({ lat: south, lon: east });

  return { minX: northWest.x, minY: northWest.y, maxX: southEast.x, maxY: southEast.y };
}

export function toBounds({ minX, minY, maxX, maxY }: Box): Bounds {
  const northWest = toPosition({ x: minX, y: minY });
  const southEast = toPosition({ x: maxX, y: maxY });

  return { north: northWest.lat, east: southEast.lon, south: southEast.lat, west: northWest.lon };
}

export function unitsPerPt(zoom: number): number {
  return WORLD_UNITS / (WORLD_PT_AT_ZOOM_0 * 2 ** zoom);
}

/** Returns the zoom at which the viewport's bounds just fit its size. */
export function zoomOf({ bounds, width, height }: Viewport): number {
  const { minX, minY, maxX, maxY } = toBox(bounds);
  const scale = Math.max((maxX - minX) / width, (maxY - minY) / height);

  return Math.log2(unitsPerPt(0) / scale);
}
