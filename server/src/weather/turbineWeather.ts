import {
  ASSUMED_HUB_HEIGHT_M,
  noCalmerThan,
  type Conditions,
  type ForecastHour,
  type Turbine,
  type Weather,
} from '@turmlog/contract';

import { berlinHours, startOfBerlinHour } from './berlinHours.ts';
import { UNKNOWN_READING, type Forecast, type Reading } from './forecast.ts';
import { hubWind } from './hubWind.ts';
import { createIcingEstimator } from './icing.ts';
import { hasThunder } from './thunder.ts';
import type { Fetched } from '../db/providerResponses.ts';

const FORECAST_DAYS = 14;
const FLOATING_POINT_NOISE = 1e-9;

export function turbineWeather(
  turbine: Pick<Turbine, 'id' | 'hubHeightM'>,
  { response: forecast, fetchedAt }: Fetched<Forecast>,
  now: Date,
): Omit<Weather, 'warnings' | 'source'> {
  const hubHeightM = turbine.hubHeightM ?? ASSUMED_HUB_HEIGHT_M;
  const icingAt = createIcingEstimator(forecast.hours, hubHeightM);
  const readings = new Map(forecast.hours.map((hour) => [hour.startsAt, hour]));

  function forecastHour(startsAt: number): ForecastHour {
    const reading = readings.get(startsAt) ?? UNKNOWN_READING;

    return {
      turbineId: turbine.id,
      time: new Date(startsAt).toISOString(),
      ...figures(reading, hubHeightM),
      precipProb: reading.precipProb,
      thunder: hasThunder(reading),
      icing: icingAt(reading, startsAt),
    };
  }

  const thisHour = forecastHour(startOfBerlinHour(now));

  return {
    snapshot: noCalmerThan(thisHour, {
      turbineId: turbine.id,
      fetchedAt: new Date(forecast.gustFetchedAt ?? fetchedAt).toISOString(),
      ...figures(forecast.current, hubHeightM),
      visibilityM: forecast.current.visibilityM,
      thunder: hasThunder(forecast.current),
      icing: icingAt(forecast.current, now.getTime()),
    }),
    hours: berlinHours(now, FORECAST_DAYS).map(forecastHour),
    hasForecast: true,
    hubHeightM,
    hubHeightEstimated: turbine.hubHeightM === null,
  };
}

function figures(reading: Reading, hubHeightM: number): Omit<Conditions, 'thunder' | 'icing'> {
  const wind = hubWind(reading, hubHeightM);

  return {
    windMs: roundWind(wind.windMs),
    gustMs: roundGust(wind.gustMs),
    windHubMs: roundWind(wind.windHubMs),
    gustHubMs: roundGust(wind.gustHubMs),
    windDirectionDeg: reading.windDirectionDeg,
    tempC: reading.tempC,
    precipMm: reading.precipMm,
  };
}

function roundWind(windMs: number | null): number | null {
  return windMs === null ? null : Math.round(windMs * 100) / 100;
}

/** Rounds upwards, so that a gust just above a limit never arrives as equal to it. */
function roundGust(gustMs: number | null): number | null {
  return gustMs === null ? null : Math.ceil(gustMs * 100 - FLOATING_POINT_NOISE) / 100;
}
