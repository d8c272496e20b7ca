import * as fc from 'fast-check';

import {
  aFullStore,
  backUp,
  everythingIn,
  restoreChoosing,
  type Store,
} from '../../tests/fixtures/backup';
import { applyEdits, edits } from '../../tests/fixtures/edits';
import { check, JUNE } from '../../tests/fixtures/findingStory';
import { aJob } from '../../tests/fixtures/job';
import { listJobFindings } from '../storage/work/findings/jobFindings';
import { listOpenFindings } from '../storage/work/findings/openFindings';
import type { Choice } from '../types/restore';

const JOB_COLUMNS = [
  'title',
  'taskType',
  'activity',
  'liftLimitMs',
  'date',
  'customer',
  'orderNumber',
  'status',
  'notes',
  'stateLeft',
];
const ENTRY_COLUMNS = ['state', 'description', 'severity', 'radiusM'];

/**
 * Each query returns values with a `place`, which has the same form as the id of a restore
 * difference.
 */
const VALUE_QUERIES = [
  ...JOB_COLUMNS.map((column) => `SELECT 'jobs/' || id || '/${column}', ${column} FROM jobs`),
  "SELECT 'photos/' || id || '/caption', caption FROM photos",
  "SELECT 'photos/' || id || '/lat', lat || ' ' || lon FROM photos",
  "SELECT 'findings/' || id, turbine FROM findings",
  ...ENTRY_COLUMNS.map(
    (column) =>
      `SELECT 'findingEntries/' || findingId || '/' || jobId || '/${column}', ${column}
       FROM findingEntries WHERE jobId IN (SELECT id FROM jobs)`,
  ),
  "SELECT 'findingEntries/' || findingId || '/' || jobId || '/' || photoId, 1 FROM findingPhotos",
  ...['times', 'parts', 'bolts'].map(
    (list) => `SELECT 'serviceSheets/' || jobId || '/${list}', ${list} FROM serviceSheets`,
  ),
  "SELECT 'lmras/' || (record ->> 'id'), record FROM lmras",
  "SELECT 'lmraDrafts/' || jobId || '/form', touchedAt || (form -> 'notes') FROM lmraDrafts",
  "SELECT 'favorites/' || turbineId, turbine FROM favorites",
  "SELECT 'siteNotes/' || turbineId || '/' || field || '/text', text FROM siteNotes",
  "SELECT 'wrenches/' || id || '/chart', pressureUnit || torqueUnit || chart FROM wrenches",
  "SELECT 'logos/logo/dataUrl', dataUrl FROM logo",
];

/** Reads every filled value and every file of a phone, without the backup's own code. */
async function valuesIn({ workDb, files }: Store): Promise<Map<string, string>> {
  const rows = await workDb.getAllAsync<{ place: string; value: string }>(
    `WITH found (place, value) AS (${VALUE_QUERIES.join(' UNION ALL ')})
     SELECT * FROM found WHERE value != ''`,
    [],
  );
  const owners = await workDb.getAllAsync<{ id: string; filePath: string }>(
    'SELECT id, filePath FROM photos UNION ALL SELECT id, filePath FROM reports',
    [],
  );
  const contentOf = (path: string) => String(files.read(files.uriOf(path)));

  const values = new Map(rows.map(({ place, value }) => [place, value]));
  for (const { id, filePath } of owners) values.set(`files/${id}`, contentOf(filePath));
  for (const path of await files.list('held')) values.set(path, contentOf(path));
  return values;
}

const scenarios = fc.record({
  // Random edits too rarely take back a check that the other phone also has.
  checkTakenBackOn: fc.constantFrom(null, 'own', 'other'),
  ownEdits: edits,
  otherEdits: edits,
  wishFor: fc.func(fc.constantFrom<Choice>('phone', 'file', 'both')),
});
type Scenario = typeof scenarios extends fc.Arbitrary<infer Value> ? Value : never;

/** Both phones begin with the same work, and then each is edited by itself. */
async function play({ checkTakenBackOn, ownEdits, otherEdits, wishFor }: Scenario) {
  const phone = await aFullStore();
  const other = await aFullStore();
  if (checkTakenBackOn !== null) {
    const job = aJob({ id: 'job-2' });
    await check(phone, job, 'stillThere');
    await check(other, job, 'stillThere');
    await check(checkTakenBackOn === 'own' ? phone : other, job, null);
  }
  await applyEdits(phone, 'own', ownEdits);
  await applyEdits(other, 'other', otherEdits);

  const zip = await backUp(other);
  const chosen = new Map<string, Choice>();
  const restore = () =>
    restoreChoosing(phone, zip, ({ id, canKeepBoth }) => {
      const choice = wishFor(id) === 'both' && !canKeepBoth ? 'file' : wishFor(id);
      chosen.set(id, choice);

      return choice;
    });

  return { phone, other, chosen, restore };
}

test('no value of either phone goes that the user did not choose to drop', async () => {
  const property = fc.property(scenarios, async (scenario) => {
    const { phone, other, chosen, restore } = await play(scenario);
    const before = await valuesIn(phone);

    await restore();

    const after = await valuesIn(phone);
    // An entry's wording and photos go with it only if the user chooses the side that took it back.
    const isTakenBackBy = (side: Choice, place: string) => {
      const placeOfState = place.replace(/[^/]*$/, 'state');

      return chosen.get(placeOfState) === side && !after.has(placeOfState);
    };
    const lost = (values: Map<string, string>, droppedBy: Choice) =>
      [...values].filter(([place, value]) => {
        if (isTakenBackBy(droppedBy, place)) return false;
        if (chosen.get(place) === 'both') return !after.get(place)?.includes(value);

        return chosen.get(place) !== droppedBy && after.get(place) !== value;
      });
    expect(lost(before, 'file')).toEqual([]);
    expect(lost(await valuesIn(other), 'phone')).toEqual([]);
  });

  await fc.assert(property, { seed: 2027, numRuns: 100 });
});

test('a second restore with the same choices changes nothing', async () => {
  const property = fc.property(scenarios, async (scenario) => {
    const { phone, restore } = await play(scenario);
    await restore();
    const afterFirst = await everythingIn(phone);

    await restore();

    expect(await everythingIn(phone)).toEqual(afterFirst);
  });

  await fc.assert(property, { seed: 2027, numRuns: 25 });
});

test('after a restore, the open findings are those that a later job has to check', async () => {
  const wordingOf = ({ id, details }: { id: string; details: object }) => ({ id, details });
  const property = fc.property(scenarios, async (scenario) => {
    const { phone, restore } = await play(scenario);

    await restore();

    const open = await listOpenFindings(phone.workDb);
    const toCheck = await listJobFindings(phone.workDb, JUNE);
    expect(open.map(wordingOf)).toEqual(toCheck.map(wordingOf));
  });

  await fc.assert(property, { seed: 2027, numRuns: 25 });
});
