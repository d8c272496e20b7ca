import { expect } from '@playwright/test';

import { test } from './print';
import { anLmra, aReading } from '../../app/tests/fixtures/lmra';
import { anOilLeak } from '../../app/tests/fixtures/reportFindings';
import { aWeather, GALE_WARNING, warningsWith } from '../../app/tests/fixtures/weather';

const STOP = anLmra({ answers: { wind: 'no' }, notes: { wind: 'Rising fast' } });

test('every page is A4', async ({ pagesOf }) => {
  const pages = await pagesOf({ lmras: [anLmra()], photos: [{}] });

  const inMillimetres = (points: number) => Math.round((points / 72) * 25.4);
  expect(pages.map(({ width, height }) => [width, height].map(inMillimetres))).toEqual(
    Array(3).fill([210, 297]),
  );
});

test('the first page runs from the company to the signature lines', async ({ pagesOf }) => {
  const [first] = await pagesOf({
    sender: { company: 'Muster Windservice GmbH' },
    job: {
      customer: 'Beispiel Energie',
      orderNumber: 'A-142',
      stateLeft: 'limited',
      notes: 'Flange 3 is left.',
    },
    findings: [anOilLeak({ description: 'Rust on bolt 41' })],
  });

  expect(first?.text).toMatch(
    /Muster Windservice GmbH.*Flange bolt check.*Limited.*Beispiel Energie.*A-142.*Enercon E-115.*Rust on bolt 41.*Flange 3 is left.*For the customer/,
  );
});

test('the first page has the facts of the turbine', async ({ pagesOf }) => {
  const [first] = await pagesOf({});

  expect(first?.text).toMatch(
    /3 MW.*149 m · 115.7 m.*1 Jun 2017.*SEE900000000007.*25524 Itzehoe.*53.91000° N/,
  );
});

test('the logo is on the first page', async ({ pagesOf }) => {
  const [first] = await pagesOf({ hasLogo: true });

  expect(first?.images).toHaveLength(1);
});

test('the register and the weather are credited', async ({ pagesOf }) => {
  const [first] = await pagesOf({ lmras: [anLmra()] });

  expect(first?.text).toMatch(/Marktstammdatenregister.*dl-de\/by-2-0.*Test weather/);
});

test('a job without an LMRA says so', async ({ pagesOf }) => {
  const [first] = await pagesOf({});

  expect(first?.text).toContain('No LMRA was submitted for this job.');
});

test('an LMRA has a page with its result, its wind and all its questions', async ({ pagesOf }) => {
  const [, lmra] = await pagesOf({ lmras: [anLmra()] });

  expect(lmra?.text).toMatch(
    /No reason to stop found.*12 m\/s.*9.4 m\/s · At hub, 149 m.*right turbine.*emergency call/,
  );
});

test('a stop is printed although a go came after it', async ({ pagesOf }) => {
  const [, stop] = await pagesOf({ lmras: [STOP, anLmra()] });

  expect(stop?.text).toMatch(/Do not start work.*Question 5 was answered No.*Rising fast/);
});

test('a reading that overruled the forecast is printed with it, and with its note', async ({
  pagesOf,
}) => {
  const lmra = anLmra(
    { reading: aReading('8', 'turbine', 'Front is late') },
    { weather: aWeather({ always: { gustHubMs: 15 } }) },
  );

  const [, page] = await pagesOf({ lmras: [lmra] });

  expect(page?.text).toMatch(/8.0 m\/s · Turbine.*Front is late.*15.0 m\/s/);
});

test('the first page names a warning that a reading overruled', async ({ pagesOf }) => {
  const lmra = anLmra(
    { reading: aReading('8', 'turbine', 'Only for summits') },
    { weather: aWeather({ warnings: warningsWith(GALE_WARNING) }) },
  );

  const [first] = await pagesOf({ lmras: [lmra] });

  expect(first?.text).toMatch(/No reason to stop.*Warning of gales/);
});

test('the first page says when a reading did not count', async ({ pagesOf }) => {
  const [first] = await pagesOf({ lmras: [anLmra({ reading: aReading('2', 'handHeld') })] });

  expect(first?.text).toMatch(/2.0 m\/s measured · Hand-held This reading did not count/);
});

test('signatures on a later page name their job', async ({ pagesOf }) => {
  const pages = await pagesOf({ job: { notes: 'Tight.\n'.repeat(60) } });

  expect(pages.at(-1)?.text).toMatch(/Job: Flange bolt check · WEA 07.*For the customer/);
});

test('a German report has German words and numbers', async ({ pagesOf }) => {
  const [, lmra] = await pagesOf({ language: 'de', lmras: [STOP] });

  expect(lmra?.text).toMatch(/Arbeit nicht beginnen.*9,4 m\/s.*richtigen Anlage/);
});

test('long notes run on over the next pages', async ({ pagesOf }) => {
  const lines = Array.from({ length: 150 }, (_, index) => `Bolt ${index + 1} is tight.`);

  const pages = await pagesOf({ job: { notes: lines.join('\n') } });

  expect(pages.flatMap(({ text }) => text.match(/Bolt \d+ is tight\./g) ?? [])).toEqual(lines);
});

test('a caption that looks like markup is printed as typed', async ({ pagesOf }) => {
  const [, photos] = await pagesOf({ photos: [{ caption: 'Spalt <b & >0,2 mm' }] });

  expect(photos?.text).toContain('Spalt <b & >0,2 mm');
});

test('a note that looks like a placeholder is printed as typed', async ({ pagesOf }) => {
  const note = '{{note}} $t(lmra.title) $& ${x}';

  const [, lmra] = await pagesOf({ lmras: [anLmra({ notes: { wind: note } })] });

  expect(lmra?.text).toContain(note);
});

test('the foot of a later page names the job as typed', async ({ pagesOf }) => {
  const orderNumber = '1/2" \\a </style>';

  const [, photos] = await pagesOf({ job: { orderNumber }, photos: [{}] });

  expect(photos?.text).toContain(`7 Jan 2027 · ${orderNumber}`);
});
