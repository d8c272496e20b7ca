import { replaceRow } from './rows';
import type { Database, SqlReader } from '../../types/database';
import type { SiteNote, SiteNoteField, SiteNotes } from '../../types/siteNotes';

export async function findSiteNotes(db: SqlReader, turbineId: string): Promise<SiteNotes> {
  const notes = await db.getAllAsync<SiteNote>('SELECT * FROM siteNotes WHERE turbineId = ?', [
    turbineId,
  ]);
  const textOf = (field: SiteNoteField) => notes.find((note) => note.field === field)?.text ?? '';

  return {
    towerId: textOf('towerId'),
    controlRoom: textOf('controlRoom'),
    access: textOf('access'),
  };
}

export function saveSiteNote(db: Database, note: SiteNote): Promise<void> {
  return db.write((transaction) => replaceRow(transaction, 'siteNotes', { ...note }));
}

/** By turbine id. */
export async function listControlRoomNumbers(db: SqlReader): Promise<Map<string, string>> {
  const notes = await db.getAllAsync<SiteNote>(
    "SELECT * FROM siteNotes WHERE field = 'controlRoom'",
    [],
  );

  return new Map(notes.map(({ turbineId, text }) => [turbineId, text]));
}
