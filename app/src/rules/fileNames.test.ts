import { createReportNamer } from './fileNames';
import { aJob } from '../../tests/fixtures/job';

const STEM = '2027-01-07_Windpark-Nordfeld_WEA-07';

test.each([
  ['Flange bolt check', '_Flange-bolt-check'],
  ['Öl prüfen, groß', '_Oel-pruefen-gross'],
  ['../../Flansch 1/2', '_Flansch-1-2'],
  ['a\\b:c*d?"<e>|%20#', '_a-b-c-d-e-20'],
  ['🔧', ''],
])('the title %j gives a readable and safe file name', (title, part) => {
  expect(createReportNamer()(aJob({ title }))).toBe(`${STEM}${part}.pdf`);
});

test('a name that is taken, in whichever case, gets a number', () => {
  const taken = [`${STEM}_OIL.pdf`, `${STEM}_Oil_2.pdf`];

  expect(createReportNamer(taken)(aJob({ title: 'Oil' }))).toBe(`${STEM}_Oil_3.pdf`);
});
