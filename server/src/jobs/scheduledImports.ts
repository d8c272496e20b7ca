import type { Pool } from 'pg';
import { PgBoss } from 'pg-boss';

import { findLatestDataset } from '../db/datasets.ts';
import { hasPlaces } from '../db/places.ts';
import { describeError } from '../describeError.ts';
import { describeImport, type ImportReport } from '../importReport.ts';
import { importPlaces } from '../places/importPlaces.ts';
import { overpass } from '../providers/overpass.ts';
import { findLatestExport } from '../register/findLatestExport.ts';
import { importRegister } from '../register/importRegister.ts';

const HOUR_SECONDS = 60 * 60;

/** An import that a shutdown cuts short changes nothing, so it is not worth a long wait. */
const STOP_TIMEOUT_MILLIS = 5_000;

const RETRIES = {
  // Without a heartbeat, a killed import would go unnoticed until it expires.
  heartbeatSeconds: 120,
  // Sources block addresses that retry too often, so each delay is twice the last.
  retryLimit: 5,
  retryBackoff: true,
  retryDelay: HOUR_SECONDS / 4,
};

interface Log {
  info: (message: string) => void;
  error: (message: string) => void;
}

interface Dependencies {
  pool: Pool;
  registerPageUrl: string;
  /** Without this address, places come only from the import command. */
  overpassUrl?: string;
  log: Log;
}

interface ScheduledImport {
  name: string;
  /** The schedule is in Berlin time. */
  cron: string;
  /** A run that takes longer than this counts as failed. */
  expireInSeconds: number;
  hasData: () => Promise<boolean>;
  run: () => Promise<ImportReport>;
}

/** Runs each import on its schedule, and at once if it never ran. Every process may call this. */
export async function startScheduledImports(
  dependencies: Dependencies,
): Promise<{ stop: () => Promise<void> }> {
  const { pool, overpassUrl, log } = dependencies;

  const boss = new PgBoss({ db: { executeSql: (sql, values) => pool.query(sql, values) } });
  boss.on('error', (error) => log.error(`The import queue failed: ${describeError(error)}`));
  await boss.start();

  await schedule(boss, registerImport(dependencies), log);
  if (overpassUrl) await schedule(boss, placesImport(pool, overpassUrl), log);

  return { stop: () => boss.stop({ timeout: STOP_TIMEOUT_MILLIS }) };
}

function registerImport({ pool, registerPageUrl }: Dependencies): ScheduledImport {
  return {
    name: 'import-register',
    // The import runs at noon on Sunday, so that the working week starts with fresh data.
    cron: '0 12 * * 0',
    expireInSeconds: HOUR_SECONDS,
    hasData: async () => (await findLatestDataset(pool)) !== null,
    run: async () => importRegister(pool, await findLatestExport(registerPageUrl)),
  };
}

function placesImport(pool: Pool, overpassUrl: string): ScheduledImport {
  return {
    name: 'import-places',
    // The import runs in the first night of each month.
    cron: '0 4 1 * *',
    expireInSeconds: 6 * HOUR_SECONDS,
    hasData: () => hasPlaces(pool),
    run: () => importPlaces(pool, overpass(overpassUrl)),
  };
}

async function schedule(boss: PgBoss, job: ScheduledImport, log: Log): Promise<void> {
  const options = { ...RETRIES, expireInSeconds: job.expireInSeconds };

  // The policy allows one job at most, waiting or running, among all processes.
  await boss.createQueue(job.name, { policy: 'exclusive' });
  await boss.schedule(job.name, job.cron, null, {
    ...options,
    tz: 'Europe/Berlin',
    missed: 'once',
  });
  if (!(await job.hasData())) await boss.send(job.name, null, options);

  await boss.work(job.name, async () => {
    try {
      log.info(`${job.name}: ${describeImport(await job.run())}`);
    } catch (error) {
      log.error(`${job.name} failed: ${describeError(error)}`);
      throw error;
    }
  });
}
