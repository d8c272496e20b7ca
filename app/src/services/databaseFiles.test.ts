import { Directory } from 'expo-file-system';

import { databaseFiles } from './databaseFiles';
import { files } from './files';

// This test runs against the in-memory file system that expo-file-system provides.
const mockNamesIn = (uri: string) =>
  Promise.resolve(new Directory(uri).list().map(({ name }) => name));
jest.mock('expo-file-system/legacy', () => ({
  readDirectoryAsync: (uri: string) => mockNamesIn(uri),
}));
jest.mock('expo-sqlite', () => ({}));

test('a renamed database has its bytes under the new name only', async () => {
  await files.write('SQLite/work.db', Uint8Array.of(1, 2, 3));

  await databaseFiles.rename('work.db', 'damaged-work.db');

  expect(await databaseFiles.list()).toEqual(['damaged-work.db']);
  expect([...(await databaseFiles.read('damaged-work.db'))]).toEqual([1, 2, 3]);
});
