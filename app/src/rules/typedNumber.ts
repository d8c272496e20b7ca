export type NumberProblem =
  | { kind: 'empty' | 'notANumber' | 'notPositive' | 'tooManyDecimals' }
  | { kind: 'ambiguous'; asDecimal: number; asThousands: number }
  | { kind: 'outOfRange'; min: number; max: number };

export type TypedNumber =
  { value: number; problem: null } | { value: null; problem: NumberProblem };

interface Range {
  /** Without a minimum, the number must be greater than 0. */
  min?: number;
  max?: number;
}

const DEFAULT_MAX = 10_000_000;

/** `NOTATIONS` lists the accepted ways to write a number. Each captures the whole part and the decimals. */
const NOTATIONS = [
  /^(?=.*\d)(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/,
];

/** Parses the text of any number field. It ignores the language, since some keypads have no comma. */
export function parseNumber(text: string, { min, max = DEFAULT_MAX }: Range = {}): TypedNumber {
  const trimmed = text.trim();
  if (trimmed === '') return refuse({ kind: 'empty' });

  const isNegative = trimmed.startsWith('-');
  const [parsed, alternative] = possibleValues(isNegative ? trimmed.slice(1) : trimmed);
  if (parsed === undefined) return refuse({ kind: 'notANumber' });
  if (alternative !== undefined && !isNegative) {
    return refuse({ kind: 'ambiguous', asDecimal: parsed, asThousands: alternative });
  }

  const value = isNegative ? -parsed : parsed;
  if (min === undefined && value <= 0) return refuse({ kind: 'notPositive' });
  if (value < (min ?? 0) || value > max) return refuse({ kind: 'outOfRange', min: min ?? 0, max });

  return { value, problem: null };
}

function possibleValues(text: string): number[] {
  return NOTATIONS.flatMap((notation) => {
    const [, whole, decimals = ''] = notation.exec(text) ?? [];

    return whole === undefined ? [] : Number(`0${whole.replace(/\D/g, '')}.${decimals}`);
  });
}

function refuse(problem: NumberProblem): TypedNumber {
  return { value: null, problem };
}
