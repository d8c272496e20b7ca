import { unzipSync } from 'fflate';

import { LARGEST_ENTRY_BYTES } from './format';
import { makeBackup } from './makeBackup';
import { aFullStore, backUp } from '../../tests/fixtures/backup';
import { readSettings } from '../rules/settings';

test('a backup is a zip that another reader opens', async () => {
  expect(Object.keys(unzipSync(await backUp(await aFullStore())))).toEqual([
    'content.json',
    'photos/second.jpg',
    'photos/first.jpg',
    expect.stringMatching(/^reports\/.*\.pdf$/),
    expect.stringMatching(/^held\//),
    'manifest.json',
  ]);
});

test('a cancelled backup leaves no file', async () => {
  const store = await aFullStore();
  const cancel = new AbortController();
  const running = { signal: cancel.signal, onProgress: () => cancel.abort() };

  await expect(makeBackup(store, readSettings(), running)).rejects.toThrow();
  expect(store.files.temporary).toEqual([]);
});

test('no backup is made with a file that would be too large to restore', async () => {
  const store = await aFullStore();
  store.files.readBytes = () => Promise.resolve(new Uint8Array(LARGEST_ENTRY_BYTES + 1));

  await expect(backUp(store)).rejects.toMatchObject({ problem: 'fileTooLarge' });
});
