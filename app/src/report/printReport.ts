import type { PrintedPhoto, Stationery } from './content';
import { bytesIn, printCopy, type PictureTools } from './printCopy';
import { reportHtml } from './reportHtml';
import type { WholeJob } from '../types/job';
import type { Progress } from '../types/running';
import type { Services } from '../types/services';

/** With its text, fonts and logo a report stays under 7.5 MB, which a mail of 10 MB can carry. */
export const PHOTO_BUDGET_BYTES = 6_400_000;

export type PrintTools = PictureTools & Pick<Services, 'printer'>;

interface Options {
  photoBudgetBytes?: number;
  /** Each photo is a step, and printing is the last. */
  onProgress?: (progress: Progress) => void;
  signal?: AbortSignal;
}

/** Prints the report and returns the URI of the temporary PDF. */
export async function printReport(
  tools: PrintTools,
  wholeJob: WholeJob,
  context: Stationery,
  { photoBudgetBytes = PHOTO_BUDGET_BYTES, onProgress, signal }: Options = {},
): Promise<string> {
  const total = wholeJob.photos.length;
  const photos: PrintedPhoto[] = [];
  let bytesLeft = photoBudgetBytes;

  for (const photo of wholeJob.photos) {
    onProgress?.({ done: photos.length, total: total + 1 });

    // The bytes that one photo does not use are shared among the remaining photos.
    const jpegBase64 = await printCopy(tools, photo, bytesLeft / (total - photos.length));
    bytesLeft = Math.max(0, bytesLeft - bytesIn(jpegBase64));
    photos.push({ ...photo, jpegBase64 });
    signal?.throwIfAborted();
  }

  onProgress?.({ done: total, total: total + 1 });

  return tools.printer.print(reportHtml({ ...context, ...wholeJob, photos }));
}
