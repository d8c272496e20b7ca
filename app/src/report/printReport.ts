import type { PrintedPhoto, ReportContext } from './content';
import { decodedByteLength, encodeForPrint, type ImageTools } from './encodeForPrint';
import { reportHtml } from './reportHtml';
import type { JobWithRecords } from '../types/job';
import type { Services } from '../types/services';
import type { Progress } from '../types/taskControl';

/** With its text, fonts and logo a report stays under 7.5 MB, which a mail of 10 MB can carry. */
export const PHOTO_BUDGET_BYTES = 6_400_000;

export type PrintTools = ImageTools & Pick<Services, 'printer'>;

interface Options {
  photoBudgetBytes?: number;
  /** Each photo is a step, and printing is the last. */
  onProgress?: (progress: Progress) => void;
  signal?: AbortSignal;
}

/** Prints the report and returns the URI of the temporary PDF. */
export async function printReport(
  tools: PrintTools,
  wholeJob: JobWithRecords,
  context: ReportContext,
  { photoBudgetBytes = PHOTO_BUDGET_BYTES, onProgress, signal }: Options = {},
): Promise<string> {
  const total = wholeJob.photos.length;
  const photos: PrintedPhoto[] = [];
  let bytesLeft = photoBudgetBytes;

  for (const photo of wholeJob.photos) {
    onProgress?.({ done: photos.length, total: total + 1 });

    // The bytes that one photo does not use are shared among the remaining photos.
    const jpegBase64 = await encodeForPrint(tools, photo, bytesLeft / (total - photos.length));
    bytesLeft = Math.max(0, bytesLeft - decodedByteLength(jpegBase64));
    photos.push({ ...photo, jpegBase64 });
    signal?.throwIfAborted();
  }

  onProgress?.({ done: total, total: total + 1 });

  return tools.printer.print(reportHtml({ ...context, ...wholeJob, photos }));
}
