import { expect } from '@playwright/test';

import { test } from './print';
import { aBladeCrack, anOilLeak } from '../../app/tests/fixtures/reportFindings';

const ONE_OF_EACH_STATE = [
  anOilLeak({ description: 'Cracked seal' }, { state: 'notChecked' }),
  anOilLeak({ description: 'Burnt slip ring', severity: 'major' }, { state: 'fixed' }),
  anOilLeak({ description: 'Rust' }, { state: 'stillThere' }),
  anOilLeak(),
  anOilLeak({ description: 'Bearing noise', severity: 'major' }),
];

test('the summary counts all findings but the fixed ones as open', async ({ pagesOf }) => {
  const [first] = await pagesOf({ findings: ONE_OF_EACH_STATE });

  expect(first?.text).toContain('Open findings 4, of which 1 major 2 new · 2 found earlier');
});

test('the summary says when no finding is left open', async ({ pagesOf }) => {
  const [first] = await pagesOf({ findings: [anOilLeak({}, { state: 'fixed' })] });

  expect(first?.text).toContain('Open findings None Fixed in this job 1 finding');
});

test('a job without findings has no table of them and no blade', async ({ pagesOf }) => {
  const [first] = await pagesOf({});

  expect(first?.text).toContain('Open findings None recorded');
  expect(first?.text).not.toMatch(/Findings|Blade/);
});

test('findings are numbered by state, major first', async ({ pagesOf }) => {
  const [first] = await pagesOf({ findings: ONE_OF_EACH_STATE });

  expect(first?.text.match(/\d Gearbox .*? (Minor|Major)/g)).toEqual([
    '1 Gearbox Bearing noise New Major',
    '2 Gearbox Oil leak New Minor',
    '3 Gearbox Rust Still there since 14 Oct 2026 Minor',
    '4 Gearbox Burnt slip ring Fixed found 14 Oct 2026 Major',
    '5 Gearbox Cracked seal Not checked found 14 Oct 2026 Minor',
  ]);
});

test('a row has the action, the due date and the numbers of the photos', async ({ pagesOf }) => {
  const finding = anOilLeak(
    { action: 'Replace the seal', dueDate: '2027-03-31' },
    { photoIds: ['photo-2', 'photo-0'] },
  );

  const [first] = await pagesOf({ findings: [finding], photos: [{}, {}, {}] });

  expect(first?.text).toContain('Oil leak Replace the seal New Minor 31 Mar 2027 1, 3');
});

test('a finding that was due before the day of the job is overdue', async ({ pagesOf }) => {
  const [first] = await pagesOf({
    job: { date: '2026-11-02' },
    findings: [anOilLeak({ dueDate: '2026-11-01' }, { state: 'notChecked' })],
  });

  expect(first?.text).toContain('1 Nov 2026 Overdue');
});

test('a finding does not become overdue by being printed months later', async ({ pagesOf }) => {
  const [first] = await pagesOf({
    job: { date: '2026-11-02' },
    findings: [anOilLeak({ dueDate: '2026-11-02' })],
  });

  expect(first?.text).toContain('Created Thu, 7 Jan 2027');
  expect(first?.text).not.toContain('Overdue');
});

test('a fixed finding is not overdue', async ({ pagesOf }) => {
  const [first] = await pagesOf({
    findings: [anOilLeak({ dueDate: '2026-11-01' }, { state: 'fixed' })],
  });

  expect(first?.text).toMatch(/1 Nov 2026(?! Overdue)/);
});

test('a long table runs on under its headings, with every row whole', async ({ pagesOf }) => {
  const finding = anOilLeak({ description: `Start${'\nmore'.repeat(4)}`, action: 'End' });

  const pages = await pagesOf({ findings: Array.from({ length: 30 }, () => finding) });

  const texts = pages.map(({ text }) => text).filter((text) => text.includes('Start'));
  expect(texts.length).toBeGreaterThan(2);
  expect(texts.filter((text) => !text.includes('Finding and action'))).toEqual([]);
  expect(texts.flatMap((text) => text.match(/Start( more){4} End/g) ?? [])).toHaveLength(30);
});

test('a finding that looks like markup is printed as typed', async ({ pagesOf }) => {
  const description = 'Spalt <b & >0,2 mm</table>';
  const action = '<!-- {{date}} $t(lmra.title)';

  const [first] = await pagesOf({ findings: [aBladeCrack({ description, action })] });

  expect(first?.text).toContain(`${description} ${action}`);
});

test('a German finding has German words and numbers', async ({ pagesOf }) => {
  const [first] = await pagesOf({
    language: 'de',
    findings: [aBladeCrack({}, { state: 'stillThere' })],
  });

  expect(first?.text).toContain(
    'Blatt B Riss · Hinterkante · 21,5 m Besteht weiter seit 14.10.2026 Gering',
  );
});
