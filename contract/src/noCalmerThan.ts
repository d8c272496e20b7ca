import type { Conditions, Icing } from './weather.ts';

const WORST_ICING_FIRST: Icing[] = ['likely', 'possible', 'unknown'];

/** Raises wind, thunder and icing to those of the floor, wherever the floor is rougher. */
export function noCalmerThan<Raised extends Conditions>(
  floor: Conditions,
  conditions: Raised,
): Raised {
  return {
    ...conditions,
    windMs: higher(conditions.windMs, floor.windMs),
    gustMs: higher(conditions.gustMs, floor.gustMs),
    windHubMs: higher(conditions.windHubMs, floor.windHubMs),
    gustHubMs: higher(conditions.gustHubMs, floor.gustHubMs),
    thunder: worseThunder(conditions.thunder, floor.thunder),
    icing: worstIcing([conditions, floor]),
  };
}

export function worstIcing(all: Conditions[]): Icing {
  return WORST_ICING_FIRST.find((worst) => all.some(({ icing }) => icing === worst)) ?? 'unlikely';
}

function worseThunder(first: boolean | null, second: boolean | null): boolean | null {
  if (first || second) return true;

  return first === null || second === null ? null : false;
}

function higher(first: number | null, second: number | null): number | null {
  if (first === null || second === null) return first ?? second;

  return Math.max(first, second);
}
