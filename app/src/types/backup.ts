import type { Turbine } from '@turmlog/contract';
import { z } from 'zod';

import type { Job } from './job';
import type { Lmra, LmraDraft } from './lmra';
import type { Photo } from './photo';
import type { PdfReport } from './report';
import type { SettingName, Settings } from './settings';
import type { SiteNote } from './siteNotes';
import type { Wrench } from './torque';

export const changeTimesSchema = z.record(z.string(), z.iso.datetime());
/** When each field was last changed. One that never was has no time. */
export type ChangeTimes = z.infer<typeof changeTimesSchema>;
export type Edited<Item> = Item & { changedAt: ChangeTimes };

/** All that the user has made, apart from settings and the content of files. */
export interface Work {
  jobs: Edited<Job>[];
  /** Each job's in their order, as are its LMRAs. */
  photos: Edited<Photo>[];
  lmras: Lmra[];
  reports: PdfReport[];
  lmraDrafts: (LmraDraft & { jobId: string })[];
  heldPictures: { jobId: string; filePath: string }[];
  favorites: { turbine: Turbine; addedAt: string }[];
  siteNotes: SiteNote[];
  wrenches: Wrench[];
  logo: string | null;
}

export interface BackupContent {
  work: Work;
  settings: Settings;
}

/** Which of a backup's zips. Most backups are 1 of 1. */
export interface BackupPart {
  number: number;
  total: number;
}

export interface MadeBackup {
  uri: string;
  part: BackupPart;
  /** In this part and those before it. */
  savedJobIds: string[];
}

/** What a restore would do to this phone. */
export interface RestorePlan {
  added: Work;
  /** What the backup has in a later state. */
  updated: Pick<Work, 'jobs' | 'photos' | 'siteNotes' | 'wrenches'>;
  settings: SettingName[];
}

export type BackupProblem =
  'notOpened' | 'foreign' | 'newerFormat' | 'tooLarge' | 'unsafePath' | 'damaged' | 'fileTooLarge';
