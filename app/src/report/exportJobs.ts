import type { Stationery } from './content';
import { PHOTO_BUDGET_BYTES, printReport, type PrintTools } from './printReport';
import { berlinDay } from '../rules/berlin';
import { createReportNamer } from '../rules/fileNames';
import type { JobSummary, WholeJob } from '../types/job';
import type { Running } from '../types/running';
import { LARGEST_ZIP_BYTES, writeZip, type ZipWriter } from '../zip/zipWriter';

/** The rest of the zip is left for text, fonts and logos. */
const PHOTO_SHARE_OF_ZIP = 0.6;

interface ExportRequest extends Running {
  jobs: JobSummary[];
  readJob: (id: string) => Promise<WholeJob>;
  stationery: Stationery;
}

export interface ExportOutcome {
  zipUri: string;
  exported: number;
  failed: JobSummary[];
}

/** A job whose PDF fails is left out.  */
export async function exportJobs(
  tools: PrintTools,
  request: ExportRequest,
): Promise<ExportOutcome> {
  const name = `Turmlog_${berlinDay(request.stationery.createdAt)}.zip`;
  const { uri, result: failed } = await writeZip(tools.files, name, (zip) =>
    fill(zip, tools, request),
  );

  return { zipUri: uri, exported: request.jobs.length - failed.length, failed };
}

async function fill(
  zip: ZipWriter,
  tools: PrintTools,
  request: ExportRequest,
): Promise<JobSummary[]> {
  const nameFor = createReportNamer();
  const failed: JobSummary[] = [];

  for (const [done, summary] of request.jobs.entries()) {
    request.onProgress({ done, total: request.jobs.length });

    const printed = await printJob(summary.id, tools, request).catch(() => null);
    request.signal.throwIfAborted();

    if (printed === null) {
      failed.push(summary);
    } else {
      await zip.add(nameFor(printed.job), printed.pdf);
    }
  }

  return failed;
}

async function printJob(
  id: string,
  tools: PrintTools,
  { jobs, readJob, stationery, signal }: ExportRequest,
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
