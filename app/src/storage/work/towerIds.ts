import type { SqlReader } from '../../types/database';
import type { TowerIds } from '../../types/directory';
import type { SiteNote } from '../../types/siteNotes';

export async function listTowerIds(db: SqlReader): Promise<TowerIds> {
  const notes = await db.getAllAsync<SiteNote>(
    "SELECT * FROM siteNotes WHERE field = 'towerId' AND text != ''",
    [],
  );

  return Object.fromEntries(notes.map(({ turbineId, text }) => [turbineId, text]));
}
