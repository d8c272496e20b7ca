import { expect } from '@playwright/test';

import { test } from './print';
import { aBoltEntry } from '../../app/tests/fixtures/boltEntry';
import { anLmra } from '../../app/tests/fixtures/lmra';
import { aPart } from '../../app/tests/fixtures/part';
import { anOilLeak } from '../../app/tests/fixtures/reportFindings';
import { aTimeEntry } from '../../app/tests/fixtures/timeEntry';

test('the report runs from the findings over the sheet and the LMRAs to the signatures', async ({
  textOf,
}) => {
  const text = await textOf({
    job: { notes: 'All tight.' },
    findings: [anOilLeak()],
    sheet: { times: [aTimeEntry()], parts: [aPart()], bolts: [aBoltEntry()] },
    lmras: [{ ...anLmra(), crew: ['Ole Voss', 'Ida Kern'] }],
  });

  expect(text).toMatch(
    /Findings No\..*Notes.*Times Day.*Parts.*Bolt record.*No reason to stop.*Ole Voss · Ida Kern.*For the customer.*LMRA 1 of 1/,
  );
});

test('a job with only an LMRA and three photos prints no empty section', async ({ textOf }) => {
  const text = await textOf({ lmras: [anLmra()], photos: [{}, {}, {}] });

  expect(text).toContain('Photo 3');
  expect(text).not.toMatch(/Findings|Notes|Times|Parts|Bolt record|Blade/);
});

test('times are printed by their start, with sums that the office can check', async ({
  textOf,
}) => {
  const day = '2027-03-27';
  const people = ['Ole', 'Ida'];
  const times = [
    aTimeEntry({ day: '2027-03-28', people, from: '14:00', to: null }),
    aTimeEntry({ day, people, from: '22:00', to: '06:00', breakMinutes: 30 }),
    aTimeEntry({ day, people, kind: 'travel', from: '21:00', to: '22:00', distanceKm: 62.5 }),
  ];

  const text = await textOf({ language: 'de', sheet: { times } });

  expect(text).toContain('Zeiten 15:00 Std. 2 Personen · 62,5 km · 1 ohne Ende');
  expect(text).toContain(
    [
      '27.03.2027 Fahrt Ole · Ida 21:00–22:00 – 62,5 1:00 2:00',
      '27.03.2027 Arbeit Ole · Ida 22:00–06:00 (Folgetag) Zeitumstellung 0:30 – 6:30 13:00',
      '28.03.2027 Arbeit Ole · Ida Seit 14:00 nicht in der Summe – – – –',
      'Arbeit 13:00 · Fahrt 2:00 Summe 15:00 Std.',
    ].join(' '),
  );
});

test('a joint says which bolts moved, and "None" only after a check', async ({ textOf }) => {
  const bolts = [
    aBoltEntry({ joint: 'Hub', boltCount: 96, checkedCount: 96, movedBolts: [7, 41] }),
    aBoltEntry({ joint: 'Yaw', boltCount: 96, checkedCount: 12, movedBolts: [] }),
    aBoltEntry({ joint: 'Base', boltCount: 96, checkedCount: null, movedBolts: [] }),
  ];

  expect(await textOf({ sheet: { bolts } })).toMatch(
    /96 of 96 2800 Nm.*363 bar No\. 7, 41 Yaw.*12 of 96.* None Base.*– of 96.* Not checked/,
  );
});

test('a calibration is judged on the day of the job, not of the print', async ({ textOf }) => {
  const bolts = ['2026-11-01', '2026-11-02'].map((calibratedUntil) =>
    aBoltEntry({ calibratedUntil }),
  );

  expect(await textOf({ job: { date: '2026-11-02' }, sheet: { bolts } })).toMatch(
    /Calibration expired on 1 Nov 2026.*Calibrated until 2 Nov 2026/,
  );
});

test('a long list of parts runs on under its title, with every row whole', async ({ pagesOf }) => {
  const part = aPart({ name: `Start${' more'.repeat(14)} End` });

  const pages = await pagesOf({ sheet: { parts: Array.from({ length: 40 }, () => part) } });

  const texts = pages.map(({ text }) => text).filter((text) => text.includes('Start'));
  expect(texts.length).toBeGreaterThan(2);
  expect(texts.filter((text) => !text.includes('Parts Quantity Name'))).toEqual([]);
  expect(texts.flatMap((text) => text.match(/Start( more){14} End/g) ?? [])).toHaveLength(40);
});

test('entries and names that look like markup are printed as typed', async ({ textOf }) => {
  const typed = '<!--&lt;';
  const part = {
    name: typed,
    articleNumber: typed,
    oldSerialNumber: typed,
    newSerialNumber: typed,
  };

  const text = await textOf({
    sheet: {
      times: [aTimeEntry({ people: [typed] })],
      parts: [aPart(part)],
      bolts: [aBoltEntry({ joint: typed, size: typed, tool: typed })],
    },
    signatures: [{ name: typed }],
  });

  expect(text.match(/<!--&lt;/g)).toHaveLength(9);
});
