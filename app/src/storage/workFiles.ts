import type { DatabaseFiles } from '../types/database';

export const WORK_FILE = 'work.db';
const SET_ASIDE_PREFIX = 'damaged-';

/** Lists the work database and its log, and those that were set aside earlier. */
export async function listWorkFiles(files: DatabaseFiles): Promise<string[]> {
  return (await files.list()).filter((name) => name.includes(WORK_FILE));
}

export async function hasSetAsideWork(files: DatabaseFiles): Promise<boolean> {
  return (await files.list()).some((name) => name.startsWith(SET_ASIDE_PREFIX));
}

/** Renames the closed work database, so that the next start makes an empty one. */
export async function setWorkAside(files: DatabaseFiles, now: Date): Promise<void> {
  const logs = (await files.list()).filter((name) => name.startsWith(`${WORK_FILE}-`));

  // The logs go first, because SQLite deletes a log that it finds without its database.
  for (const name of [...logs, WORK_FILE]) {
    await files.rename(name, `${SET_ASIDE_PREFIX}${now.getTime()}-${name}`);
  }
}
