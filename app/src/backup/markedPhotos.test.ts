import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { upgradeContent } from './upgradeContent';
import { openNodeSqlite } from '../../../dev/stand-ins/nodeSqlite';
import { anEmptyStore, restore, restoreChoosing, type Store } from '../../tests/fixtures/backup';
import { aFindingInput } from '../../tests/fixtures/findingInput';
import { MAY, openOn } from '../../tests/fixtures/findingStory';
import { aJob, aPhoto } from '../../tests/fixtures/job';
import { readReleased } from '../../tests/fixtures/releasedFiles';
import { openDatabase } from '../storage/openDatabase';
import { readAllWork } from '../storage/work/allWork';
import { saveFinding, setFindingState } from '../storage/work/findings/changeFindings';
import { addJob, readWholeJob } from '../storage/work/jobs';
import { workMigrations } from '../storage/work/migrations';

const JOB_ID = '3584ea0e-e6b6-42c5-ad7e-78b045eefa32';
const BOLT = {
  id: '5fab2d59-dd18-4358-9c9c-758b94a8efb8',
  caption: 'Flansch 2, Schraube 41 gerissen ⚠️',
};
const OIL = { id: '8d4d5c41-2ed6-42ab-b454-ab803b240f1c', caption: 'Ölspur <Getriebe> & "Lager"' };

const zip = readReleased('backup-format-1.zip');
let folder: string;

beforeEach(() => {
  folder = mkdtempSync(`${tmpdir()}/turmlog-`);
});

afterEach(() => rmSync(folder, { recursive: true }));

/** Opens the released work.db. `sqlBefore` stands for what the user did before the update. */
async function anUpdatedPhone(sqlBefore = ''): Promise<Store> {
  writeFileSync(`${folder}/work.db`, readReleased('work.db'));
  const driver = openNodeSqlite(`${folder}/work.db`);
  await driver.execAsync(sqlBefore);

  return { ...(await anEmptyStore()), workDb: await openDatabase(driver, workMigrations) };
}

async function aRestoredPhone(): Promise<Store> {
  const phone = await anEmptyStore();
  await restore(phone, zip);

  return phone;
}

test.each([
  { source: 'work.db', open: anUpdatedPhone },
  { source: 'backup', open: aRestoredPhone },
])('each marked photo of a released $source becomes a finding', async ({ open }) => {
  const { workDb } = await open();

  expect((await readWholeJob(workDb, JOB_ID)).findings).toMatchObject([
    {
      state: 'new',
      details: { description: BOLT.caption, severity: 'major' },
      photoIds: [BOLT.id],
    },
    { state: 'new', details: { description: OIL.caption, severity: 'minor' }, photoIds: [OIL.id] },
  ]);
});

test('the update and a restore make the same entries', async () => {
  const entriesOn = async ({ workDb, files }: Store) =>
    (await readAllWork(workDb, files)).findingEntries;

  expect(await entriesOn(await anUpdatedPhone())).toEqual(await entriesOn(await aRestoredPhone()));
});

test('a marked photo without a caption becomes a finding in the update', async () => {
  const phone = await anUpdatedPhone("UPDATE photos SET caption = ''");

  expect(await openOn(phone)).toEqual(['', '']);
});

test('a marked photo without a caption becomes a finding in a backup', () => {
  const photos = [{ ...aPhoto(), finding: 'major' }];

  const content = upgradeContent(
    { work: { jobs: [aJob()], photos, lmraDrafts: [], wrenches: [], logo: null } },
    1,
  );

  expect(content).toMatchObject({
    work: { findingEntries: [{ description: '', severity: 'major' }] },
  });
});

describe('the old backup, restored after the update,', () => {
  test('doubles no finding', async () => {
    const phone = await anUpdatedPhone();

    await restore(phone, zip);

    expect(await openOn(phone)).toEqual([BOLT.caption, OIL.caption]);
  });

  test('does not ask about a finding that has been reworded', async () => {
    const phone = await anUpdatedPhone();
    const reworded = aFindingInput({ id: OIL.id, description: 'Oil leak', component: 'gearbox' });
    await saveFinding(phone.workDb, JOB_ID, reworded, phone.now());

    const { differences } = await restoreChoosing(phone, zip, () => 'file');

    expect(differences).toEqual([]);
  });

  test('does not reopen a finding that has been fixed', async () => {
    const phone = await anUpdatedPhone();
    const { job } = await readWholeJob(phone.workDb, JOB_ID);
    await addJob(phone.workDb, { ...MAY, turbine: job.turbine });
    await setFindingState(
      phone.workDb,
      MAY.id,
      { id: BOLT.id, state: 'fixed' },
      new Date(MAY.date),
    );

    await restore(phone, zip);

    expect(await openOn(phone)).toEqual([OIL.caption]);
  });
});
