import type { Size } from '../types/map';
import { LONG_EDGE_UNITS, type Spot } from '../types/mark';

const MAX_ZOOM = 6;
const ZOOM_STEP = 2.5;

/** The frame is measured in points, and the photo in the units of its spots. */
export interface PhotoLayout {
  frame: Size;
  photo: Size;
}

export interface PhotoView {
  /** This spot of the photo is in the middle of the frame. */
  centre: Spot;
  zoom: number;
}

/** A frame point is measured in points from the frame's top left corner. */
export interface FramePoint {
  x: number;
  y: number;
}

export const WHOLE_PHOTO: PhotoView = { centre: { x: 0, y: 0 }, zoom: 1 };

export function sizeInUnits({ width, height }: Size): Size {
  const scale = LONG_EDGE_UNITS / Math.max(width, height);

  return { width: width * scale, height: height * scale };
}

export function pointsPerUnit({ zoom }: PhotoView, { frame, photo }: PhotoLayout): number {
  return zoom * Math.min(frame.width / photo.width, frame.height / photo.height);
}

/** Returns the size of the frame in the photo's units. */
export function visibleSize(view: PhotoView, layout: PhotoLayout): Size {
  const scale = pointsPerUnit(view, layout);

  return { width: layout.frame.width / scale, height: layout.frame.height / scale };
}

/** Returns the spot under a finger. Beside the photo, that is the nearest spot of its edge. */
export function spotAt({ x, y }: FramePoint, view: PhotoView, layout: PhotoLayout): Spot {
  const { frame, photo } = layout;
  const scale = pointsPerUnit(view, layout);

  return {
    x: within(view.centre.x + (x - frame.width / 2) / scale, photo.width / 2),
    y: within(view.centre.y + (y - frame.height / 2) / scale, photo.height / 2),
  };
}

/** Moves the photo with a finger, but no further than its edges. */
export function movedBy(view: PhotoView, { x, y }: FramePoint, layout: PhotoLayout): PhotoView {
  const scale = pointsPerUnit(view, layout);
  const visible = visibleSize(view, layout);
  const hiddenWidth = Math.max(0, layout.photo.width - visible.width);
  const hiddenHeight = Math.max(0, layout.photo.height - visible.height);
  const centre = {
    x: within(view.centre.x - x / scale, hiddenWidth / 2),
    y: within(view.centre.y - y / scale, hiddenHeight / 2),
  };

  return { centre, zoom: view.zoom };
}

/** Changes the zoom so that the spot under `focus` stays there. */
export function zoomedBy(
  view: PhotoView,
  factor: number,
  focus: FramePoint,
  layout: PhotoLayout,
): PhotoView {
  const zoom = Math.min(MAX_ZOOM, Math.max(1, view.zoom * factor));
  const { width, height } = layout.frame;
  const growth = zoom / view.zoom - 1;
  const shift = { x: (width / 2 - focus.x) * growth, y: (height / 2 - focus.y) * growth };

  return movedBy({ centre: view.centre, zoom }, shift, layout);
}

export function canEnlarge({ zoom }: PhotoView): boolean {
  return zoom < MAX_ZOOM;
}

/** Enlarges the middle by one step. After the last step it shows the whole photo again. */
export function nextZoomStep(view: PhotoView): PhotoView {
  return canEnlarge(view)
    ? { ...view, zoom: Math.min(MAX_ZOOM, view.zoom * ZOOM_STEP) }
    : WHOLE_PHOTO;
}

function within(value: number, limit: number): number {
  return Math.min(limit, Math.max(-limit, value));
}
