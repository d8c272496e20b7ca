import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { contentSchema } from './contentSchema';
import { openBackup } from './openBackup';
import {
  aFullStore,
  anEmptyStore,
  backUp,
  everythingIn,
  restore,
} from '../../tests/fixtures/backup';
import { readAllWork } from '../storage/work/allWork';
import type { BackupProblem } from '../types/backup';

function withEntry(zip: Uint8Array, path: string, change: (text: string) => string): Uint8Array {
  const entries = unzipSync(zip);
  const changed = strToU8(change(strFromU8(entries[path] ?? new Uint8Array())));

  return zipSync({ ...entries, [path]: changed }, { level: 0 });
}

test.each<[string, BackupProblem, (zip: Uint8Array) => Uint8Array]>([
  ['an empty file', 'foreign', () => new Uint8Array()],
  ['a PDF', 'foreign', () => strToU8('%PDF-1.7')],
  ['another zip', 'foreign', () => zipSync({ 'report.pdf': strToU8('%PDF-1.7') })],
  [
    'another app’s manifest',
    'foreign',
    (zip) => withEntry(zip, 'manifest.json', () => '{"version":1}'),
  ],
  [
    'a later format',
    'newerFormat',
    (zip) => withEntry(zip, 'manifest.json', () => '{"format":"turmlog-backup","version":999}'),
  ],
  ['half a backup', 'damaged', (zip) => zip.subarray(0, zip.length / 2)],
  [
    'a broken manifest',
    'damaged',
    (zip) => withEntry(zip, 'manifest.json', (json) => json.slice(1)),
  ],
  [
    'a changed record',
    'damaged',
    (zip) => withEntry(zip, 'content.json', (json) => json.replace('Gate', 'Gait')),
  ],
  ['a path upwards', 'unsafePath', (zip) => withEntry(zip, 'photos/../../work.db', () => '')],
  ['an absolute path', 'unsafePath', (zip) => withEntry(zip, '/work.db', () => '')],
])('%s is refused as %s, and nothing changes', async (_file, problem, spoil) => {
  const store = await anEmptyStore();
  const before = await everythingIn(store);

  await expect(restore(store, spoil(await backUp(await aFullStore())))).rejects.toMatchObject({
    problem,
  });
  expect(await everythingIn(store)).toEqual(before);
});

function withFlippedBit(zip: Buffer, at: number): Uint8Array {
  return zip.map((byte, index) => (index === at ? byte ^ 1 : byte));
}

test.each<[string, (zip: Buffer) => Uint8Array]>([
  ['without its last ten bytes', (zip) => zip.subarray(0, -10)],
  ['cut off in its directory', (zip) => zip.subarray(0, zip.lastIndexOf('content.json'))],
  [
    'with a flipped bit in its directory',
    (zip) => withFlippedBit(zip, zip.lastIndexOf('PK\x01\x02')),
  ],
  ['with a flipped bit in its first byte', (zip) => withFlippedBit(zip, 0)],
])('a backup %s restores like the intact one', async (_damage, spoil) => {
  const zip = await backUp(await aFullStore());
  const fromIntact = await anEmptyStore();
  await restore(fromIntact, zip);
  const store = await anEmptyStore();

  await restore(store, spoil(zip));

  expect(await everythingIn(store)).toEqual(await everythingIn(fromIntact));
});

test('a record whose path leaves its folder is not accepted', async () => {
  const { workDb, files } = await aFullStore();
  const json = JSON.stringify({ work: await readAllWork(workDb, files), settings: {} });

  expect(() => contentSchema.parse(JSON.parse(json.replace('reports/', 'reports/../')))).toThrow(
    'filePath',
  );
});

test('a file of more than 4 GB is refused unread', async () => {
  const file = {
    read: () => Promise.reject(new Error('It was read')),
    close: jest.fn(),
    sizeBytes: 4_000_000_001,
  };

  await expect(openBackup(await anEmptyStore(), file)).rejects.toMatchObject({
    problem: 'tooLarge',
  });
});
