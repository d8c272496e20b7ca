import type { Position } from '@turmlog/contract';

import { METRES_PER_DEGREE, toRadians } from '../../../rules/geo';
import type { Size } from '../../../types/map';

/** An offset runs east (x) and south (y), in metres on the ground or in points on the screen. */
export interface Offset {
  x: number;
  y: number;
}

export interface PlanView {
  /** The centre is in metres from the turbine for which the plan was opened. */
  centre: Offset;
  metresPerPt: number;
}

export const PLAN_RANGE = { radiusM: 15_000, limit: 250 };

const MIN_M_PER_PT = 0.5;
const MAX_M_PER_PT = 100;
/** This limit keeps some surroundings in view around a single turbine. */
const MIN_FIT_M_PER_PT = 2;
/** The margin leaves room for labels and buttons. Each value covers both sides together. */
const MARGIN: Size = { width: 100, height: 180 };

/** A farm is small enough to take the ground as flat. */
export function metresFrom(origin: Position, { lat, lon }: Position): Offset {
  return {
    x: (lon - origin.lon) * METRES_PER_DEGREE * Math.cos(toRadians(origin.lat)),
    y: (origin.lat - lat) * METRES_PER_DEGREE,
  };
}

export function viewOfAll(places: Offset[], { width, height }: Size): PlanView {
  const across = spanOf(places.map(({ x }) => x));
  const down = spanOf(places.map(({ y }) => y));
  const room = {
    width: width - MARGIN.width,
    height: Math.max(height / 2, height - MARGIN.height),
  };

  return {
    centre: { x: across.middle, y: down.middle },
    metresPerPt: Math.max(MIN_FIT_M_PER_PT, across.length / room.width, down.length / room.height),
  };
}

/** Zooms by a factor while the anchor keeps its place on the screen. */
export function zoomedAt(
  { centre, metresPerPt }: PlanView,
  factor: number,
  anchor = centre,
): PlanView {
  const zoomed = Math.min(MAX_M_PER_PT, Math.max(MIN_M_PER_PT, metresPerPt / factor));
  const share = zoomed / metresPerPt;

  return {
    centre: {
      x: anchor.x + (centre.x - anchor.x) * share,
      y: anchor.y + (centre.y - anchor.y) * share,
    },
    metresPerPt: zoomed,
  };
}

export function draggedBy({ centre, metresPerPt }: PlanView, points: Offset): PlanView {
  return {
    centre: { x: centre.x - points.x * metresPerPt, y: centre.y - points.y * metresPerPt },
    metresPerPt,
  };
}

export function onScreen(
  place: Offset,
  { centre, metresPerPt }: PlanView,
  { width, height }: Size,
): Offset {
  return {
    x: width / 2 + (place.x - centre.x) / metresPerPt,
    y: height / 2 + (place.y - centre.y) / metresPerPt,
  };
}

export function isWithin({ x, y }: Offset, { width, height }: Size, margin = 0): boolean {
  return x >= -margin && x <= width + margin && y >= -margin && y <= height + margin;
}

function spanOf(values: number[]): { middle: number; length: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);

  return { middle: (min + max) / 2, length: max - min };
}
