import type { Box } from '../../rules/map/mercator';

export const IS_IN_BOX = 'x BETWEEN $minX AND $maxX AND y BETWEEN $minY AND $maxY';

export function boxParams({ minX, minY, maxX, maxY }: Box): Record<string, number> {
  return { $minX: minX, $minY: minY, $maxX: maxX, $maxY: maxY };
}
