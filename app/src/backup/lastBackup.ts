import { addWeeks } from 'date-fns/addWeeks';

import { findFirstJobTime } from '../storage/work/jobLists';
import { readRevision } from '../storage/work/revision';
import type { BackupResult } from '../types/backupFiles';
import type { Services } from '../types/services';
import type { Preferences } from '../types/settings';

const TIME_KEY = 'lastBackupAt';
const REVISION_KEY = 'lastBackupRevision';

type Tools = Pick<Services, 'preferences' | 'workDb' | 'files' | 'now'>;

export function readLastBackupAt(preferences: Preferences): Promise<string | null> {
  return preferences.getItem(TIME_KEY);
}

/** A backup that left out an unreadable file is noted without its revision, so that another is due in a week. */
export async function recordBackup(
  { preferences, now }: Tools,
  { revision, unreadableCount }: Pick<BackupResult, 'revision' | 'unreadableCount'>,
): Promise<void> {
  await preferences.setItem(REVISION_KEY, unreadableCount === 0 ? revision : '');
  await preferences.setItem(TIME_KEY, now().toISOString());
}

/**
 * A backup is due when the last one is over a week old and the work differs from it. Before the
 * first backup, the week starts with the first job.
 */
export async function isBackupDue(tools: Tools): Promise<boolean> {
  const { preferences, workDb, files, now } = tools;

  const since = (await readLastBackupAt(preferences)) ?? (await findFirstJobTime(workDb));
  if (since === null || now() <= addWeeks(since, 1)) return false;

  return (await preferences.getItem(REVISION_KEY)) !== (await readRevision(workDb, files));
}
