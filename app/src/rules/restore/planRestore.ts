import { withFreeName, withFreePaths } from './freeNames';
import { settingsToRestore } from './settings';
import type { BackupContent, RestorePlan, Work } from '../../types/backup';
import type { Job } from '../../types/job';
import type { SiteNote } from '../../types/siteNotes';

const idOf = ({ id }: { id: string }) => id;
const noteKeyOf = ({ turbineId, field }: SiteNote) => `${turbineId} ${field}`;

/** Nothing is deleted, and nothing gives way to an older state of itself. */
export function planRestore(phone: BackupContent, backup: BackupContent): RestorePlan {
  const own = phone.work;
  const theirs = backup.work;

  return {
    added: missingWork(own, theirs),
    updated: {
      jobs: later(own.jobs, theirs.jobs, idOf, withBothNotes),
      photos: later(own.photos, theirs.photos, idOf),
      siteNotes: later(own.siteNotes, theirs.siteNotes, noteKeyOf),
      wrenches: later(own.wrenches, theirs.wrenches, idOf).map((wrench) =>
        withFreeName(wrench, own.wrenches),
      ),
    },
    settings: settingsToRestore(phone.settings, backup.settings),
  };
}

function missingWork(own: Work, theirs: Work): Work {
  const jobs = missing(own.jobs, theirs.jobs, idOf);
  const newJobIds = new Set(jobs.map(idOf));
  // On a job that the phone has, a draft may since have become an LMRA, and a held picture a photo.
  const isOfNewJob = ({ jobId }: { jobId: string }) => newJobIds.has(jobId);

  return {
    jobs,
    photos: missing(own.photos, theirs.photos, idOf),
    lmras: missing(own.lmras, theirs.lmras, idOf),
    reports: withFreePaths(missing(own.reports, theirs.reports, idOf), own.reports),
    lmraDrafts: theirs.lmraDrafts.filter(isOfNewJob),
    heldPictures: theirs.heldPictures.filter(isOfNewJob),
    favorites: missing(own.favorites, theirs.favorites, ({ turbine }) => turbine.id),
    siteNotes: missing(own.siteNotes, theirs.siteNotes, noteKeyOf),
    wrenches: missing(own.wrenches, theirs.wrenches, idOf).map((wrench) =>
      withFreeName(wrench, own.wrenches),
    ),
    logo: own.logo === null ? theirs.logo : null,
  };
}

function missing<Item>(own: Item[], theirs: Item[], keyOf: (item: Item) => string): Item[] {
  const ownKeys = new Set(own.map(keyOf));

  return theirs.filter((item) => !ownKeys.has(keyOf(item)));
}

function later<Item extends { updatedAt: string }>(
  own: Item[],
  theirs: Item[],
  keyOf: (item: Item) => string,
  merge: (newer: Item, older: Item) => Item = (newer) => newer,
): Item[] {
  const ownByKey = new Map(own.map((item) => [keyOf(item), item]));

  return theirs.flatMap((item) => {
    const ownItem = ownByKey.get(keyOf(item));

    return ownItem && item.updatedAt > ownItem.updatedAt ? [merge(item, ownItem)] : [];
  });
}

/** Two phones may each have added to the notes. */
function withBothNotes(newer: Job, older: Job): Job {
  const onlyInOlder = older.notes.split('\n').filter((line) => !newer.notes.includes(line));

  return { ...newer, notes: [newer.notes, ...onlyInOlder].filter(Boolean).join('\n') };
}
