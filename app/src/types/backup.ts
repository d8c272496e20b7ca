import type { Settings } from './settings';
import type { Work } from './work';

/** A hand-over has the format of a backup, but holds only some jobs for a colleague. */
export const BACKUP_PURPOSES = ['backup', 'handOver'] as const;
export type BackupPurpose = (typeof BACKUP_PURPOSES)[number];

export interface HandOverRequest {
  jobIds: string[];
  withSiteNotes: boolean;
}

export interface BackupContent {
  work: Work;
  /** A hand-over has no settings. */
  settings: Settings | null;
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
  | 'tooManyJobs'
  | 'severalBackups'
  | 'notSavedToFolder'
  | 'storage';
