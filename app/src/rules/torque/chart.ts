import type { ChartRow, PressureUnit, TypedChartRow } from '../../types/torque';
import { parseNumber, type NumberProblem } from '../typedNumber';

export const MAX_CHART_ROWS = 100;

/** Wrench pumps reach 700 to 800 bar. Far more means the wrong unit, or swapped columns. */
const MAX_PRESSURE: Record<PressureUnit, number> = { bar: 1000, psi: 15_000 };

/** Torque is nearly proportional to pressure. A row that is off by this factor has a digit wrong. */
const OUTLIER_FACTOR = 2;
/** A chart is calibrated to about 3%. A row that is further than this off its neighbours' line is questioned. */
const MAX_DEVIATION = 0.05;

export type RowProblem =
  | { kind: 'number'; column: keyof ChartRow; problem: NumberProblem }
  | { kind: 'tooHigh' | 'repeated' | 'notRising' | 'outOfLine'; column: keyof ChartRow };

export interface ParsedChart {
  /** The chart is null while a row has a problem or fewer than two rows are filled in. */
  chart: ChartRow[] | null;
  /** The list has one entry for each typed row. */
  problems: (RowProblem | null)[];
}

/** Rows may be typed in any order, and empty ones are skipped. */
export function parseChart(typedRows: TypedChartRow[], unit: PressureUnit): ParsedChart {
  const parsedRows = typedRows.map((typed) => parseRow(typed, unit));
  const rows = parsedRows.flatMap(({ row }) => row ?? []).sort((a, b) => a.pressure - b.pressure);
  const problems = parsedRows.map(({ row, problem }) => (row ? problemAmong(rows, row) : problem));

  const isValid = rows.length >= 2 && problems.every((problem) => problem === null);
  return { chart: isValid ? rows : null, problems };
}

function parseRow(
  typed: TypedChartRow,
  unit: PressureUnit,
): { row: ChartRow | null; problem: RowProblem | null } {
  if ((typed.pressure + typed.torque).trim() === '') return { row: null, problem: null };

  const pressure = parseNumber(typed.pressure);
  if (pressure.problem) {
    return {
      row: null,
      problem: { kind: 'number', column: 'pressure', problem: pressure.problem },
    };
  }

  if (pressure.value > MAX_PRESSURE[unit]) {
    return { row: null, problem: { kind: 'tooHigh', column: 'pressure' } };
  }

  const torque = parseNumber(typed.torque);
  if (torque.problem) {
    return { row: null, problem: { kind: 'number', column: 'torque', problem: torque.problem } };
  }

  return { row: { pressure: pressure.value, torque: torque.value }, problem: null };
}

function problemAmong(rows: ChartRow[], row: ChartRow): RowProblem | null {
  if (isOutlier(rows, row)) return { kind: 'outOfLine', column: 'torque' };

  const below = rows[rows.indexOf(row) - 1];
  if (!below || isOutlier(rows, below)) return null;
  if (row.pressure === below.pressure) return { kind: 'repeated', column: 'pressure' };

  return row.torque > below.torque ? null : { kind: 'notRising', column: 'torque' };
}

/** A row is an outlier unless most rows have a similar ratio of torque to pressure. */
function isOutlier(rows: ChartRow[], row: ChartRow): boolean {
  const similar = rows.filter((other) => {
    const factor = row.torque / row.pressure / (other.torque / other.pressure);

    return Math.max(factor, 1 / factor) < OUTLIER_FACTOR;
  });
  return similar.length <= rows.length / 2;
}

/** Returns the row that most likely has a wrong digit, if any lies far off its neighbours' line. */
export function findSuspectRow(chart: ChartRow[]): ChartRow | undefined {
  const ratioOf = ({ torque, pressure }: ChartRow) => torque / pressure;
  const distanceToOthers = (row: ChartRow) =>
    chart.reduce((sum, other) => sum + Math.abs(ratioOf(row) - ratioOf(other)), 0);

  // A wrong row bends the lines of its neighbours too, so the one that is least like the rest is named.
  return chart
    .filter((row, index) => isOffNeighboursLine(row, index, chart))
    .sort((a, b) => distanceToOthers(b) - distanceToOthers(a))[0];
}

/**
 * Zero pressure gives zero torque, so the origin serves as the first row's lower neighbour. The
 * last row is compared with the two before it.
 */
function isOffNeighboursLine(row: ChartRow, index: number, chart: ChartRow[]): boolean {
  const origin = { pressure: 0, torque: 0 };
  const from = chart[index - 1] ?? origin;
  const to = chart[index + 1] ?? chart[index - 2] ?? origin;

  const slope = (to.torque - from.torque) / (to.pressure - from.pressure);
  const expected = from.torque + slope * (row.pressure - from.pressure);
  return Math.abs(row.torque - expected) > expected * MAX_DEVIATION;
}
