import { GROUND_WIND_HEIGHT_M, powerLawFactor, type Conditions } from '@turmlog/contract';

import type { Reading } from './forecast.ts';

type Wind = Pick<Conditions, 'windMs' | 'gustMs' | 'windHubMs' | 'gustHubMs'>;

interface Level {
  heightM: number;
  windMs: number;
}

/** The power law is the floor. Where the model gives more wind at that height, the model wins. */
export function hubWind(reading: Reading, hubHeightM: number): Wind {
  const { wind10Ms: windMs, gust10Ms } = reading;
  if (windMs === null) return { windMs, gustMs: gust10Ms, windHubMs: null, gustHubMs: null };

  const factor = powerLawFactor(hubHeightM);
  const ground = { heightM: GROUND_WIND_HEIGHT_M, windMs };
  const windHubMs = Math.max(windMs * factor, modelWind(ground, upperLevels(reading), hubHeightM));
  if (gust10Ms === null) return { windMs, gustMs: null, windHubMs, gustHubMs: null };

  // Long-range gusts can come in below the mean.
  const gustMs = Math.max(gust10Ms, windMs);
  const gustHubMs = Math.max(gustMs * factor, windHubMs + gustMs - windMs);

  return { windMs, gustMs, windHubMs, gustHubMs };
}

function upperLevels({ wind80Ms, wind120Ms, wind180Ms }: Reading): Level[] {
  return [
    { heightM: 80, windMs: wind80Ms },
    { heightM: 120, windMs: wind120Ms },
    { heightM: 180, windMs: wind180Ms },
  ].filter((level): level is Level => level.windMs !== null);
}

/** Interpolates over the logarithm of the height. The wind is constant beyond the outermost levels. */
function modelWind(ground: Level, upper: Level[], heightM: number): number {
  const below = upper.findLast((level) => level.heightM <= heightM) ?? ground;
  const above = upper.find((level) => level.heightM > heightM);
  if (!above || heightM < ground.heightM) return below.windMs;

  const share = Math.log(heightM / below.heightM) / Math.log(above.heightM / below.heightM);

  return below.windMs + share * (above.windMs - below.windMs);
}
