import { parseNumber, type TypedNumber } from '../typedNumber';

export const DEFAULT_LIMIT_MS = 12;
export const MIN_LIMIT_MS = 1;
export const MAX_LIMIT_MS = 30;

export function parseLimit(text: string): TypedNumber {
  const typed = parseNumber(text, { min: MIN_LIMIT_MS, max: MAX_LIMIT_MS });

  // Winds are shown in tenths, so a finer limit could not be told from its neighbour.
  if (typed.value !== null && Number(typed.value.toFixed(1)) !== typed.value) {
    return { value: null, problem: { kind: 'tooManyDecimals' } };
  }
  return typed;
}

/** Returns the next whole limit up or down, or null at the end of the range. */
export function steppedLimit(limitMs: number, step: 1 | -1): number | null {
  const next = step === 1 ? Math.floor(limitMs) + 1 : Math.ceil(limitMs) - 1;

  return next >= MIN_LIMIT_MS && next <= MAX_LIMIT_MS ? next : null;
}
