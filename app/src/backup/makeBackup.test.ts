import { crc32 } from 'node:zlib';

import { unzipSync, ZipPassThrough } from 'fflate';

import { MAX_ENTRY_BYTES } from './format';
import { makeBackup } from './makeBackup';
import { aFullStore, backUp, type Store } from '../../tests/fixtures/backup';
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
  const control = { signal: cancel.signal, onProgress: () => cancel.abort() };

  await expect(makeBackup(store, readSettings(), control)).rejects.toThrow();
  expect(store.files.temporary).toEqual([]);
});

test('no backup is made with a file that would be too large to restore', async () => {
  const store = await aFullStore();
  store.files.readBytes = () => Promise.resolve(new Uint8Array(MAX_ENTRY_BYTES + 1));

  await expect(backUp(store)).rejects.toMatchObject({ problem: 'fileTooLarge' });
});

describe('a repeated backup', () => {
  const PHOTO = 'photos/first.jpg';

  /** In a zip's directory, which comes last, the CRC-32 stands 30 bytes before the entry's name. */
  const crcOfPhotoIn = (zip: Buffer) => zip.readUInt32LE(zip.lastIndexOf(PHOTO) - 30);
  const photoOn = ({ files }: Store) => files.read(files.uriOf(PHOTO));

  let store: Store;

  beforeEach(async () => {
    store = await aFullStore();
    await backUp(store);
  });

  test('does not work out the CRC of a photo again', async () => {
    const workOutCrc = jest.spyOn(ZipPassThrough.prototype, 'push');

    await backUp(store);

    expect(workOutCrc).not.toHaveBeenCalledWith(photoOn(store), true);
  });

  test('has the right CRC for an unchanged photo', async () => {
    expect(crcOfPhotoIn(await backUp(store))).toBe(crc32(photoOn(store)));
  });

  test('has the right CRC for a photo that was replaced by one of the same size', async () => {
    await store.files.write(PHOTO, Buffer.alloc(photoOn(store).length, 'x'));

    expect(crcOfPhotoIn(await backUp(store))).toBe(crc32(photoOn(store)));
  });

  test('does not trust a damaged cache', async () => {
    const crc = crc32(photoOn(store));
    const { cache } = store.files;
    for (const [name, text] of cache) cache.set(name, text.replace(String(crc), '1'));

    expect(crcOfPhotoIn(await backUp(store))).toBe(crc);
  });
});
