import { millisecondsInHour } from 'date-fns/constants';

import { startOfBerlinHour } from './berlinHours.ts';
import type { Forecast, HourReading, Reading } from './forecast.ts';
import type { Fetched } from '../db/providerResponses.ts';

/** Fills the gaps of a newer forecast from the older one, so that a gap never erases a known hazard. */
export function mergeForecasts(newer: Forecast, older: Fetched<Forecast>, now: Date): Forecast {
  const hours = mergeHours(newer.hours, hoursWithCurrentCodes(older));
  if (hasPresentGust(newer, now)) return { current: newer.current, hours };

  // The older codes have moved to the hours, where they run out.
  const current = fillGaps(newer.current, { ...older.response.current, weatherCodes: [] });

  return {
    current,
    hours,
    gustFetchedAt: older.response.gustFetchedAt ?? older.fetchedAt.getTime(),
  };
}

function hasPresentGust({ current, hours }: Forecast, now: Date): boolean {
  const thisHour = hours.find(({ startsAt }) => startsAt === startOfBerlinHour(now));

  return typeof (current.gust10Ms ?? thisHour?.gust10Ms) === 'number';
}

/** What was current counts for the hour in which it was fetched, and for the next. */
function hoursWithCurrentCodes({ response, fetchedAt }: Fetched<Forecast>): HourReading[] {
  return response.hours.map((hour) =>
    Math.abs(hour.startsAt - fetchedAt.getTime()) <= millisecondsInHour
      ? { ...hour, weatherCodes: joinCodes(hour, response.current) }
      : hour,
  );
}

function mergeHours(newer: HourReading[], older: HourReading[]): HourReading[] {
  const olderByStart = new Map(older.map((hour) => [hour.startsAt, hour]));
  const filled = newer.map((hour) => ({
    ...fillGaps(hour, olderByStart.get(hour.startsAt) ?? hour),
    startsAt: hour.startsAt,
  }));
  const lastStart = newer.at(-1)?.startsAt ?? 0;

  return [...filled, ...older.filter(({ startsAt }) => startsAt > lastStart)];
}

function fillGaps(newer: Reading, older: Reading): Reading {
  const hasBothModels = newer.hasIconCode && newer.wind10Ms !== null;

  return {
    wind10Ms: newer.wind10Ms ?? older.wind10Ms,
    wind80Ms: newer.wind80Ms ?? older.wind80Ms,
    wind120Ms: newer.wind120Ms ?? older.wind120Ms,
    wind180Ms: newer.wind180Ms ?? older.wind180Ms,
    gust10Ms: newer.gust10Ms ?? older.gust10Ms,
    windDirectionDeg: newer.windDirectionDeg ?? older.windDirectionDeg,
    tempC: newer.tempC ?? older.tempC,
    humidityPercent: newer.humidityPercent ?? older.humidityPercent,
    precipMm: newer.precipMm ?? older.precipMm,
    precipProb: newer.precipProb ?? older.precipProb,
    visibilityM: newer.visibilityM ?? older.visibilityM,
    weatherCodes: hasBothModels ? newer.weatherCodes : joinCodes(newer, older),
    // An older response can report thunder, but it cannot rule it out.
    hasIconCode: newer.hasIconCode,
  };
}

function joinCodes(first: Reading, second: Reading): number[] {
  return [...new Set([...first.weatherCodes, ...second.weatherCodes])];
}
