import { expect } from '@playwright/test';

import { test, type Sample } from './print';
import { aBoltEntry } from '../../app/tests/fixtures/boltEntry';
import { anLmra } from '../../app/tests/fixtures/lmra';
import { aPart } from '../../app/tests/fixtures/part';
import { aTimeEntry } from '../../app/tests/fixtures/timeEntry';

test('a signature is drawn, with its name and time', async ({ pagesOf }) => {
  const signature = {
    role: 'customer',
    name: 'Ida Kern',
    signedAt: '2027-01-07T14:34:00.000Z',
  } as const;

  const [unsigned] = await pagesOf({});
  const [signed] = await pagesOf({ signatures: [signature] });

  expect(signed?.text).toMatch(/For the customer Ida Kern · Thu, 7 Jan 2027.{1,4}15:34/);
  expect(signed?.strokes.slice(unsigned?.strokes.length)).toHaveLength(1);
});

test('a job that changed after signing is printed like an unsigned one', async ({ pagesOf }) => {
  const changed = await pagesOf({ signatures: [{ signedContent: 'The job as it was before' }] });

  expect(changed).toEqual(await pagesOf({}));
});

test('an absent customer is stated beside the line for the technician', async ({ textOf }) => {
  const text = await textOf({ signatures: [{ role: 'customer', isAbsent: true }] });

  expect(text).toContain(
    'For the contractor Name, date, signature Customer not on site For the customer Not signed',
  );
});

test('a small service fits on one page with both signatures, and its LMRA on a second', async ({
  pagesOf,
}) => {
  const pages = await pagesOf({
    language: 'de',
    hasLogo: true,
    sender: { technician: 'Jana Brandt' },
    job: { customer: 'Nordwind', orderNumber: 'A-1', activity: 'tower', notes: 'Eins\nZwei\nDrei' },
    lmras: [anLmra()],
    sheet: { times: [aTimeEntry(), aTimeEntry()], parts: [aPart()], bolts: [aBoltEntry()] },
    signatures: [{ role: 'technician' }, { role: 'customer', name: 'Ida Kern' }],
  });

  expect(pages).toHaveLength(2);
  expect(pages[0]?.text).toContain('Für den Kunden Ida Kern');
});

test('the first LMRA fills the page to which the signatures have moved', async ({ pagesOf }) => {
  const [, secondPage] = await pagesOf({ job: { notes: 'Line\n'.repeat(28) }, lmras: [anLmra()] });

  expect(secondPage?.text).toMatch(/For the customer.*LMRA 1 of 1.*does not replace/);
});

const MARKED_LMRA = { ...anLmra(), crew: ['Marker'], answers: [] };

const copies = <Item>(count: number, item: Item) => Array.from({ length: count }, () => item);

/**
 * Each sweep lengthens one section across the end of the first page, and two also across the second's.
 * A step adds less than the signatures' height, so no sweep can jump over the page's end.
 */
const SWEEPS: Record<
  string,
  { counts: number[]; lastPage: number; sample: (count: number) => Sample }
> = {
  notes: {
    counts: [18, 26, 34, 42, 86, 94, 102],
    lastPage: 3,
    sample: (count) => ({ job: { notes: 'Marker\n'.repeat(count) } }),
  },
  times: {
    counts: [15, 21, 27, 59, 65],
    lastPage: 3,
    sample: (count) => ({ sheet: { times: copies(count, aTimeEntry({ people: ['Marker'] })) } }),
  },
  'LMRA that follows the parts': {
    counts: [9, 15, 21, 27],
    lastPage: 2,
    sample: (count) => ({
      sheet: { parts: copies(count, aPart()) },
      lmras: [MARKED_LMRA],
    }),
  },
  LMRAs: {
    counts: [5, 8, 11, 14],
    lastPage: 2,
    sample: (count) => ({ lmras: copies(count, MARKED_LMRA) }),
  },
};

for (const [name, { counts, lastPage, sample }] of Object.entries(SWEEPS)) {
  test(`the signatures share a page with the end of the ${name}, at any length`, async ({
    pagesOf,
  }) => {
    const signedPages = new Set<number>();

    for (const count of counts) {
      const pages = await pagesOf(sample(count));
      const index = pages.findIndex(({ text }) => text.includes('For the customer'));
      signedPages.add(index + 1);

      expect(pages[index]?.text, `with ${count}`).toMatch(
        /Marker.*For the customer.*Created with Turmlog/,
      );
    }

    expect(signedPages.size).toBe(lastPage);
  });
}
