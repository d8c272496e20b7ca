import { favoriteKind } from './favorites';
import { findingEntryKind } from './findings/entries';
import { findingKind } from './findings/findings';
import { findingPhotoKind } from './findings/photos';
import { jobKind } from './jobs';
import { lmraDraftKind } from './lmraDrafts';
import { lmraKind } from './lmras';
import { logoKind } from './logo';
import { pendingPhotoKind } from './pendingPhotos';
import { photoKind } from './photos';
import type { RecordKind } from './recordKind';
import { reportKind } from './reports';
import { serviceSheetKind } from './serviceSheets';
import { signatureKind } from './signatures';
import { siteNoteKind } from './siteNotes';
import { wrenchKind } from './wrenches';
import { emptyWork } from '../../rules/work';
import type { SqlDriver, SqlReader } from '../../types/database';
import type { Files } from '../../types/files';
import { KINDS, type Kind, type Work } from '../../types/work';

export const RECORD_KINDS: { [K in Kind]: RecordKind<K> } = {
  jobs: jobKind,
  photos: photoKind,
  findings: findingKind,
  findingEntries: findingEntryKind,
  findingPhotos: findingPhotoKind,
  serviceSheets: serviceSheetKind,
  lmras: lmraKind,
  reports: reportKind,
  signatures: signatureKind,
  lmraDrafts: lmraDraftKind,
  heldPictures: pendingPhotoKind,
  favorites: favoriteKind,
  siteNotes: siteNoteKind,
  wrenches: wrenchKind,
  logos: logoKind,
};

/**
 * Rejects on a damaged record. If `onDamaged` is given, the record is skipped and reported to it
 * instead.
 */
export async function readAllWork(
  db: SqlReader,
  files: Files,
  onDamaged?: (kind: Kind) => void,
): Promise<Work> {
  const work = emptyWork();
  const readInto = async <K extends Kind>(kind: K, list: Work[K]) => {
    const records = await RECORD_KINDS[kind].readAll(
      db,
      files,
      onDamaged && (() => onDamaged(kind)),
    );
    for (const record of records) list.push(record);
  };
  for (const kind of KINDS) await readInto(kind, work[kind]);

  return work;
}

export async function writeWork(transaction: SqlDriver, work: Work): Promise<void> {
  const write = <K extends Kind>(kind: K, records: Work[K]) =>
    RECORD_KINDS[kind].writeAll(transaction, records);

  for (const kind of KINDS) await write(kind, work[kind]);
}
