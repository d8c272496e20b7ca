import { isOneEditApart } from '../../rules/search/typingErrors';
import { foldWords } from '../../rules/search/words';
import type { SqlDriver, SqlReader } from '../../types/database';

/** Too many places are one letter away from a shorter word. */
const MIN_LETTERS = 4;

/** Lists the words of all names, farms and municipalities, from which typing errors are corrected. */
export async function rebuildPlaceWords(transaction: SqlDriver): Promise<void> {
  const municipalities = await transaction.getFirstAsync<{ names: string | null }>(
    'SELECT group_concat(DISTINCT municipality) AS names FROM turbines',
    [],
  );

  await transaction.execAsync('DELETE FROM placeWords');
  // SQLite splits a text only as JSON. Folded words hold nothing that JSON would have to escape.
  await transaction.runAsync(
    `WITH texts (words) AS (
       SELECT nameWords FROM turbines UNION ALL SELECT DISTINCT farmWords FROM turbines UNION ALL SELECT ?
     )
     INSERT OR IGNORE INTO placeWords
     SELECT value FROM texts, json_each('["' || replace(trim(words), ' ', '","') || '"]')
     WHERE length(value) >= ${MIN_LETTERS} AND value GLOB '[a-z]*'`,
    [foldWords(municipalities?.names ?? '').join(' ')],
  );
}

/** Finds the place words that are one typing error away from a word. */
export async function findSimilarWords(db: SqlReader, typed: string): Promise<string[]> {
  // One error leaves either the letters before the middle one intact, or those after it.
  const middle = Math.floor(typed.length / 2);
  const candidates = await db.getAllAsync<{ word: string }>(
    `SELECT word FROM placeWords
     WHERE length(word) BETWEEN $length - 1 AND $length + 1 AND (word GLOB $start OR word GLOB $end)`,
    {
      $length: typed.length,
      $start: `${typed.slice(0, middle)}*`,
      $end: `*${typed.slice(middle + 1)}`,
    },
  );

  return candidates.map(({ word }) => word).filter((word) => isOneEditApart(typed, word));
}

export async function isPlaceWord(db: SqlReader, word: string): Promise<boolean> {
  return (await db.getFirstAsync('SELECT 1 FROM placeWords WHERE word = ?', [word])) !== null;
}
