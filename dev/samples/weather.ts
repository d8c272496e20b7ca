import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { createNoise3D } from 'simplex-noise';

import type { Scenario } from './scenarios.ts';
import { berlinHours } from '../../server/src/weather/berlinHours.ts';
import {
  UNKNOWN_READING,
  type Site,
  type Reading,
  type WeatherProvider,
} from '../../server/src/weather/forecast.ts';

const PAST_DAYS = 2;
const FORECAST_DAYS = 15;
const YEAR_MILLIS = 365.25 * millisecondsInDay;
const WMO = {
  clear: 0,
  overcast: 3,
  fog: 45,
  rimeFog: 48,
  rain: 61,
  freezingRain: 66,
  snow: 71,
  thunder: 95,
};

/** The seed is fixed, so the same place and time always have the same weather. */
const noise = createNoise3D(() => 0.37);

const FINE = { tempC: 9, precipMm: 0, visibilityM: 18_000, weatherCodes: [WMO.clear] };

const THUNDERSTORM = { precipMm: 3.2, weatherCodes: [WMO.thunder] };
const FREEZING_RAIN = { tempC: -1, precipMm: 0.8, weatherCodes: [WMO.freezingRain] };

const calm = (hours: number) => ({ ...FINE, ...windProfile(3.6 + 0.5 * Math.sin(hours / 3)) });

/** Each scenario overrides part of a reading, given the hours from now. It ends 12 hours from now. */
const SCENARIO_READINGS: Record<Scenario, (hours: number) => Partial<Reading>> = {
  changing: () => ({}),
  calm,
  rising: (hours) => ({ ...FINE, ...windProfile(5.4 + 1.8 * Math.tanh((hours - 3) / 3)) }),
  storm: (hours) => ({ ...FINE, ...windProfile(12 + Math.sin(hours / 2)), ...THUNDERSTORM }),
  frost: () => ({ ...windProfile(2), tempC: -3, humidityPercent: 97, visibilityM: 400 }),
  gaps: () => UNKNOWN_READING,
  'gale-warning': calm,
  'hurricane-warning': calm,
  'black-ice': calm,
  slippery: calm,
  'thunder-warning': calm,
  'advance-notice': calm,
  'thunder-ahead': (hours) => ({ ...calm(hours), ...(hours > 0 && hours <= 3 && THUNDERSTORM) }),
  thaw: (hours) => ({ ...calm(hours), ...(hours > -28 && hours <= -24 && FREEZING_RAIN) }),
  'no-gust': () => ({ ...FINE, ...windProfile(23), gust10Ms: null }),
  'near-limit': () => ({ ...FINE, ...windProfile(4.8) }),
};

/** Makes up weather systems that last a day or two and drift across the country. */
export function sampleWeather(now: () => Date, scenario: Scenario): WeatherProvider {
  function readingAt(site: Site, timeMillis: number): Reading {
    const hours = (timeMillis - now().getTime()) / millisecondsInHour;

    return {
      ...changingReading(site, timeMillis),
      ...(hours < 12 && SCENARIO_READINGS[scenario](hours)),
    };
  }
  return {
    source: { name: 'Sample data', url: null },
    fetchForecast: (site) => {
      const timeMillis = now().getTime();
      const firstDay = new Date(timeMillis - PAST_DAYS * millisecondsInDay);
      const hours = berlinHours(firstDay, PAST_DAYS + FORECAST_DAYS).map((startsAt) => ({
        ...readingAt(site, startsAt),
        startsAt,
      }));

      return Promise.resolve({ current: readingAt(site, timeMillis), hours });
    },
  };
}

function changingReading(site: Site, timeMillis: number): Reading {
  /** Returns noise from 0 to 1 that changes over about that many hours. Each period is independent. */
  const noiseOver = (hours: number): number =>
    (noise(timeMillis / millisecondsInHour / hours, site.lat / 8 + hours, site.lon / 12) + 1) / 2;

  const storm = noiseOver(90) ** 2.5;
  const damp = noiseOver(50);
  const afternoon = cosineWave(timeMillis - 13 * millisecondsInHour, millisecondsInDay);
  const summer = cosineWave(timeMillis - 200 * millisecondsInDay, YEAR_MILLIS);

  const exposure = site.offshore ? 1.4 : 0.8 + (site.lat - 47) / 30;
  const windMs = (1 + 13 * storm + 1.2 * noiseOver(7) + 0.4 * afternoon) * exposure;
  // At night the air settles, and the wind increases more steeply with height.
  const shear = site.offshore ? 0.1 : 0.2 - 0.06 * afternoon;

  const tempC = roundToTenth(
    10 + 8 * summer + 3 * afternoon + 12 * (noiseOver(130) - 0.5) + 3 * storm,
  );
  const precipMm = roundToTenth(Math.max(0, damp + 0.4 * storm - 0.8) * 10 * noiseOver(5));
  const isFoggy = damp > 0.7 && windMs < 2;

  return {
    ...windProfile(windMs, shear, 1.35 + 0.3 * noiseOver(3)),
    windDirectionDeg: Math.round(60 + 380 * noiseOver(110)) % 360,
    tempC,
    humidityPercent: Math.round(62 + 32 * damp - 6 * afternoon),
    precipMm,
    precipProb: Math.round(100 * Math.min(1, damp + 0.4 * storm) ** 4),
    visibilityM: isFoggy ? 400 : Math.round(40 - 32 * damp) * 1000,
    weatherCodes: [weatherCode({ tempC, precipMm, isFoggy, damp })],
    hasIconCode: true,
  };
}

function windProfile(windMs: number, shear = 0.16, gustFactor = 1.5) {
  const windAt = (heightM: number): number => roundToTenth(windMs * (heightM / 10) ** shear);

  return {
    wind10Ms: windAt(10),
    wind80Ms: windAt(80),
    wind120Ms: windAt(120),
    wind180Ms: windAt(180),
    gust10Ms: roundToTenth(windMs * gustFactor),
  };
}

interface Sky {
  tempC: number;
  precipMm: number;
  isFoggy: boolean;
  damp: number;
}

function weatherCode({ tempC, precipMm, isFoggy, damp }: Sky): number {
  if (precipMm > 1.2 && tempC > 2) return WMO.thunder;
  if (precipMm > 0) return tempC > 0 ? WMO.rain : WMO.snow;
  if (isFoggy) return tempC > 0 ? WMO.fog : WMO.rimeFog;

  return damp > 0.5 ? WMO.overcast : WMO.clear;
}

/** Returns 1 at the peak and -1 half a period later. */
function cosineWave(sincePeakMillis: number, periodMillis: number): number {
  return Math.cos((2 * Math.PI * sincePeakMillis) / periodMillis);
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
