import { withFreeNames, withFreePaths } from './freeNames';
import { mergedJob, mergedSiteNote, mergedWrench, withLaterFields } from './merge';
import { settingsToRestore } from './settings';
import type { BackupContent, RestorePlan, Work } from '../../types/backup';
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
      jobs: later(own.jobs, theirs.jobs, idOf, mergedJob),
      photos: later(own.photos, theirs.photos, idOf, withLaterFields),
      siteNotes: later(own.siteNotes, theirs.siteNotes, noteKeyOf, mergedSiteNote),
      wrenches: withFreeNames(
        later(own.wrenches, theirs.wrenches, idOf, mergedWrench),
        own.wrenches,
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
    wrenches: withFreeNames(missing(own.wrenches, theirs.wrenches, idOf), own.wrenches),
    logo: own.logo === null ? theirs.logo : null,
  };
}

function missing<Item>(own: Item[], theirs: Item[], keyOf: (item: Item) => string): Item[] {
  const ownKeys = new Set(own.map(keyOf));

  return theirs.filter((item) => !ownKeys.has(keyOf(item)));
}

function later<Item>(
  own: Item[],
  theirs: Item[],
  keyOf: (item: Item) => string,
  merge: (own: Item, theirs: Item) => Item | null,
): Item[] {
  const ownByKey = new Map(own.map((item) => [keyOf(item), item]));

  return theirs.flatMap((item) => {
    const ownItem = ownByKey.get(keyOf(item));
    const merged = ownItem && merge(ownItem, item);

    return merged ? [merged] : [];
  });
}
