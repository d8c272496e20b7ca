import { parseArgs } from 'node:util';

import type { Pool } from 'pg';

import { readDatabaseUrl } from '../config.ts';
import { migrate } from '../db/migrate.ts';
import { openPool } from '../db/pool.ts';
import { describeError } from '../describeError.ts';
import { describeImport, type ImportReport } from '../importReport.ts';

interface Arguments {
  /** The user typed this as the source of the import. */
  input: string | undefined;
  allowShrink: boolean | undefined;
}

type Import = (pool: Pool, given: Arguments) => Promise<ImportReport>;

/** Ends with the import's counts, or with one line that names the cause and a failing exit code. */
export async function runImportCommand(usage: string, runImport: Import): Promise<void> {
  try {
    console.log(await run(usage, runImport));
  } catch (error) {
    console.error(`Nothing was imported. ${describeError(error)}`);
    process.exitCode = 1;
  }
}

async function run(usage: string, runImport: Import): Promise<string> {
  const { values, positionals } = parseArgs({
    options: { 'allow-shrink': { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) return usage;

  const [input, ...surplus] = positionals;
  if (surplus.length > 0) throw new Error(`Name one source only. ${usage}`);

  const pool = openPool(readDatabaseUrl(process.env));
  try {
    await migrate(pool);
    return describeImport(await runImport(pool, { input, allowShrink: values['allow-shrink'] }));
  } finally {
    await pool.end();
  }
}
