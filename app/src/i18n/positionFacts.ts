import type { Position } from '@turmlog/contract';

import type { Format, Localizer } from './createLocalizer';
import { bearingDeg, distanceM } from '../rules/geo';
import type { Fix } from '../types/location';

/** Returns the accuracy and age of a GPS fix, such as "±5 m, 2 min ago". */
export function fixQuality({ accuracyM, at }: Fix, now: Date, { t, format }: Localizer): string {
  const accuracy =
    accuracyM === null ? t('position.accuracyUnknown') : `±${format.distance(accuracyM)}`;

  return `${accuracy}, ${format.age(at, now)}`;
}

/** Returns the distance and direction from one position to another, such as "460 m NE". */
export function distanceAndDirection(from: Position, to: Position, format: Format): string {
  return `${format.distance(distanceM(from, to))} ${format.direction(bearingDeg(from, to))}`;
}
