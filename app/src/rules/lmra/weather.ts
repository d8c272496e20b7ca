import type { Warnings, Weather } from '@turmlog/contract';

import type { Activity, LmraWeather } from '../../types/lmra';
import { currentWeather, GROUND_WIND_HEIGHT_M, limitCrossing } from '../weather/current';
import { judgeGust } from '../weather/verdict';
import { hasBegun, standingWarnings, warningsCheck } from '../weather/warnings';

/** The weather at the height of the work. A lift is held against the forecast for the hub. */
export function weatherFor(
  activity: Activity,
  weather: Weather,
  limitMs: number | null,
  now: Date,
): LmraWeather {
  const current = currentWeather(weather, now);
  const isGround = activity === 'ground';
  const gust = isGround ? 'gustMs' : 'gustHubMs';
  const isAlreadyAbove = limitMs !== null && judgeGust(current[gust], limitMs) === 'above';
  const hubBasis = weather.hubHeightEstimated ? 'estimated' : 'calculated';

  return {
    source: weather.source.name,
    fetchedAt: weather.snapshot.fetchedAt,
    isFresh: current.basis === 'fresh',
    heightM: isGround ? GROUND_WIND_HEIGHT_M : weather.hubHeightM,
    heightBasis: isGround ? 'ground' : hubBasis,
    gustMs: current[gust],
    windMs: isGround ? current.windMs : current.windHubMs,
    tempC: current.tempC,
    precipMm: current.precipMm,
    visibilityM: current.visibilityM,
    icing: current.icing,
    thunder: current.thunder,
    thunderstormWarning: thunderstormWarning(weather.warnings, now),
    limitCrossingAt:
      limitMs === null || isAlreadyAbove ? null : limitCrossing(weather, limitMs, now, gust),
  };
}

function thunderstormWarning(warnings: Warnings, now: Date): LmraWeather['thunderstormWarning'] {
  const isInForce = standingWarnings(warnings, now).some(
    (warning) => warning.thunderstorm && hasBegun(warning, now),
  );
  if (isInForce) return 'inForce';

  const check = warningsCheck(warnings, now);

  return check === 'checked' ? 'none' : check;
}
