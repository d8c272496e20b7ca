import { MAX_MARKER_PT } from './markerSize';
import { type Box, type Point, toBox, unitsPerPt, zoomOf } from './mercator';
import type { Size, Viewport } from '../../types/map';

const MAX_MARKERS = 100;
const MIN_CELL_PT = 64;
const MARKER_GAP_PT = 2;
const MARGIN_CELLS = 1;

const ZOOM_STEP = 0.5;
/** A map at zoom 9 reports 8.999 now and then, which must not regroup its markers. */
const ZOOM_JITTER = 0.02;

/** A tile is about 12 km across. The directory stores sums by tile, so a change needs a migration. */
export const TILE_SIZE = 2 ** 19;
/** A smaller cell would grow too much if it were rounded up to whole tiles. */
const MIN_TILED_CELL_SIZE = 2 * TILE_SIZE;

/** The grid's square cells are fixed to the world, so panning moves no turbine to another cell. */
export interface Grid {
  cellSize: number;
  /** Two markers that are closer than this would touch. */
  spacing: number;
  /** A marker whose centre is in here shows on the screen, at least in part. */
  visible: Box;
  /** This box covers the visible cells and their neighbours, whose markers could merge with them. */
  searched: Box;
}

/** Returns the grid in Mercator units, or null for a map that has no size yet. */
export function gridFor(viewport: Viewport): Grid | null {
  const zoom = Math.floor((zoomOf(viewport) + ZOOM_JITTER) / ZOOM_STEP) * ZOOM_STEP;
  if (!Number.isFinite(zoom)) return null;

  const scale = unitsPerPt(zoom);
  const cellSize = roundCellSize(cellPtFor(viewport) * scale);
  const visible = padBox(toBox(viewport.bounds), (MAX_MARKER_PT / 2) * scale);

  return {
    cellSize,
    spacing: (MAX_MARKER_PT + MARKER_GAP_PT) * scale,
    visible,
    searched: padBox(snapToCells(visible, cellSize), MARGIN_CELLS * cellSize),
  };
}

export function isVisible({ x, y }: Point, { visible }: Grid): boolean {
  return x >= visible.minX && x <= visible.maxX && y >= visible.minY && y <= visible.maxY;
}

/** A large cell is made of whole tiles, so that a wide view can be counted from the tiles' sums. */
function roundCellSize(size: number): number {
  return size < MIN_TILED_CELL_SIZE ? Math.ceil(size) : Math.ceil(size / TILE_SIZE) * TILE_SIZE;
}

/** A cell gives at most one marker, so a larger screen gets larger cells. */
function cellPtFor({ width, height }: Size): number {
  let cellPt = MIN_CELL_PT;
  while (cellsAlong(width, cellPt) * cellsAlong(height, cellPt) > MAX_MARKERS) cellPt += 4;

  return cellPt;
}

function cellsAlong(sidePt: number, cellPt: number): number {
  return Math.ceil((sidePt + MAX_MARKER_PT) / cellPt) + 1;
}

function padBox({ minX, minY, maxX, maxY }: Box, margin: number): Box {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

function snapToCells({ minX, minY, maxX, maxY }: Box, cellSize: number): Box {
  const first = (value: number) => Math.floor(value / cellSize) * cellSize;
  const last = (value: number) => first(value) + cellSize - 1;

  return { minX: first(minX), minY: first(minY), maxX: last(maxX), maxY: last(maxY) };
}
