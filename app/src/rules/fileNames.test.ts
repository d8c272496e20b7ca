import { createReportNamer, reportZipName } from './fileNames';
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

test.each([
  [['Küstenwind AG', 'Küstenwind AG'], 'Turmlog_2027-01-08_Kuestenwind-AG.zip'],
  [['Küstenwind AG', 'Stadtwerke'], 'Turmlog_2027-01-08.zip'],
  [['Küstenwind AG', ''], 'Turmlog_2027-01-08.zip'],
  [['', ''], 'Turmlog_2027-01-08.zip'],
])('the zip for the customers %j is named %s', (customers, name) => {
  const jobs = customers.map((customer) => aJob({ customer }));

  expect(reportZipName('2027-01-08', jobs, 1)).toBe(name);
});

test('a later zip of an export has its number', () => {
  expect(reportZipName('2027-01-08', [aJob({ customer: '' })], 2)).toBe('Turmlog_2027-01-08_2.zip');
});
