import { deleteFinding, setFindingState } from './changeFindings';
import { readFindingPage } from './findingPage';
import { openEmptyDatabases } from '../../../../tests/fixtures/directory';
import { aJob } from '../../../../tests/fixtures/job';
import { storeOpenFinding } from '../../../../tests/fixtures/openFinding';
import { aTurbine } from '../../../../tests/fixtures/turbine';
import { MORNING } from '../../../../tests/fixtures/weather';
import type { Database } from '../../../types/database';
import { addJob } from '../jobs';

const TODAY = '2027-01-07';
const YESTERDAY = '2027-01-06';

let db: Database;
beforeEach(async () => {
  db = (await openEmptyDatabases()).workDb;
});

function inFarm(windFarm: string | null, lat = 54) {
  return {
    turbine: aTurbine({ id: `${windFarm} ${lat}`, windFarm, lat, municipality: `Ort ${lat}` }),
  };
}

async function idsByFarm(limit?: number) {
  const { farms } = await readFindingPage(db, TODAY, { limit });

  return farms.map(({ findings }) => findings.map(({ id }) => id));
}

test('farms with an overdue finding come first, and then those with a major one', async () => {
  await storeOpenFinding(db, 'minor', { job: inFarm('Ahorn') });
  await storeOpenFinding(db, 'major', { job: inFarm('Birke'), severity: 'major' });
  await storeOpenFinding(db, 'overdue', { job: inFarm('Eiche'), dueDate: YESTERDAY });

  expect(await idsByFarm()).toEqual([['overdue'], ['major'], ['minor']]);
});

test('two spellings of a farm share one group, with the major finding first', async () => {
  await storeOpenFinding(db, 'minor', { job: inFarm('WP Nordfeld') });
  await storeOpenFinding(db, 'major', { job: inFarm('Windpark Nordfeld'), severity: 'major' });

  expect(await idsByFarm()).toEqual([['major', 'minor']]);
});

test('farms of the same name that are far apart stay apart', async () => {
  await storeOpenFinding(db, 'north', { job: inFarm('Nordfeld', 54) });
  await storeOpenFinding(db, 'south', { job: inFarm('Nordfeld', 49) });

  expect(await idsByFarm()).toHaveLength(2);
});

test('a turbine without a farm goes by its municipality', async () => {
  await storeOpenFinding(db, 'rust', { job: inFarm(null) });

  expect((await readFindingPage(db, TODAY)).farms).toMatchObject([{ site: 'Ort 54' }]);
});

test('a page ends with a whole farm', async () => {
  await storeOpenFinding(db, 'a', { job: inFarm('Ahorn') });
  await storeOpenFinding(db, 'b', { job: inFarm('Ahorn') });
  await storeOpenFinding(db, 'c', { job: inFarm('Birke') });

  expect(await idsByFarm(1)).toEqual([['a', 'b']]);
});

test('the counts include the farms beyond the page', async () => {
  await storeOpenFinding(db, 'a', { job: inFarm('Ahorn'), dueDate: YESTERDAY });
  await storeOpenFinding(db, 'b', { job: inFarm('Birke'), dueDate: TODAY, severity: 'major' });

  const { counts } = await readFindingPage(db, TODAY, { limit: 1 });

  expect(counts).toEqual({ open: 2, overdue: 1, major: 1 });
});

test('a fixed finding is neither listed nor counted', async () => {
  await storeOpenFinding(db, 'rust');
  await setFindingState(db, 'rust', { id: 'rust', state: 'fixed' }, MORNING);

  expect(await readFindingPage(db, TODAY)).toMatchObject({ counts: { open: 0 }, farms: [] });
});

test('a finding counts again when its fix is taken back', async () => {
  await storeOpenFinding(db, 'rust');
  await addJob(db, aJob({ id: 'repair' }));
  await setFindingState(db, 'repair', { id: 'rust', state: 'fixed' }, MORNING);

  await setFindingState(db, 'repair', { id: 'rust', state: null }, MORNING);

  expect((await readFindingPage(db, TODAY)).counts.open).toBe(1);
});

test('a deleted finding is no longer counted', async () => {
  await storeOpenFinding(db, 'leak');
  await storeOpenFinding(db, 'rust');

  await deleteFinding(db, 'rust', 'rust');

  expect((await readFindingPage(db, TODAY)).counts.open).toBe(1);
});
