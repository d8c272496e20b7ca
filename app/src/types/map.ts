import type { Position } from '@turmlog/contract';

import type { TurbineStatus } from './directory';

export interface Bounds {
  north: number;
  east: number;
  south: number;
  west: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A viewport is the area that the map shows, and its size on the screen in points. */
export interface Viewport extends Size {
  bounds: Bounds;
}

export interface TurbineMarker extends Position {
  kind: 'turbine';
  /** The key stays the same while the marker looks the same. */
  key: string;
  turbineId: string;
  name: string;
  status: TurbineStatus;
}

export interface ClusterMarker extends Position {
  kind: 'cluster';
  key: string;
  count: number;
  plannedCount: number;
  /** The bounds enclose the cluster's turbines. */
  bounds: Bounds;
}

export type MapMarker = TurbineMarker | ClusterMarker;
