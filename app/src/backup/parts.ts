import { filesOf } from './contentSchema';
import { buildWork } from '../rules/work';
import { RECORD_KINDS } from '../storage/work/allWork';
import type { Work } from '../types/work';
import { MAX_ZIP_BYTES } from '../zip/zipWriter';

/** The rest of the zip is left for the records, the headers and the manifest. */
const MAX_PART_BYTES = 0.95 * MAX_ZIP_BYTES;
/** These limits keep the records small enough to read at once, and the entries under a zip's 65,535. */
const MAX_PART_JOBS = 2_000;
const MAX_PART_FILES = 40_000;

interface Part {
  jobIds: string[];
  files: number;
  bytes: number;
}

/** Returns the job ids for each zip. A job is never split, and there is always at least one part. */
export function splitIntoParts(work: Work, sizeOf: (filePath: string) => number): string[][] {
  const fileSizes = new Map<string, number[]>(work.jobs.map(({ id }) => [id, []]));
  for (const { jobId, filePath } of filesOf(work)) {
    if (jobId !== null) fileSizes.get(jobId)?.push(sizeOf(filePath));
  }

  let part: Part = { jobIds: [], files: 0, bytes: 0 };
  const parts = [part];

  for (const [jobId, sizes] of fileSizes) {
    const bytes = sizes.reduce((sum, size) => sum + size, 0);
    const fits =
      part.jobIds.length < MAX_PART_JOBS &&
      part.files + sizes.length <= MAX_PART_FILES &&
      part.bytes + bytes <= MAX_PART_BYTES;
    if (!fits && part.jobIds.length > 0) {
      part = { jobIds: [], files: 0, bytes: 0 };
      parts.push(part);
    }
    part.jobIds.push(jobId);
    part.files += sizes.length;
    part.bytes += bytes;
  }

  return parts.map(({ jobIds }) => jobIds);
}

/** Filters the records by job. Records without a job always pass, so each part can be restored alone. */
export function filterByJob(work: Work, isWanted: (jobId: string) => boolean): Work {
  return buildWork((kind) =>
    work[kind].filter((record) => {
      const jobId = RECORD_KINDS[kind].jobIdOf(record);

      return jobId === null || isWanted(jobId);
    }),
  );
}
