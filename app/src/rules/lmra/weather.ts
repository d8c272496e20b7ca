import { GROUND_WIND_HEIGHT_M } from '@turmlog/contract';

import type { Activity, LmraWeather } from '../../types/lmra';
import type { Hazard, WeatherContext } from '../../types/weather';
import { isFresh, warningsCheck } from '../weather/freshness';
import { findPresent } from '../weather/hazards';
import { judgeNow } from '../weather/judge';

/** All work above the ground, including a crane lift, is judged by the wind at the hub. */
export function heightOf(activity: Activity): WeatherContext['height'] {
  return activity === 'ground' ? 'ground' : 'hub';
}

/** Returns the current weather judgement in the shape that is saved with an LMRA. */
export function recordWeather(context: WeatherContext): LmraWeather {
  const { weather, height, now } = context;
  const { hazards, conditions, gustMs } = judgeNow(context);
  const isGround = height === 'ground';
  const hubBasis = weather.hubHeightEstimated ? 'estimated' : 'calculated';

  return {
    source: weather.source.name,
    fetchedAt: weather.snapshot.fetchedAt,
    isFresh: isFresh(weather, now),
    heightM: isGround ? GROUND_WIND_HEIGHT_M : weather.hubHeightM,
    heightBasis: isGround ? 'ground' : hubBasis,
    gustMs,
    windMs: isGround ? conditions.windMs : conditions.windHubMs,
    tempC: conditions.tempC,
    precipMm: conditions.precipMm,
    visibilityM: isFresh(weather, now) ? weather.snapshot.visibilityM : null,
    icing: conditions.icing,
    thunder: conditions.thunder,
    thunderstormWarning: thunderstormWarning(context, hazards),
    hazards,
  };
}

function thunderstormWarning(
  { weather, now }: WeatherContext,
  hazards: Hazard[],
): LmraWeather['thunderstormWarning'] {
  if (findPresent(hazards, 'thunderWarning')) return 'inForce';

  const check = warningsCheck(weather, now);
  return check === 'checked' ? 'none' : check;
}
