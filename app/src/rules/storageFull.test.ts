import { isStorageFull } from './storageFull';

test.each([
  "Call to function 'NativeDatabase.execAsync' has been rejected.\n→ Caused by: Error code 13: database or disk is full",
  'database or disk is full (code 13 SQLITE_FULL)',
  'java.io.IOException: write failed: ENOSPC (No space left on device)',
  'Failed to write manifest file.Error Domain=NSCocoaErrorDomain Code=640 "…"',
  'You can’t save the file “a.jpg” because the volume “User” is out of space.',
  'The file couldn’t be saved because there isn’t enough space.',
  'Die Datei konnte nicht gesichert werden, da nicht genügend Speicherplatz verfügbar ist.',
])('"%s" means that the storage is full', (message) => {
  expect(isStorageFull(new Error(message))).toBe(true);
});

test.each([
  new Error('Error code 11: database disk image is malformed'),
  new Error('Error code 10: disk I/O error'),
  new Error('open failed: ENOENT (No such file or directory)'),
  new Error('The job is full.'),
  null,
])('%s does not mean that the storage is full', (error) => {
  expect(isStorageFull(error)).toBe(false);
});

test('a full disk is found behind an error that it caused', () => {
  const error = new Error('The backup failed.', { cause: new Error('No space left on device') });

  expect(isStorageFull(error)).toBe(true);
});
