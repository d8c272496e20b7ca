import type { FindingEntry } from '../../types/finding';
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
    findingEntries: withoutRewordedCaptions(findingEntries, phone),
    findingPhotos: file.findingPhotos.filter(({ findingId }) => withEntry.has(findingId)),
  };
}

/**
 * A finding that was a marked photo has that photo's id, and began with its caption. If the user has
 * reworded it since, the caption is no difference to ask about, because the photo still has it.
 */
function withoutRewordedCaptions(entries: FindingEntry[], phone: Work): FindingEntry[] {
  const captions = new Map(phone.photos.map(({ id, caption }) => [id, caption]));
  const keyOf = ({ findingId, jobId }: FindingEntry) => `${findingId}/${jobId}`;
  const described = new Set(
    phone.findingEntries.filter((own) => own.description !== '').map(keyOf),
  );

  return entries.map((entry) =>
    described.has(keyOf(entry)) && entry.description === captions.get(entry.findingId)
      ? { ...entry, description: '' }
      : entry,
  );
}

function idsOf(records: { id: string }[]): Set<string> {
  return new Set(records.map(({ id }) => id));
}
