import type { Database, SqlReader } from '../../types/database';

/** The company's logo as a data URL. It is small, so it needs no file. */
export async function findLogo(db: SqlReader): Promise<string | null> {
  const row = await db.getFirstAsync<{ dataUrl: string }>('SELECT dataUrl FROM logo', []);

  return row?.dataUrl ?? null;
}

export async function saveLogo(db: Database, dataUrl: string | null): Promise<void> {
  await db.write(async (transaction) => {
    await transaction.execAsync('DELETE FROM logo');
    if (dataUrl !== null) await transaction.runAsync('INSERT INTO logo VALUES (?)', [dataUrl]);
  });
}
