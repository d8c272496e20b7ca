import { weatherQuerySchema, type Turbine, type Weather } from '@turmlog/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { turbineWeather } from '../../server/src/weather/turbineWeather.ts';
import { sampleProviders } from '../samples/providers.ts';
import { SCENARIOS, type Scenario } from '../samples/scenarios.ts';

const switchSchema = z.object({ scenario: z.enum(SCENARIOS) });

/** Adds `PUT /dev/weather/:scenario`. While a scenario is set, /weather bypasses the caches. */
export function addWeatherSwitch(
  server: FastifyInstance,
  findTurbine: (id: string) => Promise<Turbine | null>,
): void {
  let scenario: Scenario = 'changing';

  server.put(
    '/dev/weather/:scenario',
    { schema: { hide: true, params: switchSchema } },
    (request) => {
      ({ scenario } = switchSchema.parse(request.params));
      return { scenario };
    },
  );

  server.addHook('preHandler', async (request, reply) => {
    if (scenario === 'changing' || request.routeOptions.url !== '/weather') return;

    const turbine = await findTurbine(weatherQuerySchema.parse(request.query).turbineId);
    if (turbine) await reply.send(await sampleTurbineWeather(turbine, scenario));
  });
}

export async function sampleTurbineWeather(
  turbine: Turbine,
  scenario?: Scenario,
): Promise<Weather> {
  const now = new Date();
  const { weather, warnings } = sampleProviders(() => now, scenario);
  const forecast = { response: await weather.fetchForecast(turbine), fetchedAt: now };

  return {
    ...turbineWeather(turbine, forecast, now),
    warnings: { ...(await warnings.fetchWarnings(turbine)), checkedAt: now.toISOString() },
    source: weather.source,
  };
}
