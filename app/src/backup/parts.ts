import { filesOf } from './contentSchema';
import { buildWork } from '../rules/work';
import { RECORD_KINDS } from '../storage/work/allWork';
import type { Work } from '../types/work';
import { LARGEST_ZIP_BYTES } from '../zip/zipWriter';

/** The rest of the zip is left for the records, the headers and the manifest. */
const MOST_BYTES = 0.95 * LARGEST_ZIP_BYTES;
/** These keep the records small enough to be read whole, and the entries under a zip's 65,535. */
const MOST_JOBS = 2_000;
const MOST_FILES = 40_000;

interface Part {
  jobIds: string[];
  files: number;
  bytes: number;
}

/** The ids of the jobs in each zip. A job is never split, and work without jobs is one part too. */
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
      part.jobIds.length < MOST_JOBS &&
      part.files + sizes.length <= MOST_FILES &&
      part.bytes + bytes <= MOST_BYTES;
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

/** What belongs to no job stays, so each part can be restored by itself. */
export function withJobs(work: Work, isWanted: (jobId: string) => boolean): Work {
  return buildWork((kind) =>
    work[kind].filter((record) => {
      const jobId = RECORD_KINDS[kind].jobIdOf(record);

      return jobId === null || isWanted(jobId);
    }),
  );
}
