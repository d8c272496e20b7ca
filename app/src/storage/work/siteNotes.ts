import { replaceRow } from './rows';
import type { Database, SqlReader } from '../../types/database';
import type { SiteNote, SiteNotes } from '../../types/siteNotes';

const NO_NOTES: SiteNotes = { towerId: '', controlRoom: '', access: '' };

export async function findSiteNotes(db: SqlReader, turbineId: string): Promise<SiteNotes> {
  const notes = await db.getAllAsync<SiteNote>('SELECT * FROM siteNotes WHERE turbineId = ?', [
    turbineId,
  ]);

  return { ...NO_NOTES, ...Object.fromEntries(notes.map(({ field, text }) => [field, text])) };
}

export function saveSiteNote(db: Database, note: SiteNote): Promise<void> {
  return db.write((transaction) => replaceRow(transaction, 'siteNotes', { ...note }));
}

/** Lists the notes by turbine id, the most recently noted turbine first. */
export async function listNotesByTurbine(db: SqlReader): Promise<Map<string, SiteNotes>> {
  const notes = await db.getAllAsync<SiteNote>(
    "SELECT * FROM siteNotes WHERE text != '' ORDER BY updatedAt DESC",
    [],
  );

  const byTurbine = new Map<string, SiteNotes>();
  for (const { turbineId, field, text } of notes) {
    byTurbine.set(turbineId, { ...(byTurbine.get(turbineId) ?? NO_NOTES), [field]: text });
  }
  return byTurbine;
}
