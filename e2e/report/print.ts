import { test as base, type Page } from '@playwright/test';
import sharp from 'sharp';

import { printReport } from '../../app/src/report/printReport';
import { PHOTO_SIZE } from '../../app/src/rules/photos';
import { emptySheet } from '../../app/src/rules/serviceSheet';
import { readSettings } from '../../app/src/rules/settings';
import { copyToSign } from '../../app/src/rules/signatures';
import type { JobFinding } from '../../app/src/types/finding';
import type { Job, JobWithRecords } from '../../app/src/types/job';
import type { Language } from '../../app/src/types/language';
import type { Lmra } from '../../app/src/types/lmra';
import type { Photo } from '../../app/src/types/photo';
import type { Sender } from '../../app/src/types/report';
import type { SheetLists } from '../../app/src/types/serviceSheet';
import type { Signature } from '../../app/src/types/signature';
import { aJob, aPhoto } from '../../app/tests/fixtures/job';
import { aReportContext } from '../../app/tests/fixtures/reportContext';
import { openPrintPage, printIn } from '../../dev/chromium.ts';
import { drawnPhoto } from '../../dev/stand-ins/drawnPhotos';
import { MemoryFiles } from '../../dev/stand-ins/MemoryFiles';
import { nodePrintTools } from '../../dev/stand-ins/nodePrintTools';
import { readPdf, type PdfPage } from '../readPdf.ts';

export interface Sample {
  job?: Partial<Job>;
  lmras?: Lmra[];
  findings?: JobFinding[];
  sheet?: Partial<SheetLists>;
  /** A signature is for the sample as it is, unless it says what else was signed. */
  signatures?: Partial<Signature>[];
  /** The photos are drawn upright, wide, wide, upright, and so on. */
  photos?: Partial<Photo>[];
  language?: Language;
  sender?: Partial<Sender>;
  hasLogo?: boolean;
}

export async function printSample(page: Page, sample: Sample): Promise<Buffer> {
  const { photos = [], language = 'en', sender, hasLogo } = sample;
  const files = new MemoryFiles();
  const stored = await Promise.all(photos.map((photo, index) => storePhoto(files, photo, index)));
  const tools = nodePrintTools(files, (html) => printIn(page, html));
  const context = aReportContext({
    language,
    sender: { ...readSettings(), ...sender },
    logo: hasLogo ? await aLogo() : null,
    fonts: await tools.printer.readFonts(),
  });

  const uri = await printReport(tools, { ...recordsOf(sample), photos: stored }, context);

  return files.read(uri);
}

interface Printing {
  pagesOf: (sample: Sample) => Promise<PdfPage[]>;
  textOf: (sample: Sample) => Promise<string>;
}

export const test = base.extend<Printing, { printPage: Page }>({
  // A worker's tests share one page, because opening a page takes longer than printing a report.
  printPage: [
    async ({ browser }, provide) => provide(await openPrintPage(browser)),
    { scope: 'worker' },
  ],
  pagesOf: ({ printPage }, provide) =>
    provide(async (sample) => readPdf(await printSample(printPage, sample))),
  textOf: ({ pagesOf }, provide) =>
    provide(async (sample) => (await pagesOf(sample)).map(({ text }) => text).join(' ')),
});

function recordsOf(sample: Sample): Omit<JobWithRecords, 'photos'> {
  const { lmras = [], findings = [], signatures = [] } = sample;
  const job = aJob(sample.job);
  const signed = { job, findings, sheet: { ...emptySheet(job.id), ...sample.sheet } };
  const copy = copyToSign({ ...signed, signatures: [] });

  return {
    ...signed,
    lmras,
    signatures: signatures.map((signature) => ({
      jobId: job.id,
      role: 'technician',
      name: 'Sina Signer',
      strokes: [
        [
          [100, 100],
          [300, 150],
        ],
      ],
      isAbsent: false,
      signedAt: job.createdAt,
      ...copy,
      ...signature,
    })),
  };
}

async function storePhoto(
  files: MemoryFiles,
  overrides: Partial<Photo>,
  index: number,
): Promise<Photo> {
  const photo = aPhoto({ id: `photo-${index}`, ...overrides });
  const jpeg = await sharp(Buffer.from(drawnPhoto(index, PHOTO_SIZE.longEdgePx)))
    .jpeg()
    .toBuffer();
  await files.moveToDocuments(files.writeTemporary(jpeg), photo.filePath);

  return photo;
}

async function aLogo(): Promise<string> {
  const png = await sharp({ create: { width: 400, height: 200, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

  return `data:image/png;base64,${png.toString('base64')}`;
}
