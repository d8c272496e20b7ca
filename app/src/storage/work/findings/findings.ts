import type { SqlDriver, SqlReader } from '../../../types/database';
import type { Finding } from '../../../types/finding';
import { toRecords, type OnDamaged } from '../parseStored';
import type { RecordKind } from '../recordKind';
import type { RowOf } from '../rows';
import { turbineFromJson, turbineToJson } from '../turbineJson';

async function listAllFindings(db: SqlReader, onDamaged?: OnDamaged): Promise<Finding[]> {
  const rows = await db.getAllAsync<RowOf<Finding>>(
    'SELECT id, turbine FROM findings ORDER BY rowid',
    [],
  );

  return toRecords(
    rows,
    ({ id, turbine }) => ({ id, turbine: turbineFromJson(turbine) }),
    onDamaged,
  );
}

export async function writeFindings(transaction: SqlDriver, findings: Finding[]): Promise<void> {
  for (const { id, turbine } of findings) {
    await transaction.runAsync(
      'INSERT OR IGNORE INTO findings (id, turbineId, turbine) VALUES (?, ?, ?)',
      [id, turbine.id, turbineToJson(turbine)],
    );
  }
}

/** Lists the ids of the findings for which no other job on this phone has an entry. */
export async function listFindingsOnlyIn(db: SqlReader, jobId: string): Promise<string[]> {
  const rows = await db.getAllAsync<{ findingId: string }>(
    `SELECT findingId FROM findingEntries AS entry
     WHERE jobId = ? AND NOT EXISTS (
       SELECT 1 FROM findingEntries AS other JOIN jobs ON jobs.id = other.jobId
       WHERE other.findingId = entry.findingId AND other.jobId != entry.jobId)`,
    [jobId],
  );

  return rows.map(({ findingId }) => findingId);
}

export async function deleteFindingsOnlyIn(transaction: SqlDriver, jobId: string): Promise<void> {
  await transaction.runAsync('DELETE FROM findings WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(await listFindingsOnlyIn(transaction, jobId)),
  ]);
}

export const findingKind: RecordKind<'findings'> = {
  keyOf: ({ id }) => id,
  jobIdOf: () => null,
  fields: {},
  readAll: (db, _files, onDamaged) => listAllFindings(db, onDamaged),
  writeAll: writeFindings,
};
