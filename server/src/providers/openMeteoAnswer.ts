import {
  millisecondsInDay,
  millisecondsInMinute,
  millisecondsInSecond,
  secondsInHour,
} from 'date-fns/constants';
import { z } from 'zod';

import { ProviderError } from './ProviderError.ts';
import {
  UNKNOWN_READING,
  type Forecast,
  type HourReading,
  type Reading,
} from '../weather/forecast.ts';

const MAX_WIND_M_PER_S = 100;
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

const answerSchema = z.object({
  current: z.object({ time: z.int() }).catchall(valueSchema),
  current_units: unitsSchema,
  hourly: z
    .object({ time: z.array(z.int()).min(1) })
    .catchall(z.array(valueSchema))
    .refine((hourly) => Object.values(hourly).every(({ length }) => length === hourly.time.length)),
  hourly_units: unitsSchema,
});
type Answer = z.infer<typeof answerSchema>;

/** Joins both models' answers for one place. It returns its error, so that the other places are spared. */
export function readForecast(
  body: unknown,
  iconBody: unknown,
  now: Date,
): Forecast | ProviderError {
  const { data: answer } = answerSchema.safeParse(body);
  if (!answer) return new ProviderError('Open-Meteo sent something that is not a forecast');
  if (!isCurrent(answer, now))
    return new ProviderError('Open-Meteo sent a forecast of another time');
  if (!hasWindInMs(answer)) return new ProviderError('Open-Meteo sent wind that is not in m/s');

  const { data: iconAnswer } = answerSchema.safeParse(iconBody);
  const icon = iconAnswer && isCurrent(iconAnswer, now) ? iconAnswer : undefined;
  const hours = readHours(answer, icon);
  if (!hasWindForComingDay(hours, now)) return new ProviderError('Open-Meteo sent no wind');

  return {
    current: readRow((variable) => answer.current[variable], icon?.current.weather_code),
    hours,
  };
}

function isCurrent({ current }: Answer, now: Date): boolean {
  return Math.abs(now.getTime() - current.time * millisecondsInSecond) <= MAX_CURRENT_AGE_MILLIS;
}

/** A variable that no model has is all null, with the unit "undefined". */
function hasWindInMs({ current, current_units, hourly, hourly_units }: Answer): boolean {
  const isInMs = (unit: string | undefined, values: Value[] = []) =>
    unit === 'm/s' || values.every((value) => typeof value !== 'number');

  return WIND_VARIABLES.every(
    (wind) =>
      isInMs(current_units[wind], [current[wind]]) && isInMs(hourly_units[wind], hourly[wind]),
  );
}

function hasWindForComingDay(hours: HourReading[], now: Date): boolean {
  return hours
    .filter(
      ({ startsAt }) => startsAt >= now.getTime() && startsAt < now.getTime() + millisecondsInDay,
    )
    .some(({ wind10Ms, gust10Ms }) => wind10Ms !== null || gust10Ms !== null);
}

function readHours({ hourly }: Answer, icon: Answer | undefined): HourReading[] {
  const iconCodes = new Map(
    icon?.hourly.time.map((time, row) => [time, icon.hourly.weather_code?.[row]]),
  );
  const rows = new Map(
    hourly.time.map((time, row) => [
      time,
      readRow((variable) => hourly[variable]?.[row], iconCodes.get(time)),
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
    };
  });
}

function readRow(valueOf: (variable: Variable) => Value, iconCode: Value): Reading {
  const defaultCode = plausible(valueOf('weather_code'), 0, 99);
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
    // Either model can report a hazard, but only ICON can rule one out.
    weatherCodes: [plausible(iconCode, 0, 99), ...(defaultCode === null ? [] : [defaultCode])],
  };
}

function plausible(value: Value, min: number, max: number): number | null {
  return typeof value === 'number' && value >= min && value <= max ? value : null;
}
