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

  const entries = file.findingEntries.filter(
    ({ jobId }) => jobsInFile.has(jobId) || !jobsOnPhone.has(jobId),
  );
  const withEntry = new Set(
    entries.filter(({ state }) => state !== 'notChecked').map(({ findingId }) => findingId),
  );
  const findings = file.findings.filter(({ id }) => withEntry.has(id));
  const known = idsOf([...findings, ...phone.findings]);
  const isOfKnown = ({ findingId }: { findingId: string }) => known.has(findingId);

  return {
    findings,
    findingEntries: withWordingOf(
      phone.findingEntries,
      withoutRewordedCaptions(entries.filter(isOfKnown), phone),
    ),
    findingPhotos: file.findingPhotos.filter(isOfKnown),
  };
}

/**
 * A check that was taken back has no wording. For the comparison it gets that of the other side's
 * entry, so that the two differ only in their state.
 */
export function withWordingOf(otherSide: FindingEntry[], entries: FindingEntry[]): FindingEntry[] {
  const others = new Map(otherSide.map((other) => [keyOf(other), other]));

  return entries.map((entry) =>
    entry.state === 'notChecked'
      ? { ...entry, ...others.get(keyOf(entry)), state: entry.state }
      : entry,
  );
}

/**
 * A finding that was a marked photo has that photo's id, and began with its caption. If the user has
 * reworded it since, the caption is no difference to ask about, because the photo still has it.
 */
function withoutRewordedCaptions(entries: FindingEntry[], phone: Work): FindingEntry[] {
  const captions = new Map(phone.photos.map(({ id, caption }) => [id, caption]));
  const described = new Set(
    phone.findingEntries.filter((own) => own.description !== '').map(keyOf),
  );

  return entries.map((entry) =>
    described.has(keyOf(entry)) && entry.description === captions.get(entry.findingId)
      ? { ...entry, description: '' }
      : entry,
  );
}

function keyOf({ findingId, jobId }: FindingEntry): string {
  return `${findingId}/${jobId}`;
}

function idsOf(records: { id: string }[]): Set<string> {
  return new Set(records.map(({ id }) => id));
}
