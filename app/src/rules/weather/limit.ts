import { parseNumber, type TypedNumber } from '../typedNumber';

export const DEFAULT_LIMIT_M_PER_S = 12;
export const LOWEST_LIMIT_M_PER_S = 1;
export const HIGHEST_LIMIT_M_PER_S = 30;

export function parseLimit(text: string): TypedNumber {
  const typed = parseNumber(text, { min: LOWEST_LIMIT_M_PER_S, max: HIGHEST_LIMIT_M_PER_S });

  // Winds are shown in tenths, so a finer limit could not be told from its neighbour.
  if (typed.value !== null && Number(typed.value.toFixed(1)) !== typed.value) {
    return { value: null, problem: { kind: 'tooFine' } };
  }
  return typed;
}

/** Returns the next whole limit up or down, or null at the end of the range. */
export function steppedLimit(limitMs: number, step: 1 | -1): number | null {
  const next = step === 1 ? Math.floor(limitMs) + 1 : Math.ceil(limitMs) - 1;

  return next >= LOWEST_LIMIT_M_PER_S && next <= HIGHEST_LIMIT_M_PER_S ? next : null;
}
