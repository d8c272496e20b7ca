import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { busyServer } from './busyServer.ts';
import { registerMembers, zipOf } from '../../../dev/samples/registerZip.ts';
import { importRegister } from '../../src/register/importRegister.ts';
import { aUnit } from '../fixtures/turbine.ts';
import { tempFile } from '../tempFile.ts';
import { createTestDatabase, openTestPool } from '../testServer.ts';

const COMMAND = path.join(import.meta.dirname, '../../src/commands/importRegister.ts');

/** An import publishes its dataset last. This stops it there for as long as the test holds lock 1. */
const HOLD_BEFORE_PUBLISHING = `
  CREATE FUNCTION hold() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NEW; END';
  CREATE TRIGGER hold BEFORE INSERT ON datasets FOR EACH ROW EXECUTE FUNCTION hold();
  SELECT pg_advisory_lock(1)`;

const BLOCKED_IMPORTS = `
  SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`;

/** Kills the import command when it has replaced every turbine and not yet committed. */
async function killAnImport() {
  const DATABASE_URL = await createTestDatabase();
  const pool = await openTestPool(DATABASE_URL);
  const { get } = await busyServer({ pool });
  const zip = await tempFile(await zipOf(registerMembers([aUnit()])));
  const holder = await pool.connect();
  onTestFinished(() => holder.release(true));
  await holder.query(HOLD_BEFORE_PUBLISHING);

  const command = spawn(process.execPath, [COMMAND, zip, '--allow-shrink'], {
    env: { ...process.env, DATABASE_URL },
  });
  await expect
    .poll(() => pool.query(BLOCKED_IMPORTS), { timeout: 25_000 })
    .toHaveProperty('rowCount', 1);
  command.kill('SIGKILL');
  await once(command, 'exit');
  await holder.query('SELECT pg_advisory_unlock(1)');

  return { get, importAgain: () => importRegister(pool, zip, { allowShrink: true }) };
}

test('an import that is killed leaves all turbines as they were', async () => {
  const { get } = await killAnImport();

  expect((await get('/turbines')).json()).toHaveProperty('turbines.length', 20);
});

test('after a killed import the next one goes through', async () => {
  const { importAgain } = await killAnImport();

  expect(await importAgain()).toMatchObject({ added: 1, removed: 20 });
});
