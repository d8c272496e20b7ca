import type { Position } from '@turmlog/contract';

import { toBounds, toBox, unitsPerPt, zoomOf, type Point } from './mercator';
import type { Bounds, ClusterMarker, Size, Viewport } from '../../types/map';

/** These bounds include the offshore farms, and room above them for the filter bar. */
export const GERMANY: Bounds = { north: 57.2, east: 15.2, south: 47.2, west: 5.5 };

const MIN_ZOOM = 4;
const MAX_ZOOM = 18;

/** This view is about 2 km across, which is close enough to tell the turbines of a farm apart. */
const NEIGHBOURHOOD = { zoom: 14, size: { width: 340, height: 340 } };

/** At this zoom, turbines that stand 150 m apart have a pin each. */
const SITE_ZOOM = 16;
/** This middle part of the map stays free on a small phone with large text and an open card. */
const UNCOVERED_SHARE = { width: 0.38, height: 0.22 };

/** A tapped cluster fills this share of the map, which keeps it clear of bars and buttons. */
const CLUSTER_FILL = 0.7;

/** A cluster merges with those in neighbouring cells, so it can be about three cells across. */
const MAX_CLUSTER_SIZE: Size = { width: 200, height: 200 };
/** A map has this size when it shares the screen with a list. */
const SMALL_MAP: Size = { width: 360, height: 230 };
const PIN_PADDING_PT = 56;

export function zoomedBy(viewport: Viewport, levels: number): Bounds {
  const current = zoomOf(viewport);

  // A pinch can go past the limits, and "zoom in" must not zoom out from there.
  const minZoom = Math.min(MIN_ZOOM, current);
  const maxZoom = Math.max(MAX_ZOOM, current);
  const zoom = Math.max(minZoom, Math.min(maxZoom, current + levels));

  return boundsAt(centreOf(viewport.bounds), zoom, viewport);
}

/**
 * Returns bounds that fit all positions and their pins on a small map, at most at `NEIGHBOURHOOD`
 * zoom.
 */
export function enclosingBounds(positions: Position[]): Bounds {
  const bounds = boundsOf(positions);
  const fitting = zoomOf({
    bounds,
    width: SMALL_MAP.width - PIN_PADDING_PT,
    height: SMALL_MAP.height - PIN_PADDING_PT,
  });

  return boundsAt(centreOf(bounds), Math.min(NEIGHBOURHOOD.zoom, fitting), SMALL_MAP);
}

/** Returns bounds that put all positions in the middle of the map, where nothing covers them. */
export function zoomedOnto(positions: Position[], size: Size): Bounds {
  const bounds = boundsOf(positions);
  const fitting = zoomOf({
    bounds,
    width: size.width * UNCOVERED_SHARE.width,
    height: size.height * UNCOVERED_SHARE.height,
  });

  return boundsAt(centreOf(bounds), Math.min(SITE_ZOOM, fitting), size);
}

export function zoomedInto(cluster: ClusterMarker, viewport: Viewport): Bounds {
  const fitting = zoomOf({
    bounds: cluster.bounds,
    width: viewport.width * CLUSTER_FILL,
    height: viewport.height * CLUSTER_FILL,
  });
  const zoom = Math.min(MAX_ZOOM, Math.max(fitting, zoomOf(viewport) + 1));

  return boundsAt(centreOf(cluster.bounds), zoom, viewport);
}

/** Returns false if the turbines are so close that they may stay one cluster at the maximum zoom. */
export function zoomCanSplit(cluster: ClusterMarker): boolean {
  return zoomOf({ bounds: cluster.bounds, ...MAX_CLUSTER_SIZE }) < MAX_ZOOM;
}

function boundsOf(positions: Position[]): Bounds {
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => lon);

  return {
    north: Math.max(...lats),
    east: Math.max(...lons),
    south: Math.min(...lats),
    west: Math.min(...lons),
  };
}

function centreOf(bounds: Bounds): Point {
  const { minX, minY, maxX, maxY } = toBox(bounds);

  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

function boundsAt({ x, y }: Point, zoom: number, size: Size): Bounds {
  const halfWidth = (size.width / 2) * unitsPerPt(zoom);
  const halfHeight = (size.height / 2) * unitsPerPt(zoom);

  return toBounds({
    minX: x - halfWidth,
    minY: y - halfHeight,
    maxX: x + halfWidth,
    maxY: y + halfHeight,
  });
}
