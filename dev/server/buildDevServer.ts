import type { FastifyInstance } from 'fastify';

import { buildServer, type Providers } from '../../server/src/buildServer.ts';
import { readConfig } from '../../server/src/config.ts';
import { openPool } from '../../server/src/db/pool.ts';
import { findTurbine } from '../../server/src/db/turbines.ts';
import { liveProviders } from '../../server/src/providers/liveProviders.ts';
import { sampleProviders } from '../samples/providers.ts';
import { addFaultSwitch } from '../stand-in-api/faults.ts';
import { addPrinter } from '../stand-in-api/printer.ts';
import { addWeatherSwitch } from '../stand-in-api/weatherSwitch.ts';

/** These public services allow development, but not an app in production. */
const PUBLIC_PROVIDERS = {
  OPEN_METEO_URL: 'https://api.open-meteo.com',
  PHOTON_URL: 'https://photon.komoot.io',
};

/** Builds the real server with the preview's switches. Its providers are samples unless it is live. */
export function buildDevServer(databaseUrl: string, { live = false } = {}): FastifyInstance {
  const now = (): Date => new Date();
  const providers = live ? publicProviders(databaseUrl) : sampleProviders(now);
  const pool = openPool(databaseUrl);

  const server = buildServer({
    pool,
    providers,
    now,
    log: { level: 'warn', stream: process.stdout },
  });
  addFaultSwitch(server);
  addPrinter(server);
  addWeatherSwitch(server, (id) => findTurbine(pool, id));
  server.addHook('onClose', () => pool.end());

  return server;
}

function publicProviders(databaseUrl: string): Providers {
  return liveProviders(
    readConfig({ ...PUBLIC_PROVIDERS, ...process.env, DATABASE_URL: databaseUrl }),
  );
}
