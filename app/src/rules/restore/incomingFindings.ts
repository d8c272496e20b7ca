import type { Work } from '../../types/work';

type FindingRecords = Pick<Work, 'findings' | 'findingEntries' | 'findingPhotos'>;

/**
 * Picks what a restore compares of a file's findings. Only a job can change its entry, so a copy
 * that comes without the job is left out where the phone has that job.
 */
export function incomingFindings(file: Work, phone: Work): FindingRecords {
  const jobsInFile = idsOf(file.jobs);
  const jobsOnPhone = idsOf(phone.jobs);
  const known = idsOf([...file.findings, ...phone.findings]);

  const findingEntries = file.findingEntries
    .filter(({ findingId }) => known.has(findingId))
    .filter(({ jobId }) => jobsInFile.has(jobId) || !jobsOnPhone.has(jobId));
  const withEntry = new Set(findingEntries.map(({ findingId }) => findingId));

  return {
    findings: file.findings.filter(({ id }) => withEntry.has(id)),
    findingEntries,
    findingPhotos: file.findingPhotos.filter(({ findingId }) => withEntry.has(findingId)),
  };
}

function idsOf(records: { id: string }[]): Set<string> {
  return new Set(records.map(({ id }) => id));
}
