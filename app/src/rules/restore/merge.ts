import type { Edited } from '../../types/backup';
import type { Job } from '../../types/job';
import type { SiteNote } from '../../types/siteNotes';
import type { Wrench } from '../../types/torque';

const SEPARATOR = '---';

// Each function gives the record as a restore leaves it, or null if the backup has nothing later.

export function mergedJob(own: Edited<Job>, theirs: Edited<Job>): Edited<Job> | null {
  const merged = withLaterFields(own, theirs);

  return (
    merged && {
      ...merged,
      notes: withOlderLines(merged.notes, own.notes),
      updatedAt: theirs.updatedAt > own.updatedAt ? theirs.updatedAt : own.updatedAt,
    }
  );
}

export function mergedSiteNote(own: SiteNote, theirs: SiteNote): SiteNote | null {
  if (theirs.updatedAt <= own.updatedAt) return null;

  return own.field === 'access'
    ? { ...theirs, text: withOlderLines(theirs.text, own.text) }
    : theirs;
}

export function mergedWrench(own: Wrench, theirs: Wrench): Wrench | null {
  return theirs.updatedAt > own.updatedAt ? theirs : null;
}

/** Two phones may each have changed something else, so every field goes by its own time. */
export function withLaterFields<Item extends Edited<object>>(own: Item, theirs: Item): Item | null {
  const isLater = ([field]: [string, unknown]) =>
    (theirs.changedAt[field] ?? '') > (own.changedAt[field] ?? '');
  const values = Object.entries(theirs).filter(isLater);
  const times = Object.entries(theirs.changedAt).filter(isLater);
  if (values.length === 0) return null;

  return {
    ...own,
    ...Object.fromEntries(values),
    changedAt: { ...own.changedAt, ...Object.fromEntries(times) },
  };
}

function withOlderLines(newer: string, older: string): string {
  const known = new Set(['', SEPARATOR, ...newer.split('\n')]);
  const onlyInOlder = older.split('\n').filter((line) => !known.has(line));

  return onlyInOlder.length === 0 ? newer : [newer, SEPARATOR, ...onlyInOlder].join('\n');
}
