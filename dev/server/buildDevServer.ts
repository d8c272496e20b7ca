import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';

import { buildServer, type Providers } from '../../server/src/buildServer.ts';
import { locateExport } from '../../server/src/commands/locateExport.ts';
import { readConfig } from '../../server/src/config.ts';
import { migrate } from '../../server/src/db/migrate.ts';
import { openPool } from '../../server/src/db/pool.ts';
import { replaceTurbines } from '../../server/src/db/replaceTurbines.ts';
import { liveProviders } from '../../server/src/providers/liveProviders.ts';
import { importRegister } from '../../server/src/register/importRegister.ts';
import { describeImport } from '../../server/src/register/importReport.ts';
import { sampleProviders } from '../samples/providers.ts';
import { sampleTurbines } from '../samples/turbines.ts';
import { addFaultSwitch } from '../stand-in-api/faults.ts';

/** These allow trying things out, but not an app in production. */
const PUBLIC_PROVIDERS = { OPEN_METEO_URL: 'https://api.open-meteo.com' };

interface DevServerOptions {
  databaseUrl: string;
  /** A zip, a URL or "latest". Without one, the server has the sample turbines. */
  register?: string;
  live?: boolean;
}

/** The real server on a filled database, with the fault switch. */
export async function buildDevServer(options: DevServerOptions): Promise<FastifyInstance> {
  const now = (): Date => new Date();
  const providers = options.live ? publicProviders(options.databaseUrl) : sampleProviders(now);

  const pool = openPool(options.databaseUrl);
  await migrate(pool);
  console.log(await loadTurbines(pool, options.register));

  const server = buildServer({
    pool,
    providers,
    now,
    log: { level: 'warn', stream: process.stdout },
  });
  addFaultSwitch(server);
  server.addHook('onClose', () => pool.end());

  return server;
}

function publicProviders(databaseUrl: string): Providers {
  return liveProviders(
    readConfig({ ...PUBLIC_PROVIDERS, ...process.env, DATABASE_URL: databaseUrl }),
  );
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
