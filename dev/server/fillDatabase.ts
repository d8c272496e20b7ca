import type { Pool } from 'pg';

import { locateExport } from '../../server/src/commands/locateExport.ts';
import { migrate } from '../../server/src/db/migrate.ts';
import { openPool } from '../../server/src/db/pool.ts';
import { replaceTurbines } from '../../server/src/db/replaceTurbines.ts';
import { importRegister } from '../../server/src/register/importRegister.ts';
import { describeImport } from '../../server/src/register/importReport.ts';
import { sampleTurbines } from '../samples/turbines.ts';

/** `register` is a zip, a URL or "latest". Without one, the database gets the sample turbines. */
export async function fillDatabase(databaseUrl: string, register?: string): Promise<void> {
  const pool = openPool(databaseUrl);

  try {
    await migrate(pool);
    console.log(await loadTurbines(pool, register));
  } finally {
    await pool.end();
  }
}

/** Changing between the samples and the real register replaces every turbine. */
async function loadTurbines(pool: Pool, register: string | undefined): Promise<string> {
  if (register === undefined) {
    const { total } = await replaceTurbines(pool, sampleTurbines(), { allowShrink: true });
    return `${total} sample turbines.`;
  }

  const source = await locateExport(register);
  return describeImport(await importRegister(pool, source, { allowShrink: true }));
}
