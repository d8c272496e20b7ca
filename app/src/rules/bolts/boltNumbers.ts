export const MAX_BOLT_COUNT = 999;

export type BoltNumbersProblem =
  | { kind: 'unreadable' }
  | { kind: 'fallingRange'; first: number; last: number }
  | { kind: 'noSuchBolt'; bolt: number; max: number };

export type TypedBoltNumbers =
  { value: number[]; problem: null } | { value: null; problem: BoltNumbersProblem };

const RANGE_SIGN = /\s*(?:[-–—…]|\.{2,}|bis|to)\s*/gi;
const SEPARATOR = /[\s,;.+/]|und|and/i;
const NUMBER_OR_RANGE = /^(\d+)(?:-(\d+))?$/;
const MIN_RANGE_LENGTH = 3;

/** Reads a text such as "41, 42", "41 42" or "41-44" as rising numbers without repeats. */
export function parseBoltNumbers(text: string, max = MAX_BOLT_COUNT): TypedBoltNumbers {
  const bolts = new Set<number>();

  for (const item of text.replace(RANGE_SIGN, '-').split(SEPARATOR).filter(Boolean)) {
    const match = NUMBER_OR_RANGE.exec(item);
    if (!match) return refuse({ kind: 'unreadable' });

    const first = Number(match[1]);
    const last = Number(match[2] ?? first);
    const outside = [first, last].find((bolt) => bolt < 1 || bolt > max);
    if (outside !== undefined) return refuse({ kind: 'noSuchBolt', bolt: outside, max });
    // On a ring of bolts, "95-2" could mean either way round.
    if (first > last) return refuse({ kind: 'fallingRange', first, last });

    for (let bolt = first; bolt <= last; bolt += 1) bolts.add(bolt);
  }

  return { value: [...bolts].sort((a, b) => a - b), problem: null };
}

/** Writes rising numbers as a text such as "7, 41–44", which `parseBoltNumbers` reads again. */
export function formatBoltNumbers(bolts: number[]): string {
  const runs: number[][] = [];

  for (const bolt of bolts) {
    const run = runs.at(-1);
    if (run?.at(-1) === bolt - 1) run.push(bolt);
    else runs.push([bolt]);
  }

  return runs
    .map((run) => (run.length < MIN_RANGE_LENGTH ? run.join(', ') : [run[0], run.at(-1)].join('–')))
    .join(', ');
}

function refuse(problem: BoltNumbersProblem): TypedBoltNumbers {
  return { value: null, problem };
}
