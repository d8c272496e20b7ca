import {
  millisecondsInDay,
  millisecondsInMinute,
  millisecondsInSecond,
  secondsInHour,
} from 'date-fns/constants';
import { z } from 'zod';

import { ProviderError } from './ProviderError.ts';
import { WindModelError } from './WindModelError.ts';
import {
  UNKNOWN_READING,
  type Forecast,
  type HourReading,
  type ProviderForecast,
  type Reading,
} from '../weather/forecast.ts';

const MAX_WIND_MS = 100;
/** `current` is stamped with the start of its quarter of an hour. */
const MAX_CURRENT_AGE_MILLIS = 30 * millisecondsInMinute;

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

const responseSchema = z.object({
  current: z.object({ time: z.int() }).catchall(valueSchema),
  current_units: unitsSchema,
  hourly: z
    .object({ time: z.array(z.int()).min(1) })
    .catchall(z.array(valueSchema))
    .refine((hourly) => Object.values(hourly).every(({ length }) => length === hourly.time.length)),
  hourly_units: unitsSchema,
});
type ModelResponse = z.infer<typeof responseSchema>;

/**
 * Joins both models' responses for one place, each of which is a body or the error of its call. An
 * error is returned and not thrown, so that the other places in the batch still succeed.
 */
export function readForecast(
  body: unknown,
  iconBody: unknown,
  now: Date,
): ProviderForecast | Error {
  const wind = readWindResponse(body, now);
  const icon = readIconResponse(iconBody, now);
  if (wind instanceof Error)
    return icon instanceof Error ? wind : new WindModelError(wind.message, joinModels({ icon }));

  return icon instanceof Error
    ? { ...joinModels({ wind }), iconError: icon }
    : joinModels({ wind, icon });
}

function readResponse(body: unknown, now: Date): ModelResponse | Error {
  if (body instanceof Error) return body;

  const { data: response } = responseSchema.safeParse(body);
  if (!response) return new ProviderError('Open-Meteo sent something that is not a forecast');
  if (!isCurrent(response, now))
    return new ProviderError('Open-Meteo sent a forecast of another time');

  return response;
}

function readWindResponse(body: unknown, now: Date): ModelResponse | Error {
  const response = readResponse(body, now);
  if (response instanceof Error) return response;
  if (!hasWindInMs(response)) return new ProviderError('Open-Meteo sent wind that is not in m/s');
  if (!hasWindForComingDay(response, now)) return new ProviderError('Open-Meteo sent no wind');

  return response;
}

function readIconResponse(body: unknown, now: Date): ModelResponse | Error {
  const response = readResponse(body, now);
  if (response instanceof Error) return response;

  const codes = [response.current.weather_code, ...(response.hourly.weather_code ?? [])];
  const hasCode = codes.some((code) => typeof code === 'number');

  return hasCode ? response : new ProviderError('Open-Meteo sent no weather codes');
}

function isCurrent({ current }: ModelResponse, now: Date): boolean {
  return Math.abs(now.getTime() - current.time * millisecondsInSecond) <= MAX_CURRENT_AGE_MILLIS;
}

/** A variable that no model has is all null, with the unit "undefined". */
function hasWindInMs({ current, current_units, hourly, hourly_units }: ModelResponse): boolean {
  const isInMs = (unit: string | undefined, values: Value[] = []) =>
    unit === 'm/s' || values.every((value) => typeof value !== 'number');

  return WIND_VARIABLES.every(
    (wind) =>
      isInMs(current_units[wind], [current[wind]]) && isInMs(hourly_units[wind], hourly[wind]),
  );
}

function hasWindForComingDay({ hourly }: ModelResponse, now: Date): boolean {
  return hourly.time.some((time, row) => {
    const millisAhead = time * millisecondsInSecond - now.getTime();
    const winds = [hourly.wind_speed_10m?.[row], hourly.wind_gusts_10m?.[row]];
    const hasWind = winds.some((wind) => plausible(wind, 0, MAX_WIND_MS) !== null);

    return hasWind && millisAhead >= 0 && millisAhead < millisecondsInDay;
  });
}

function joinModels({ wind, icon }: { wind?: ModelResponse; icon?: ModelResponse }): Forecast {
  return {
    current: readRow((variable) => wind?.current[variable], icon?.current.weather_code),
    hours: readHours(wind, icon),
  };
}

function readHours(
  wind: ModelResponse | undefined,
  icon: ModelResponse | undefined,
): HourReading[] {
  const iconCodes = new Map(
    icon?.hourly.time.map((time, row) => [time, icon.hourly.weather_code?.[row]]),
  );
  const rows = new Map(
    (wind ?? icon)?.hourly.time.map((time, row) => [
      time,
      readRow((variable) => wind?.hourly[variable]?.[row], iconCodes.get(time)),
    ]),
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
      hasIconCode: atStart.hasIconCode && atEnd.hasIconCode,
    };
  });
}

function readRow(valueOf: (variable: Variable) => Value, iconValue: Value): Reading {
  const iconCode = plausible(iconValue, 0, 99);
  const defaultCode = plausible(valueOf('weather_code'), 0, 99);
  const precipProb = plausible(valueOf('precipitation_probability'), 0, 100);

  return {
    wind10Ms: plausible(valueOf('wind_speed_10m'), 0, MAX_WIND_MS),
    wind80Ms: plausible(valueOf('wind_speed_80m'), 0, MAX_WIND_MS),
    wind120Ms: plausible(valueOf('wind_speed_120m'), 0, MAX_WIND_MS),
    wind180Ms: plausible(valueOf('wind_speed_180m'), 0, MAX_WIND_MS),
    gust10Ms: plausible(valueOf('wind_gusts_10m'), 0, MAX_WIND_MS),
    windDirectionDeg: plausible(valueOf('wind_direction_10m'), 0, 360),
    tempC: plausible(valueOf('temperature_2m'), -60, 60),
    humidityPercent: plausible(valueOf('relative_humidity_2m'), 0, 100),
    precipMm: plausible(valueOf('precipitation'), 0, 500),
    precipProb: precipProb === null ? null : Math.round(precipProb),
    visibilityM: plausible(valueOf('visibility'), 0, Infinity),
    weatherCodes: [iconCode, defaultCode].filter((code) => code !== null),
    hasIconCode: iconCode !== null,
  };
}

function plausible(value: Value, min: number, max: number): number | null {
  return typeof value === 'number' && value >= min && value <= max ? value : null;
}
