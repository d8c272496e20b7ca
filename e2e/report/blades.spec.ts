import { expect } from '@playwright/test';

import { test } from './print';
import { anLmra } from '../../app/tests/fixtures/lmra';
import { aBladeCrack, aBladeInspection, anOilLeak } from '../../app/tests/fixtures/reportFindings';
import { aTurbine } from '../../app/tests/fixtures/turbine';
import type { PdfPage } from '../readPdf.ts';

function afterSignatures(pages: PdfPage[]): string {
  return pages
    .map(({ text }) => text)
    .join(' ')
    .replace(/.*For the customer/, '');
}

test('the blades stand between the signatures and the LMRA pages', async ({ pagesOf }) => {
  const findings = [
    aBladeCrack({ blade: null }),
    aBladeCrack({ blade: 'C' }),
    aBladeCrack({ blade: 'A' }),
  ];

  const text = afterSignatures(await pagesOf({ findings, lmras: [anLmra()] }));

  expect(text.match(/Blade ([ABC]|not stated)|LMRA 1/g)).toEqual([
    'Blade A',
    'Blade C',
    'Blade not stated',
    'LMRA 1',
  ]);
});

test('a blade’s table runs by radius, with the numbers of the first table', async ({ pagesOf }) => {
  const findings = [null, 50, 9].map((radiusM) => aBladeCrack({ radiusM, category: 4 }));

  const text = afterSignatures(await pagesOf({ findings: [anOilLeak(), ...findings] }));

  expect(text.match(/\d (\d+ m|–)(?= Trailing edge Crack 4 New Minor)/g)).toEqual([
    '4 9 m',
    '3 50 m',
    '2 –',
  ]);
});

test('the scale ends at the radius of the rotor', async ({ pagesOf }) => {
  const text = afterSignatures(await pagesOf({ findings: [aBladeCrack()] }));

  expect(text).toContain('0 m 10 m 20 m 30 m 40 m 50 m 57.85 m');
});

test('a drawing has the numbers of 30 findings on one page', async ({ pagesOf }) => {
  const pages = await pagesOf({ findings: aBladeInspection() });

  const [pins] = pages.flatMap(({ text }) => /Root.*Schematic outline/.exec(text) ?? []);
  expect(new Set(pins?.match(/\d+/g)).size).toBe(30);
});

test('a radius beyond the rotor is pointed out', async ({ pagesOf }) => {
  const text = afterSignatures(
    await pagesOf({ findings: [aBladeCrack(), aBladeCrack({ radiusM: 85 })] }),
  );

  expect(text).toContain('drawn past the tip: No. 2.');
});

test('a finding without a radius is named under the drawing', async ({ pagesOf }) => {
  const text = afterSignatures(
    await pagesOf({ findings: [aBladeCrack(), aBladeCrack({ radiusM: null })] }),
  );

  expect(text).toContain('Without a radius, and so not drawn: No. 2.');
});

test('a blade without any radius has a table and no drawing', async ({ pagesOf }) => {
  const text = afterSignatures(await pagesOf({ findings: [aBladeCrack({ radiusM: null })] }));

  expect(text).toContain('Trailing edge Crack');
  expect(text).not.toContain('Root');
});

test('a pin without a side says so', async ({ pagesOf }) => {
  const text = afterSignatures(await pagesOf({ findings: [aBladeCrack({ side: null })] }));

  expect(text).toMatch(/1 \?.*\?: side not stated/);
});

test('a blade of unknown length is drawn, and said not to be to scale', async ({ pagesOf }) => {
  const job = { turbine: aTurbine({ rotorDiameterM: null }) };

  const text = afterSignatures(await pagesOf({ job, findings: [aBladeCrack()] }));

  expect(text).toMatch(/20 m 25 m Leading edge.*The rotor’s size is not known/);
});

test('blade fields that are left on another component are not printed', async ({ pagesOf }) => {
  const pages = await pagesOf({
    findings: [aBladeCrack({ component: 'tower', description: 'Rust' })],
  });

  expect(pages[0]?.text).toContain('1 Tower Rust New');
  expect(afterSignatures(pages)).not.toContain('Blade');
});
