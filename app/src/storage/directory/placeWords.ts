import { isOneEditApart } from '../../rules/search/typingErrors';
import { foldWords, isNumber } from '../../rules/search/words';
import type { SqlDriver, SqlReader } from '../../types/database';

/** Shorter words are not corrected, because too many places are one letter away from them. */
const MIN_LETTERS = 4;

export function isPlaceLike(word: string): boolean {
  return word.length >= MIN_LETTERS && !isNumber(word);
}

/** Lists the words of all names, farms and municipalities, from which typing errors are corrected. */
export async function rebuildPlaceWords(transaction: SqlDriver): Promise<void> {
  const columns = await transaction.getAllAsync<{ text: string | null }>(
    `SELECT group_concat(nameWords) AS text FROM turbines
     UNION ALL SELECT group_concat(DISTINCT farmWords) FROM turbines
     UNION ALL SELECT group_concat(DISTINCT municipality) FROM turbines`,
    [],
  );
  const words = new Set(columns.flatMap(({ text }) => foldWords(text ?? '')));

  await transaction.execAsync('DELETE FROM placeWords');
  await transaction.runAsync('INSERT INTO placeWords SELECT value FROM json_each(?)', [
    JSON.stringify([...words].filter(isPlaceLike)),
  ]);
}

/** Finds the place words that are one typing error away from a word. */
export async function findSimilarWords(db: SqlReader, typed: string): Promise<string[]> {
  // One error leaves either the letters before the middle one intact, or those after it.
  const middle = Math.floor(typed.length / 2);
  const candidates = await db.getAllAsync<{ word: string }>(
    `SELECT word FROM placeWords
     WHERE length(word) BETWEEN $length - 1 AND $length + 1 AND (word GLOB $start OR word GLOB $end)
     ORDER BY word`,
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
