import { addWeeks } from 'date-fns/addWeeks';

import { backupIdOf, type BackupTools } from './format';
import { readAllWork } from '../storage/work/allWork';
import { findFirstJobTime } from '../storage/work/jobLists';
import type { BackupResult } from '../types/backupFiles';
import type { Services } from '../types/services';
import type { Preferences } from '../types/settings';

const TIME_KEY = 'lastBackupAt';
const ID_KEY = 'lastBackupId';

type Tools = BackupTools & Pick<Services, 'preferences'>;

export function readLastBackupAt(preferences: Preferences): Promise<string | null> {
  return preferences.getItem(TIME_KEY);
}

/** A backup that left out an unreadable file is noted without its id, so that another is due in a week. */
export async function recordBackup(
  { preferences, now }: Tools,
  { backupId, unreadableCount }: BackupResult,
): Promise<void> {
  await preferences.setItem(ID_KEY, unreadableCount === 0 ? backupId : '');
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

  const savedId = await preferences.getItem(ID_KEY);
  return (
    savedId === null || savedId !== (await backupIdOf(await readAllWork(workDb, files), tools))
  );
}
