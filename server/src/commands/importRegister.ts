import { parseArgs } from 'node:util';

import { readDatabaseUrl } from '../config.ts';
import { migrate } from '../db/migrate.ts';
import { openPool } from '../db/pool.ts';
import { describeError } from '../describeError.ts';
import { locateExport } from './locateExport.ts';
import { printProgress } from './printProgress.ts';
import { importRegister } from '../register/importRegister.ts';
import { describeImport } from '../register/importReport.ts';

const USAGE = 'Usage: npm run import:register -w server -- FILE.zip|URL|latest [--allow-shrink]';

async function run(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { 'allow-shrink': { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }

  const [typed, ...surplus] = positionals;
  if (!typed || surplus.length > 0) throw new Error(`Name one export. ${USAGE}`);

  const pool = openPool(readDatabaseUrl(process.env));
  try {
    await migrate(pool);

    const source = await locateExport(typed);
    console.log(`Importing ${source}`);

    const report = await importRegister(pool, source, {
      allowShrink: values['allow-shrink'],
      onProgress: printProgress('Reading wind units'),
    });
    console.log(describeImport(report));
  } finally {
    await pool.end();
  }
}

try {
  await run();
} catch (error) {
  console.error(`Nothing was imported. ${describeError(error)}`);
  process.exitCode = 1;
}
