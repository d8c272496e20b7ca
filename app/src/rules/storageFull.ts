// The native modules give a full disk no error code of its own, so only the message tells.
const FULL_DISK_MESSAGES = [
  // SQLite says this through expo-sqlite, and through AsyncStorage on Android.
  /database or disk is full/i,
  // The system says this through expo-file-system on Android.
  /ENOSPC|No space left on device/i,
  // AsyncStorage on iOS prints the whole NSError, in which 640 means "out of space".
  /NSCocoaErrorDomain Code=640\b/,
  // expo-file-system on iOS passes on only the system's sentence, in English or German.
  /out of space|(isn.t|not) enough (disk |free )?space/i,
  /nicht (genügend|genug|ausreichend) (freie[nr] )?(Speicher)?platz|Volume .*\bvoll\b/i,
];

/** Tells whether an error, or one that caused it, says that the phone's storage is full. */
export function isStorageFull(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  const message = 'message' in error ? String(error.message) : '';

  return (
    FULL_DISK_MESSAGES.some((pattern) => pattern.test(message)) ||
    ('cause' in error && isStorageFull(error.cause))
  );
}
