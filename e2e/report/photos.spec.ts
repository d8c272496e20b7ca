import { expect } from '@playwright/test';

import { test } from './print';
import { MAX_CAPTION_LENGTH } from '../../app/src/rules/photos';
import { PAPER, PAPER_MARGINS } from '../../app/src/theme/paper';
import type { Photo } from '../../app/src/types/photo';
import { anOilLeak } from '../../app/tests/fixtures/reportFindings';

/** Returns photos whose captions have 200 characters of the widest letter and end in their number. */
function withLongCaptions(count: number): Partial<Photo>[] {
  return Array.from({ length: count }, (_, index) => ({
    caption: ` caption-${index + 1}.`.padStart(MAX_CAPTION_LENGTH, 'W'),
    lat: 53.91,
    lon: 9.12,
  }));
}

const IMAGES_BY_PAGE = { 0: [0], 1: [0, 1], 3: [0, 2, 1], 50: [0, ...Array<number>(25).fill(2)] };

for (const [count, expected] of Object.entries(IMAGES_BY_PAGE)) {
  test(`${count} photos go two to a page, with no empty page`, async ({ pagesOf }) => {
    const pages = await pagesOf({ photos: withLongCaptions(Number(count)) });

    expect(pages.map(({ images }) => images.length)).toEqual(expected);
  });
}

test('each photo has its number and caption on its own page', async ({ pagesOf }) => {
  const [, second, third] = await pagesOf({ photos: withLongCaptions(3) });

  expect(second?.text).toMatch(/Photo 1.*caption-1\..*Photo 2.*caption-2\./);
  expect(third?.text).toMatch(/Photo 3.*caption-3\./);
});

test('an upright and a wide photo keep their proportions', async ({ pagesOf }) => {
  const [, page] = await pagesOf({ photos: [{}, {}] });

  expect(page?.images.map(({ width, height }) => width / height)).toEqual([
    expect.closeTo(3 / 4, 1),
    expect.closeTo(4 / 3, 1),
  ]);
});

test('a photo lies whole within the margins', async ({ pagesOf }) => {
  const [, page] = await pagesOf({ photos: withLongCaptions(2) });

  const inside = page?.images.filter(
    ({ x, y, width, height }) =>
      x >= PAPER_MARGINS.left &&
      y >= PAPER_MARGINS.bottom &&
      x + width <= PAPER.width - PAPER_MARGINS.right &&
      y + height <= PAPER.height - PAPER_MARGINS.top,
  );
  expect(inside).toHaveLength(2);
});

test('a photo without a time says when it was added', async ({ pagesOf }) => {
  const [, page] = await pagesOf({ photos: [{ takenAt: null }] });

  expect(page?.text).toContain('Added Thu, 7 Jan 2027, 06:00');
});

test('a photo names its own findings by their numbers in the table', async ({ pagesOf }) => {
  const photoIds = ['photo-0'];
  const findings = [
    anOilLeak({}, { id: 'fixed', state: 'fixed', photoIds }),
    anOilLeak({}, { id: 'minor', photoIds }),
    anOilLeak({ severity: 'major' }),
  ];

  const pages = await pagesOf({ findings, photos: [{}] });

  expect(pages.at(-1)?.text).toContain('Photo 1 Finding 2 · Minor Finding 3 · Fixed Taken');
});
