import type { Database } from '../../types/database';
import type { Mark } from '../../types/mark';

/** SQLite appends to the list itself, so two marks in quick succession cannot overwrite each other. */
export async function addMark(db: Database, photoId: string, mark: Mark): Promise<void> {
  await db.transaction((transaction) =>
    transaction.runAsync(
      `UPDATE photos SET marks = json_insert(marks, '$[#]', json(?)) WHERE id = ?`,
      [JSON.stringify(mark), photoId],
    ),
  );
}

export async function removeLastMark(db: Database, photoId: string): Promise<void> {
  await db.transaction((transaction) =>
    transaction.runAsync(`UPDATE photos SET marks = json_remove(marks, '$[#-1]') WHERE id = ?`, [
      photoId,
    ]),
  );
}
