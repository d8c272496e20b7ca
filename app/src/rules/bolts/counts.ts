import { MAX_BOLT_COUNT, parseBoltNumbers, type BoltNumbersProblem } from './boltNumbers';
import type { BoltEntry } from '../../types/boltEntry';

export const COUNT_FIELDS = ['boltCount', 'checkedCount', 'movedBolts'] as const;
export type CountField = (typeof COUNT_FIELDS)[number];

type CountProblem =
  | BoltNumbersProblem
  | { kind: 'notACount'; min: number; max: number }
  | { kind: 'moreCheckedThanExist' | 'moreMovedThanChecked'; max: number };

interface Typed<Value> {
  /** The value is null if there is a problem, and for a count that is left empty. */
  value: Value | null;
  problem: CountProblem | null;
}

export type TypedCounts = { [Field in CountField]: Typed<BoltEntry[Field]> };

/** Each of the three fields is checked against those before it. */
export function parseCounts(texts: Record<CountField, string>): TypedCounts {
  const boltCount = parseCount(texts.boltCount, 1);
  const checkedCount = parseChecked(texts.checkedCount, boltCount.value);
  const movedBolts = parseMoved(texts.movedBolts, boltCount.value, checkedCount.value);

  return { boltCount, checkedCount, movedBolts };
}

export function hasCountProblem(counts: TypedCounts): boolean {
  return COUNT_FIELDS.some((field) => counts[field].problem !== null);
}

export function jointResult({
  checkedCount,
  movedBolts,
}: BoltEntry): 'moved' | 'tight' | 'unchecked' {
  if (movedBolts.length > 0) return 'moved';

  return checkedCount === null || checkedCount === 0 ? 'unchecked' : 'tight';
}

function parseCount(text: string, min: number): Typed<number> {
  const digits = text.trim();
  if (digits === '') return { value: null, problem: null };

  const value = Number(digits);

  return /^\d+$/.test(digits) && value >= min && value <= MAX_BOLT_COUNT
    ? { value, problem: null }
    : { value: null, problem: { kind: 'notACount', min, max: MAX_BOLT_COUNT } };
}

function parseChecked(text: string, boltCount: number | null): Typed<number> {
  const checked = parseCount(text, 0);

  return boltCount !== null && checked.value !== null && checked.value > boltCount
    ? { value: null, problem: { kind: 'moreCheckedThanExist', max: boltCount } }
    : checked;
}

function parseMoved(
  text: string,
  boltCount: number | null,
  checkedCount: number | null,
): Typed<number[]> {
  const moved = parseBoltNumbers(text, boltCount ?? MAX_BOLT_COUNT);

  return checkedCount !== null && moved.value !== null && moved.value.length > checkedCount
    ? { value: null, problem: { kind: 'moreMovedThanChecked', max: checkedCount } }
    : moved;
}
