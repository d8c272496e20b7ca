import { findingDetailsSchema, type FindingEntry } from '../../types/finding';
import type { Work } from '../../types/work';

type FindingRecords = Pick<Work, 'findings' | 'findingEntries' | 'findingPhotos'>;

/** Returns the phone's entries and the file's findings in the form in which a restore compares them. */
export function findingsToCompare(
  phone: Work,
  file: Work,
): { own: Pick<Work, 'findingEntries'>; incoming: FindingRecords } {
  const incoming = incomingFindings(phone, file);
  const worded = [...phone.findingEntries, ...incoming.findingEntries].filter(hasWording);
  const wordedByKey = new Map(worded.map((entry) => [keyOf(entry), entry]));

  /** A check that was taken back gets the other side's wording, so that only their states differ. */
  function withWording(entry: FindingEntry): FindingEntry {
    if (hasWording(entry)) return entry;

    const other = wordedByKey.get(keyOf(entry));

    return other ? { ...entry, ...findingDetailsSchema.parse(other) } : entry;
  }

  return {
    own: { findingEntries: phone.findingEntries.map(withWording) },
    incoming: { ...incoming, findingEntries: incoming.findingEntries.map(withWording) },
  };
}

/** Only a job can change its entry, so a copy that comes without the job is left out if the phone has that job. */
function incomingFindings(phone: Work, file: Work): FindingRecords {
  const jobsInFile = idsOf(file.jobs);
  const jobsOnPhone = idsOf(phone.jobs);

  const entries = file.findingEntries.filter(
    ({ jobId }) => jobsInFile.has(jobId) || !jobsOnPhone.has(jobId),
  );
  const withEntry = new Set(entries.filter(hasWording).map(({ findingId }) => findingId));
  const findings = file.findings.filter(({ id }) => withEntry.has(id));
  const known = idsOf([...findings, ...phone.findings]);
  const isOfKnown = ({ findingId }: { findingId: string }) => known.has(findingId);

  return {
    findings,
    findingEntries: withoutRewordedCaptions(entries.filter(isOfKnown), phone),
    findingPhotos: file.findingPhotos.filter(isOfKnown),
  };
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

function hasWording({ state }: FindingEntry): boolean {
  return state !== 'takenBack';
}

function keyOf({ findingId, jobId }: FindingEntry): string {
  return `${findingId}/${jobId}`;
}

function idsOf(records: { id: string }[]): Set<string> {
  return new Set(records.map(({ id }) => id));
}
