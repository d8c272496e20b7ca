import type { Backup } from './openBackup';
import { insertRow } from '../storage/work/rows';
import type { Database, SqlReader } from '../types/database';

// The restored parts are stored in work.db, so that they are lost or rolled back together with the
// work.

/** `PartsStatus` says which parts of one backup this phone has restored. */
export interface PartsStatus {
  backupId: string;
  createdAt: string;
  total: number;
  restored: number[];
}

type PartRow = Omit<PartsStatus, 'restored'> & { number: number; isWhole: number };

/** The backup that was restored last comes first. */
export async function readRestoredParts(db: SqlReader): Promise<PartsStatus[]> {
  const rows = await db.getAllAsync<PartRow>('SELECT * FROM restoredParts ORDER BY rowid DESC', []);
  const statuses = new Map<string, PartsStatus>();

  for (const { number, isWhole, ...backup } of rows) {
    const status = statuses.get(backup.backupId) ?? { ...backup, restored: [] };
    if (isWhole && !status.restored.includes(number)) status.restored.push(number);
    statuses.set(backup.backupId, status);
  }

  return [...statuses.values()];
}

/** A damaged part stays missing, so that its backup is never called complete. */
export async function recordRestoredPart(
  db: Database,
  { backupId, createdAt, part, lostFiles }: Backup,
): Promise<void> {
  if (part.total === 1) return;

  const row: PartRow = { backupId, createdAt, ...part, isWhole: lostFiles.length === 0 ? 1 : 0 };
  await db.transaction((transaction) => insertRow(transaction, 'restoredParts', row));
}

export function missingParts({ total, restored }: PartsStatus): number[] {
  return Array.from({ length: total }, (_, index) => index + 1).filter(
    (number) => !restored.includes(number),
  );
}
