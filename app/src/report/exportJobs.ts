import type { ReportContext } from './content';
import { printReport, type PrintTools } from './printReport';
import { berlinDay } from '../rules/berlin';
import { createReportNamer, reportZipName } from '../rules/fileNames';
import { hasUnprintedSignature } from '../rules/signatures';
import type { ExportOutcome } from '../types/export';
import type { JobSummary, JobWithRecords } from '../types/job';
import type { Services } from '../types/services';
import type { TaskControl } from '../types/taskControl';
import { writeExport } from '../zip/writeExport';
import { MAX_ZIP_BYTES, writeZip, type ZipWriter } from '../zip/zipWriter';

/** The rest of a zip is left for its headers and its directory. */
const MAX_PDF_BYTES_PER_ZIP = 0.95 * MAX_ZIP_BYTES;

interface ExportRequest extends TaskControl {
  jobs: JobSummary[];
  readJob: (id: string) => Promise<JobWithRecords>;
  reportContext: ReportContext;
}

/** Makes one zip, which follows `before` if that is given. A job whose PDF fails is left out. */
export async function exportJobs(
  tools: PrintTools & Pick<Services, 'logger'>,
  request: ExportRequest,
  before: ExportOutcome | null,
): Promise<ExportOutcome> {
  const { jobs, reportContext, onProgress, signal } = request;
  const zipNumber = (before?.zipNumber ?? 0) + 1;
  const pdfNames = [...(before?.pdfNames ?? [])];
  const failed = [...(before?.failed ?? [])];
  const withUnprintedSignature: JobSummary[] = [];
  const nameFor = createReportNamer(pdfNames);

  async function addWhatFits(zip: ZipWriter): Promise<JobSummary[]> {
    let zipBytes = 0;

    for (const [done, summary] of jobs.entries()) {
      onProgress({ done, total: jobs.length });

      const printed = await printJob(summary.id, tools, request).catch((error: unknown) => {
        tools.logger.error('exportJob', error);
        return null;
      });
      signal.throwIfAborted();

      if (printed === null) {
        failed.push(summary);
        continue;
      }
      if (zipBytes > 0 && zipBytes + printed.sizeBytes > MAX_PDF_BYTES_PER_ZIP)
        return jobs.slice(done);

      const name = nameFor(printed.job);
      await zip.add(name, printed.pdf);
      pdfNames.push(name);
      if (printed.hasUnprintedSignature) withUnprintedSignature.push(summary);
      zipBytes += printed.sizeBytes;
    }

    return [];
  }

  const zipName = reportZipName(berlinDay(reportContext.createdAt), jobs, zipNumber);
  const { uri, result: remaining } = await writeZip(tools.files, zipName, addWhatFits);

  return { uri, kind: 'zip', zipNumber, pdfNames, failed, withUnprintedSignature, remaining };
}

/** Makes the PDF of one job as a temporary file, under the name that it would have in a zip. */
export async function exportOneJob(
  tools: PrintTools,
  request: ExportRequest,
  summary: JobSummary,
): Promise<ExportOutcome> {
  request.onProgress({ done: 0, total: 1 });
  const printed = await printJob(summary.id, tools, request);
  request.signal.throwIfAborted();

  const name = createReportNamer()(printed.job);
  const { uri } = await writeExport(tools.files, name, (file) => file.append(printed.pdf));
  const withUnprintedSignature = printed.hasUnprintedSignature ? [summary] : [];

  return {
    uri,
    kind: 'pdf',
    zipNumber: 0,
    pdfNames: [name],
    failed: [],
    withUnprintedSignature,
    remaining: [],
  };
}

async function printJob(
  id: string,
  tools: PrintTools,
  { readJob, reportContext, signal }: ExportRequest,
) {
  const wholeJob = await readJob(id);

  const uri = await printReport(tools, wholeJob, reportContext, { signal });
  const sizeBytes = tools.files.sizeOf(uri);
  const pdf = await tools.files.readBytes(uri);
  await tools.files.remove(uri);

  return {
    job: wholeJob.job,
    pdf,
    sizeBytes,
    hasUnprintedSignature: hasUnprintedSignature(wholeJob),
  };
}
