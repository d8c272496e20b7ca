import { millisecondsInSecond, secondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { ProviderError } from './ProviderError.ts';
import {
  UNKNOWN_READING,
  type Forecast,
  type HourReading,
  type Reading,
} from '../weather/forecast.ts';

const MAX_WIND_M_PER_S = 100;

const WIND_VARIABLES = [
  'wind_speed_10m',
  'wind_speed_80m',
  'wind_speed_120m',
  'wind_speed_180m',
  'wind_gusts_10m',
] as const;

export const VARIABLES = [
  ...WIND_VARIABLES,
  'wind_direction_10m',
  'temperature_2m',
  'relative_humidity_2m',
  'precipitation',
  'precipitation_probability',
  'visibility',
  'weather_code',
] as const;

type Variable = (typeof VARIABLES)[number];
type Value = number | null | undefined;

const valueSchema = z.number().nullable();
const unitsSchema = z.record(z.string(), z.string());

const answerSchema = z.object({
  current: z.record(z.string(), valueSchema),
  current_units: unitsSchema,
  hourly: z
    .object({ time: z.array(z.int()).min(1) })
    .catchall(z.array(valueSchema))
    .refine((hourly) => Object.values(hourly).every(({ length }) => length === hourly.time.length)),
  hourly_units: unitsSchema,
});
type Answer = z.infer<typeof answerSchema>;

export function readAnswer(body: unknown): Forecast {
  const { data: answer } = answerSchema.safeParse(body);
  if (!answer) throw new ProviderError('Open-Meteo sent something that is not a forecast');

  return {
    current: readRow((variable) => answer.current[variable], answer.current_units),
    hours: readHours(answer),
  };
}

function readHours({ hourly, hourly_units: units }: Answer): HourReading[] {
  const rows = new Map(
    hourly.time.map((time, row) => [time, readRow((variable) => hourly[variable]?.[row], units)]),
  );

  return [...rows].map(([time, atStart]) => {
    // Gusts and precipitation describe the hour before their time stamp, and so in part do codes.
    const atEnd = rows.get(time + secondsInHour) ?? UNKNOWN_READING;

    return {
      ...atStart,
      startsAt: time * millisecondsInSecond,
      gust10Ms: atEnd.gust10Ms,
      precipMm: atEnd.precipMm,
      precipProb: atEnd.precipProb,
      weatherCodes: [...atStart.weatherCodes, ...atEnd.weatherCodes],
    };
  });
}

function readRow(valueOf: (variable: Variable) => Value, units: Answer['hourly_units']): Reading {
  // A variable that no model has is all null, with the unit "undefined".
  const givenWinds = WIND_VARIABLES.filter((variable) => typeof valueOf(variable) === 'number');
  if (givenWinds.some((variable) => units[variable] !== 'm/s')) {
    throw new ProviderError('Open-Meteo sent wind that is not in m/s');
  }

  const precipProb = plausible(valueOf('precipitation_probability'), 0, 100);

  return {
    wind10Ms: plausible(valueOf('wind_speed_10m'), 0, MAX_WIND_M_PER_S),
    wind80Ms: plausible(valueOf('wind_speed_80m'), 0, MAX_WIND_M_PER_S),
    wind120Ms: plausible(valueOf('wind_speed_120m'), 0, MAX_WIND_M_PER_S),
    wind180Ms: plausible(valueOf('wind_speed_180m'), 0, MAX_WIND_M_PER_S),
    gust10Ms: plausible(valueOf('wind_gusts_10m'), 0, MAX_WIND_M_PER_S),
    windDirectionDeg: plausible(valueOf('wind_direction_10m'), 0, 360),
    tempC: plausible(valueOf('temperature_2m'), -60, 60),
    humidityPercent: plausible(valueOf('relative_humidity_2m'), 0, 100),
    precipMm: plausible(valueOf('precipitation'), 0, 500),
    precipProb: precipProb === null ? null : Math.round(precipProb),
    visibilityM: plausible(valueOf('visibility'), 0, Infinity),
    weatherCodes: [plausible(valueOf('weather_code'), 0, 99)],
  };
}

function plausible(value: Value, min: number, max: number): number | null {
  return typeof value === 'number' && value >= min && value <= max ? value : null;
}
