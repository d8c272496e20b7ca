import type { Stationery } from './content';
import { PHOTO_BUDGET_BYTES, printReport, type PrintTools } from './printReport';
import { LARGEST_ZIP_BYTES, zipInto, type ZipWriter } from './zipWriter';
import { berlinDay } from '../rules/berlin';
import { reportFileName } from '../rules/fileNames';
import type { JobSummary, WholeJob } from '../types/job';
import type { Progress } from '../types/report';

/** The rest of the zip is left for text, fonts and logos. */
const PHOTO_SHARE_OF_ZIP = 0.6;

interface Export {
  jobs: JobSummary[];
  readJob: (id: string) => Promise<WholeJob>;
  stationery: Stationery;
  onProgress: (progress: Progress) => void;
  signal: AbortSignal;
}

export interface ExportOutcome {
  zipUri: string;
  exported: number;
  failed: JobSummary[];
}

/** A job whose PDF fails is left out. When the zip itself fails or is cancelled, none of it stays. */
export async function exportJobs(tools: PrintTools, order: Export): Promise<ExportOutcome> {
  const file = await tools.files.startExport(
    `Turmlog_${berlinDay(order.stationery.createdAt)}.zip`,
  );

  try {
    const failed = await fill(zipInto(file), tools, order);

    return { zipUri: await file.close(), exported: order.jobs.length - failed.length, failed };
  } catch (error) {
    await tools.files.remove(await file.close());
    throw error;
  }
}

async function fill(zip: ZipWriter, tools: PrintTools, order: Export): Promise<JobSummary[]> {
  const names: string[] = [];
  const failed: JobSummary[] = [];

  for (const [done, summary] of order.jobs.entries()) {
    order.onProgress({ done, total: order.jobs.length });

    const printed = await printJob(summary.id, tools, order).catch(() => null);
    order.signal.throwIfAborted();

    if (printed === null) {
      failed.push(summary);
    } else {
      const name = reportFileName(printed.job, names);
      names.push(name);
      await zip.add(name, printed.pdf);
    }
  }
  await zip.end();

  return failed;
}

async function printJob(
  id: string,
  tools: PrintTools,
  { jobs, readJob, stationery, signal }: Export,
) {
  const wholeJob = await readJob(id);
  const photoBudgetBytes = Math.min(
    PHOTO_BUDGET_BYTES,
    (LARGEST_ZIP_BYTES * PHOTO_SHARE_OF_ZIP) / jobs.length,
  );

  const uri = await printReport(tools, wholeJob, stationery, { photoBudgetBytes, signal });
  const pdf = await tools.files.readBytes(uri);
  await tools.files.remove(uri);

  return { job: wholeJob.job, pdf };
}
