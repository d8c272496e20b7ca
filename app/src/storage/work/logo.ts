import type { RecordKind } from './recordKind';
import type { Database, SqlDriver, SqlReader } from '../../types/database';

/** Returns the company's logo as a data URL. The logo is small, so it needs no file. */
export async function findLogo(db: SqlReader): Promise<string | null> {
  const row = await db.getFirstAsync<{ dataUrl: string }>('SELECT dataUrl FROM logo', []);

  return row?.dataUrl ?? null;
}

export function saveLogo(db: Database, dataUrl: string | null): Promise<void> {
  return db.transaction((transaction) => writeLogo(transaction, dataUrl));
}

async function writeLogo(transaction: SqlDriver, dataUrl: string | null): Promise<void> {
  await transaction.execAsync('DELETE FROM logo');
  if (dataUrl !== null) await transaction.runAsync('INSERT INTO logo VALUES (?)', [dataUrl]);
}

export const logoKind: RecordKind<'logos'> = {
  // A phone has one logo at most.
  keyOf: () => 'logo',
  jobIdOf: () => null,
  fields: { dataUrl: {} },
  readAll: (db) => db.getAllAsync('SELECT dataUrl FROM logo', []),
  writeAll: async (transaction, [logo]) => {
    if (logo) await writeLogo(transaction, logo.dataUrl);
  },
};
