import type { Turbine } from '@turmlog/contract';

import { findFormerTurbine } from './directory/formerTurbines';
import { findTurbine, findTurbines } from './directory/turbines';
import { listNotesByTurbine } from './work/siteNotes';
import { turbineFromJson } from './work/turbineJson';
import type { SqlReader } from '../types/database';
import type { NotedSite } from '../types/siteNotes';

interface Databases {
  directoryDb: SqlReader;
  workDb: SqlReader;
}

/** Finds a turbine in the register, or else the last facts that the phone has of it. */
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

/** Lists the turbines that have site notes, the most recently noted first. */
export async function listNotedSites(databases: Databases): Promise<NotedSite[]> {
  const notesById = await listNotesByTurbine(databases.workDb);
  const registered = await findTurbines(databases.directoryDb, [...notesById.keys()]);

  const sites: NotedSite[] = [];
  for (const [id, notes] of notesById) {
    const turbine = registered.get(id) ?? (await findKnownTurbine(databases, id));
    sites.push({ turbineId: id, turbine, notes, isRegistered: registered.has(id) });
  }
  return sites;
}

/** On a phone that was restored from a backup, only a job or a favorite knows a former turbine. */
async function findCopyInWork(workDb: SqlReader, id: string): Promise<Turbine | null> {
  const row = await workDb.getFirstAsync<{ turbine: string }>(
    `SELECT turbine, createdAt AS copiedAt FROM jobs WHERE turbineId = $id
     UNION ALL SELECT turbine, addedAt FROM favorites WHERE turbineId = $id
     ORDER BY copiedAt DESC`,
    { $id: id },
  );

  return row && turbineFromJson(row.turbine);
}
