import { unzipSync } from 'fflate';

import { makeBackup } from './makeBackup';
import { aFullStore, backUp } from '../../tests/fixtures/backup';
import { aPhoto } from '../../tests/fixtures/job';
import { readSettings } from '../rules/settings';
import { addPhoto } from '../storage/work/photos';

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

test('no backup is made that would be too large to restore', async () => {
  const store = await aFullStore();
  for (let id = 0; id < 40; id++)
    await addPhoto(store, aPhoto({ id: `${id}` }), store.files.writeTemporary(''));
  store.files.sizeOf = () => 100_000_000;

  await expect(backUp(store)).rejects.toMatchObject({ problem: 'tooMuchWork' });
});
