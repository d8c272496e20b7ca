import { findSuspectRow, parseChart, type ParsedChart } from './chart';
import { aWrench } from '../../../tests/fixtures/wrench';

/** Each row is written "pressure=torque". */
function read(...rows: string[]): ParsedChart {
  return parseChart(
    rows.map((row) => {
      const [pressure = '', torque = ''] = row.split('=');
      return { pressure, torque };
    }),
    'bar',
  );
}

test('rows are sorted, and empty ones are skipped', () => {
  expect(read('400=3 090', ' = ', '300=2.310,0').chart).toEqual(aWrench().chart);
});

test('one row is no chart', () => {
  expect(read('300=2310', '=').chart).toBeNull();
});

test.each([
  ['500=', { column: 'torque', problem: { kind: 'empty' } }],
  ['1.500=3870', { column: 'pressure', problem: { kind: 'ambiguous' } }],
  ['3870=500', { kind: 'tooHigh' }],
  ['500=8370', { kind: 'outOfLine' }],
  ['400=3870', { kind: 'repeated' }],
  ['500=3087', { kind: 'notRising' }],
  ['500=38700', { kind: 'outOfLine' }],
  ['200=153', { kind: 'outOfLine' }],
  ['200=15300', { kind: 'outOfLine' }],
])('only the row %s is marked, as %j', (row, problem) => {
  expect(read('300=2310', '400=3090', row)).toMatchObject({
    chart: null,
    problems: [null, null, problem],
  });
});

test.each([
  [[2700, 3610, 4490, 5400], undefined],
  [[2700, 3600, 4050, 5400], 4050],
  [[2070, 3600, 4500, 5400], 2070],
  [[2700, 3600, 4500, 5040], 5040],
])('among the torques %j the suspect one is %s', (torques, suspect) => {
  const chart = torques.map((torque, index) => ({ pressure: 300 + 100 * index, torque }));

  expect(findSuspectRow(chart)?.torque).toBe(suspect);
});
