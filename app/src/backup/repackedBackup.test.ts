import { readFileSync } from 'node:fs';

import { strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { anEmptyStore, everythingIn, restore } from '../../tests/fixtures/backup';

const readFixture = (name: string) => readFileSync(`${__dirname}/../../tests/fixtures/${name}`);

const original = readFixture('backupFormat1.zip');
const entries = unzipSync(original);
const clutter = strToU8('added by the system');

function renameEntries(rename: (path: string) => string): Unzipped {
  return Object.fromEntries(Object.entries(entries).map(([path, bytes]) => [rename(path), bytes]));
}

async function afterRestoring(zip: Uint8Array): Promise<Record<string, unknown>> {
  const store = await anEmptyStore();
  await restore(store, zip);

  return everythingIn(store);
}

test.each<[string, Uint8Array]>([
  ['deflated', zipSync(entries)],
  ['in a folder', zipSync({ Übergabe: { Backup: entries } })],
  ['by macOS', zipSync({ Backup: entries, __MACOSX: { Backup: { '._manifest.json': clutter } } })],
  ['with a Thumbs.db', zipSync({ ...entries, 'photos/Thumbs.db': clutter })],
  ['with backslashes', zipSync(renameEntries((path) => `Backup\\${path.replace('/', '\\')}`))],
  ['by Info-ZIP as Zip64', readFixture('backupFormat1Zip64.zip')],
])('a backup that was zipped again %s restores like the original', async (_how, zip) => {
  expect(await afterRestoring(zip)).toEqual(await afterRestoring(original));
});

test('a zip of two backups is refused, so that neither passes for the whole', async () => {
  await expect(afterRestoring(zipSync({ first: entries, second: entries }))).rejects.toMatchObject({
    problem: 'severalBackups',
  });
});
