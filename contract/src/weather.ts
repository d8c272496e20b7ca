import { z } from 'zod';

import { warningsSchema } from './warnings.ts';

const icingSchema = z.enum(['unlikely', 'possible', 'likely', 'unknown']);
export type Icing = z.infer<typeof icingSchema>;

/** An unknown value is null, never 0. */
const conditionsSchema = z.object({
  windMs: z.number().nullable().describe('Mean wind at 10 m'),
  gustMs: z.number().nullable().describe('Gust at 10 m'),
  windHubMs: z.number().nullable().describe('Mean wind at the hub, calculated'),
  gustHubMs: z.number().nullable().describe('Gust at the hub, calculated'),
  windDirectionDeg: z.number().nullable().describe('Where the wind at 10 m comes from'),
  tempC: z.number().nullable(),
  precipMm: z.number().nullable(),
  thunder: z.boolean().nullable(),
  icing: icingSchema,
});
export type Conditions = z.infer<typeof conditionsSchema>;

const snapshotSchema = conditionsSchema.extend({
  turbineId: z.string(),
  fetchedAt: z.iso.datetime().describe('When the provider was asked'),
  visibilityM: z.number().nullable(),
});
export type WeatherSnapshot = z.infer<typeof snapshotSchema>;

const forecastHourSchema = conditionsSchema.extend({
  turbineId: z.string(),
  time: z.iso.datetime().describe('The start of the hour'),
  precipProb: z.int().nullable().describe('In percent'),
});
export type ForecastHour = z.infer<typeof forecastHourSchema>;

export const weatherQuerySchema = z.object({ turbineId: z.string().regex(/^[\w-]{1,64}$/) });

export const weatherSchema = z.compile(
  z.object({
    snapshot: snapshotSchema,
    hours: z.array(forecastHourSchema).describe("14 Berlin days from today's midnight"),
    hasForecast: z
      .boolean()
      .default(true)
      .describe('False if there are only warnings to send. All figures are then unknown.'),
    warnings: warningsSchema,
    hubHeightM: z.number(),
    hubHeightEstimated: z.boolean().describe('The register has no hub height, so one is assumed'),
    source: z
      .object({ name: z.string(), url: z.httpUrl().nullable() })
      .describe('The credit to show beside the weather'),
  }),
);
export type Weather = z.infer<typeof weatherSchema>;
