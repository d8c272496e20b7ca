import type { Settings } from './settings';
import type { Work } from './work';

export interface BackupContent {
  work: Work;
  settings: Settings;
}

/** A part is one of a backup's zip files. Most backups have only one. */
export interface BackupPart {
  number: number;
  total: number;
}

export type BackupProblem =
  | 'notOpened'
  | 'other'
  | 'foreign'
  | 'newerFormat'
  | 'tooLarge'
  | 'unsafePath'
  | 'workDamaged'
  | 'damaged'
  | 'fileTooLarge'
  | 'severalBackups'
  | 'notSavedToFolder'
  | 'storage';
