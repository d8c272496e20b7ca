// expo-sqlite passes SQLite's errors on only as text.
const FILE_DAMAGE = /disk image is malformed|malformed database schema|file is not a database/;

/** SQLite can read the row, but its JSON is not what the app wrote. */
export class DamagedRecordError extends Error {
  override name = 'DamagedRecordError';
}

export function isDamage(error: unknown): boolean {
  return error instanceof DamagedRecordError || FILE_DAMAGE.test(String(error));
}
