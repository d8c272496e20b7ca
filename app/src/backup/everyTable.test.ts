import { aFullStore, anEmptyStore, backUp, restore } from '../../tests/fixtures/backup';
import { check, MARCH } from '../../tests/fixtures/findingStory';
import { TABLES_IN_NO_BACKUP } from '../storage/work/revision';

// A new table fails this test until it has a kind in `RECORD_KINDS` and a row in `aFullStore`.
test('a restore fills every table, apart from the named exceptions', async () => {
  const full = await aFullStore();
  // Taking a check back fills `takenBackChecks`.
  await check(full, MARCH, 'fixed');
  await check(full, MARCH, null);
  const phone = await anEmptyStore();
  await restore(phone, await backUp(full));

  const tables = await phone.workDb.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  const empty: string[] = [];
  for (const { name } of tables) {
    if ((await phone.workDb.getFirstAsync(`SELECT 1 FROM ${name}`, [])) === null) empty.push(name);
  }

  expect(empty.filter((name) => !TABLES_IN_NO_BACKUP.includes(name))).toEqual([]);
});
