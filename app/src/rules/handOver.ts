import type { Turbine } from '@turmlog/contract';

import { findFarmNote } from './farmNotes';
import { EMPTY_DETAILS } from './findings/emptyDetails';
import { buildWork } from './work';
import type { HandOverRequest } from '../types/backup';
import type { FindingEntry } from '../types/finding';
import { SITE_NOTE_FIELDS, type NotedSite, type SiteNoteField } from '../types/siteNotes';
import type { Kind, Records, Work } from '../types/work';

/** Each kind of record says which of its records go into a hand-over. A new kind must say so too. */
type Filters = { [K in Kind]: (record: Records[K]) => boolean };

/** Picks the records that a colleague gets with these jobs and findings. */
export function selectForHandOver(
  work: Work,
  { jobIds, withSiteNotes }: HandOverRequest,
  sites: NotedSite[],
  findingIds: Set<string>,
): Work {
  const selectedIds = new Set(jobIds);
  const turbines = work.jobs.filter(({ id }) => selectedIds.has(id)).map(({ turbine }) => turbine);
  const shownNotes = turbines.flatMap((turbine) =>
    SITE_NOTE_FIELDS.map((field) => ({ field, turbineId: noteOwnerId(turbine, field, sites) })),
  );
  const isOfSelectedJob = ({ jobId }: { jobId: string }) => selectedIds.has(jobId);

  const filters: Filters = {
    jobs: ({ id }) => selectedIds.has(id),
    photos: isOfSelectedJob,
    findings: ({ id }) => findingIds.has(id),
    findingEntries: ({ findingId }) => findingIds.has(findingId),
    findingPhotos: isOfSelectedJob,
    serviceSheets: isOfSelectedJob,
    lmras: isOfSelectedJob,
    reports: isOfSelectedJob,
    signatures: isOfSelectedJob,
    heldPictures: isOfSelectedJob,
    siteNotes: ({ turbineId, field }) =>
      withSiteNotes &&
      shownNotes.some((shown) => shown.turbineId === turbineId && shown.field === field),
    // Another crew must give its own answers.
    lmraDrafts: () => false,
    favorites: () => false,
    wrenches: () => false,
    logos: () => false,
  };

  const selected = buildWork((kind) => work[kind].filter(filters[kind]));
  const otherFixes = fixesAt(turbines, work).filter(({ findingId }) => !findingIds.has(findingId));

  return {
    ...selected,
    findingEntries: [...selected.findingEntries, ...otherFixes],
    lmras: selected.lmras.map((lmra) => ({ ...lmra, isOwn: false })),
  };
}

/** A fix travels without its wording, and closes a finding that an earlier hand-over brought. */
function fixesAt(turbines: Turbine[], { findings, findingEntries }: Work): FindingEntry[] {
  const turbineIds = new Set(turbines.map(({ id }) => id));
  const ids = new Set(
    findings.filter(({ turbine }) => turbineIds.has(turbine.id)).map(({ id }) => id),
  );

  return findingEntries
    .filter(({ findingId, state }) => state === 'fixed' && ids.has(findingId))
    .map((entry) => ({ ...entry, ...EMPTY_DETAILS, severity: entry.severity }));
}

/** A turbine without an access note or a control room of its own shows that of a neighbour. */
function noteOwnerId(turbine: Turbine, field: SiteNoteField, sites: NotedSite[]): string {
  const neighbour = field === 'towerId' ? null : findFarmNote(turbine, field, sites)?.neighbour;

  return (neighbour ?? turbine).id;
}
