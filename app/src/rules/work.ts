import type { Unfinished } from '../types/restore';
import { KINDS, type Kind, type Records, type Work } from '../types/work';

export function buildWork(recordsOf: <K extends Kind>(kind: K) => Records[K][]): Work {
  const work = emptyWork();
  const fill = <K extends Kind>(kind: K, list: Work[K]) => {
    for (const record of recordsOf(kind)) list.push(record);
  };
  for (const kind of KINDS) fill(kind, work[kind]);

  return work;
}

export function emptyWork(): Work {
  return {
    jobs: [],
    photos: [],
    findings: [],
    findingEntries: [],
    findingPhotos: [],
    serviceSheets: [],
    lmras: [],
    reports: [],
    signatures: [],
    lmraDrafts: [],
    heldPictures: [],
    favorites: [],
    siteNotes: [],
    wrenches: [],
    logos: [],
  };
}

export function hasRecords(work: Work): boolean {
  return KINDS.some((kind) => work[kind].length > 0);
}

export function withoutRecords(work: Work, { lmraDrafts, heldPictures }: Unfinished): Work {
  return {
    ...work,
    lmraDrafts: work.lmraDrafts.filter((draft) => !lmraDrafts.includes(draft)),
    heldPictures: work.heldPictures.filter((photo) => !heldPictures.includes(photo)),
  };
}
