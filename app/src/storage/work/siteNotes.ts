import type { RecordKind } from './recordKind';
import { upsertRow, type RowOf } from './rows';
import { joinParagraphs } from '../../rules/restore/joinTexts';
import type { Database, SqlDriver, SqlReader } from '../../types/database';
import type { SiteNote, SiteNotes } from '../../types/siteNotes';

const NO_NOTES: SiteNotes = { towerId: '', controlRoom: '', access: '' };

export async function findSiteNotes(db: SqlReader, turbineId: string): Promise<SiteNotes> {
  const notes = await db.getAllAsync<SiteNote>('SELECT * FROM siteNotes WHERE turbineId = ?', [
    turbineId,
  ]);

  return { ...NO_NOTES, ...Object.fromEntries(notes.map(({ field, text }) => [field, text])) };
}

export function saveSiteNote(db: Database, note: SiteNote): Promise<void> {
  return db.transaction((transaction) => writeSiteNotes(transaction, [note]));
}

async function writeSiteNotes(transaction: SqlDriver, notes: SiteNote[]): Promise<void> {
  for (const { turbineId, field, ...changing } of notes) {
    await upsertRow(transaction, 'siteNotes', { turbineId, field }, changing);
  }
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

export const siteNoteKind: RecordKind<'siteNotes'> = {
  keyOf: ({ turbineId, field }) => `${turbineId}/${field}`,
  jobIdOf: () => null,
  fields: {
    // Only access notes can be joined, because an emergency call needs one tower ID and one number.
    text: { keepBoth: (a, b) => (a.field === 'access' ? joinParagraphs(a.text, b.text) : null) },
  },
  // An emptied note counts as deleted.
  readAll: (db) =>
    db.getAllAsync<RowOf<SiteNote>>(
      "SELECT * FROM siteNotes WHERE text != '' ORDER BY turbineId, field",
      [],
    ),
  writeAll: writeSiteNotes,
};
