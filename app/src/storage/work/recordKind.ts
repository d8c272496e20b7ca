import type { OnDamaged } from './parseStored';
import type { SqlDriver, SqlReader } from '../../types/database';
import type { Files } from '../../types/files';
import type { KindRules } from '../../types/restore';
import type { Kind, Records } from '../../types/work';

/** The module of each kind exports this, which is all that a backup and a restore know of it. */
export interface RecordKind<K extends Kind> extends KindRules<K> {
  readAll: (db: SqlReader, files: Files, onDamaged?: OnDamaged) => Promise<Records[K][]>;
  /** Adds the records, or overwrites those that have the same key. */
  writeAll: (transaction: SqlDriver, records: Records[K][]) => Promise<void>;
}
