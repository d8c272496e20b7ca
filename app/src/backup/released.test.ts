import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { strFromU8, unzipSync } from 'fflate';
import { z } from 'zod';

import { openNodeSqlite } from '../../../dev/stand-ins/nodeSqlite';
import {
  anEmptyStore,
  backUp,
  restore,
  restoreChoosing,
  type Store,
} from '../../tests/fixtures/backup';
import { readReleased } from '../../tests/fixtures/releasedFiles';
import { emptyWork } from '../rules/work';
import { openDatabase } from '../storage/openDatabase';
import { readAllWork } from '../storage/work/allWork';
import { listJobs } from '../storage/work/jobLists';
import { searchJobIds } from '../storage/work/jobSearch';
import { workMigrations } from '../storage/work/migrations';

const zip = readReleased('backup-format-1.zip');
const entries = unzipSync(zip);

/** A photo's `finding` becomes a record of its own, which markedPhotos.test.ts covers. */
const DROPPED_FIELDS = ['changedAt', 'finding'];

/** Reads the released records as plain JSON, so that no schema of today can drop a field unnoticed. */
function releasedWork(): object {
  const json = strFromU8(entries['content.json'] ?? new Uint8Array());
  const content: unknown = JSON.parse(json, (key, value: unknown) =>
    DROPPED_FIELDS.includes(key) ? undefined : value,
  );
  const { logo, ...lists } = z
    .object({ work: z.looseObject({ logo: z.string() }) })
    .parse(content).work;

  return { ...lists, logos: [{ dataUrl: logo }] };
}

const workIn = ({ workDb, files }: Store) => readAllWork(workDb, files);

test('a released backup restores with every field of every record', async () => {
  const phone = await anEmptyStore();

  await restore(phone, zip);

  expect(await workIn(phone)).toMatchObject(releasedWork());
});

test('a released backup restores with all of its files', async () => {
  const phone = await anEmptyStore();

  await restore(phone, zip);

  const paths = Object.keys(entries).filter((path) => !path.endsWith('.json'));
  expect([...phone.files.savedPaths].sort()).toEqual(paths.sort());
});

describe('a released work.db', () => {
  let folder: string;
  let phone: Store;

  beforeEach(async () => {
    folder = mkdtempSync(`${tmpdir()}/turmlog-`);
    writeFileSync(`${folder}/work.db`, readReleased('work.db'));
    const workDb = await openDatabase(openNodeSqlite(`${folder}/work.db`), workMigrations);
    phone = { ...(await anEmptyStore()), workDb };
    for (const [path, bytes] of Object.entries(entries)) await phone.files.write(path, bytes);
  });

  afterEach(() => rmSync(folder, { recursive: true }));

  test('has jobs that the search finds', async () => {
    const jobs = await listJobs(phone.workDb);

    expect(await searchJobIds(phone.workDb, jobs[0]?.title.toUpperCase() ?? '')).toContain(
      jobs[0]?.id,
    );
  });

  test('opens with every field of every record', async () => {
    expect(await workIn(phone)).toMatchObject(releasedWork());
  });

  test('moves whole to a new phone', async () => {
    const newPhone = await anEmptyStore();

    await restore(newPhone, await backUp(phone));

    expect(await workIn(newPhone)).toMatchObject(releasedWork());
  });

  test('finds nothing to add or ask in its own released backup', async () => {
    const plan = await restoreChoosing(phone, zip, () => 'file');

    expect(plan).toMatchObject({ added: emptyWork(), filledCount: 0, differences: [] });
  });
});
