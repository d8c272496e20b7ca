import type { IncomingMessage, RequestListener } from 'node:http';

import { weatherSchema, type Weather } from '@turmlog/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { LightMyRequestResponse } from 'fastify';
import type { Pool } from 'pg';

import { anAlert } from './fixtures/brightSky.ts';
import { openMeteoHandler, NOON } from './fixtures/openMeteo.ts';
import { aTurbine } from './fixtures/turbine.ts';
import { jsonHandler, localServer } from './localServer.ts';
import { buildTestServer, openTestPool } from './testServer.ts';
import { replaceTurbines } from '../src/db/replaceTurbines.ts';
import { brightSky } from '../src/providers/brightSky.ts';
import { openMeteo } from '../src/providers/openMeteo.ts';

export const FARM = [aTurbine({ id: 'A' }), aTurbine({ id: 'B', lat: 54.515, hubHeightM: null })];

interface World {
  now: Date;
  openMeteo: RequestListener;
  brightSky: RequestListener;
}

interface WeatherServer {
  world: World;
  pool: Pool;
  forecastCalls: IncomingMessage[];
  warningCalls: IncomingMessage[];
  get: (turbineId: string) => Promise<LightMyRequestResponse>;
  weatherOf: (turbineId: string) => Promise<Weather>;
  waitMinutes: (minutes: number) => void;
}

/** Builds the real server and its real weather clients, in a world that a test can change. */
export async function weatherServer(
  start: Partial<World> = {},
  sharedPool?: Pool,
): Promise<WeatherServer> {
  const world: World = {
    now: NOON,
    openMeteo: (...exchange) => openMeteoHandler({ now: world.now })(...exchange),
    brightSky: jsonHandler({ alerts: [anAlert()] }),
    ...start,
  };
  const forecasts = await localServer((...exchange) => world.openMeteo(...exchange));
  const warnings = await localServer((...exchange) => world.brightSky(...exchange));
  const pool = sharedPool ?? (await openTestPool());
  await replaceTurbines(pool, FARM);

  const now = () => world.now;
  const providers = {
    weather: openMeteo({ url: forecasts.url, now }),
    warnings: brightSky({ url: warnings.url }),
  };
  const server = buildTestServer({ pool, providers, now });
  const get = (turbineId: string) => server.inject({ url: '/weather', query: { turbineId } });

  return {
    world,
    pool,
    forecastCalls: forecasts.requests,
    warningCalls: warnings.requests,
    get,
    weatherOf: async (turbineId) => weatherSchema.parse((await get(turbineId)).json()),
    waitMinutes: (minutes) => void (world.now = addSeconds(world.now, minutes * 60)),
  };
}
