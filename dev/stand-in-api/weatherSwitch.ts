import { weatherQuerySchema, type Turbine, type Weather } from '@turmlog/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { turbineWeather } from '../../server/src/weather/turbineWeather.ts';
import { sampleProviders } from '../samples/providers.ts';
import { SPELLS, type Spell } from '../samples/spells.ts';

const switchSchema = z.object({ spell: z.enum(SPELLS) });

/** Adds `PUT /dev/weather/:spell`. While a spell is set, /weather bypasses the caches. */
export function addWeatherSwitch(
  server: FastifyInstance,
  findTurbine: (id: string) => Promise<Turbine | null>,
): void {
  let spell: Spell = 'changing';

  server.put('/dev/weather/:spell', { schema: { hide: true, params: switchSchema } }, (request) => {
    ({ spell } = switchSchema.parse(request.params));
    return { spell };
  });

  server.addHook('preHandler', async (request, reply) => {
    if (spell === 'changing' || request.routeOptions.url !== '/weather') return;

    const turbine = await findTurbine(weatherQuerySchema.parse(request.query).turbineId);
    if (turbine) await reply.send(await sampleTurbineWeather(turbine, spell));
  });
}

export async function sampleTurbineWeather(turbine: Turbine, spell?: Spell): Promise<Weather> {
  const now = new Date();
  const { weather, warnings } = sampleProviders(() => now, spell);
  const forecast = { response: await weather.fetchForecast(turbine), fetchedAt: now };

  return {
    ...turbineWeather(turbine, forecast, now),
    warnings: { ...(await warnings.fetchWarnings(turbine)), checkedAt: now.toISOString() },
    source: weather.source,
  };
}
