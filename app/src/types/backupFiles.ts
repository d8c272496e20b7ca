import type { BackupPart } from './backup';
import type { Kind } from './work';

/** A lost file is one that a record points to, but that is missing or damaged. */
export interface LostFile {
  kind: 'photo' | 'report' | 'heldPicture';
  filePath: string;
  job: { title: string; date: string; turbineName: string };
  /** A photo's number is its place in its job, counted from 1. */
  number?: number;
  /** The label is a photo's caption or a PDF's name. */
  label?: string;
}

export interface BackupResult {
  uri: string;
  backupId: string;
  /** The work had this revision when the first part was made. */
  revision: string;
  part: BackupPart;
  /** The list has the kind of each record that could not be read and was left out. */
  damagedRecords: Kind[];
  /** The fields below cover this part and those before it. */
  savedJobIds: string[];
  lostFiles: LostFile[];
  /** Unreadable files count as lost, but they are on the phone, so a later backup may get them. */
  unreadableCount: number;
}

export type HandOverResult = Pick<BackupResult, 'uri' | 'lostFiles'>;
