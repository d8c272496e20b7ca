import type { Turbine } from '@turmlog/contract';

import { findFormerTurbine } from './directory/formerTurbines';
import { readDirectoryState } from './directory/state';
import { findTurbine, findTurbines } from './directory/turbines';
import { listNotesByTurbine } from './work/siteNotes';
import { turbineFromJson } from './work/turbineJson';
import type { SqlReader } from '../types/database';
import type { NotedSite } from '../types/siteNotes';

interface Databases {
  directoryDb: SqlReader;
  workDb: SqlReader;
}

/** Finds a turbine in the directory, or else the last facts that the phone has of it. */
export async function findKnownTurbine(
  { directoryDb, workDb }: Databases,
  id: string,
): Promise<Turbine | null> {
  return (
    (await findTurbine(directoryDb, id)) ??
    (await findFormerTurbine(directoryDb, id)) ??
    (await findCopyInWork(workDb, id))
  );
}

/**
 * Finds turbines in the directory. Until its first download ends, the copies in jobs and favorites
 * count too.
 */
export async function findListedTurbines(
  { directoryDb, workDb }: Databases,
  ids: string[],
): Promise<Map<string, Turbine>> {
  const found = await findTurbines(directoryDb, ids);
  if ((await readDirectoryState(directoryDb)).usable) return found;

  for (const copy of await listTurbinesInWork(workDb)) {
    if (ids.includes(copy.id) && !found.has(copy.id)) found.set(copy.id, copy);
  }
  return found;
}

/** Lists the latest copy of each turbine that a job or a favorite holds, newest first. */
export async function listTurbinesInWork(workDb: SqlReader): Promise<Turbine[]> {
  const rows = await workDb.getAllAsync<{ turbine: string }>(
    `SELECT turbine, max(copiedAt) AS latest
     FROM (SELECT turbineId, turbine, createdAt AS copiedAt FROM jobs
           UNION ALL SELECT turbineId, turbine, addedAt FROM favorites)
     GROUP BY turbineId ORDER BY latest DESC`,
    [],
  );

  return rows.map((row) => turbineFromJson(row.turbine));
}

/** Lists the turbines that have site notes, the most recently noted first. */
export async function listNotedSites(databases: Databases): Promise<NotedSite[]> {
  const notesById = await listNotesByTurbine(databases.workDb);
  const listed = await findTurbines(databases.directoryDb, [...notesById.keys()]);
  const { usable } = await readDirectoryState(databases.directoryDb);

  const sites: NotedSite[] = [];
  for (const [id, notes] of notesById) {
    const turbine = listed.get(id) ?? (await findKnownTurbine(databases, id));
    sites.push({ turbineId: id, turbine, notes, isInDirectory: !usable || listed.has(id) });
  }
  return sites;
}

/** On a phone that was restored from a backup, only the user's work knows a former turbine. */
async function findCopyInWork(workDb: SqlReader, id: string): Promise<Turbine | null> {
  const row = await workDb.getFirstAsync<{ turbine: string }>(
    `SELECT turbine, createdAt AS copiedAt FROM jobs WHERE turbineId = $id
     UNION ALL SELECT turbine, addedAt FROM favorites WHERE turbineId = $id
     UNION ALL SELECT turbine, NULL FROM findings WHERE turbineId = $id
     ORDER BY copiedAt DESC`,
    { $id: id },
  );

  return row && turbineFromJson(row.turbine);
}
