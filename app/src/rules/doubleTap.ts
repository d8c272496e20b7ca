/**
 * A double tap's time and radius are generous, because a finger in a glove is slow and does not hit
 * one spot twice.
 */
export const DOUBLE_TAP_MILLIS = 500;
export const DOUBLE_TAP_RADIUS_PT = 40;

export interface Tap {
  x: number;
  y: number;
  atMillis: number;
  /** Only a target that is meant to be tapped many times in a row has this key. */
  repeatKey?: string;
}

/** Compares place and time, not targets, because the first tap may have put another target there. */
export function isDoubleTap(first: Tap, second: Tap): boolean {
  const isSoon = second.atMillis - first.atMillis < DOUBLE_TAP_MILLIS;
  const isNear = Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS_PT;
  const isIntended = first.repeatKey !== undefined && first.repeatKey === second.repeatKey;

  return isSoon && isNear && !isIntended;
}
