import type { Settings } from './settings';
import type { Work } from './work';

export interface BackupContent {
  work: Work;
  settings: Settings;
}

/** Which of a backup's zips. Most backups are 1 of 1. */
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
