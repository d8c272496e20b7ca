import { powerLawFactor, type Conditions, type Warning } from '@turmlog/contract';

import { isFresh, warningsCheck } from './freshness';
import { judgeGust } from './verdict';
import type { Hazard, WeatherContext } from '../../types/weather';

/** The DWD warns of violent storm gusts (orkanartige Böen) from this speed at 10 m. */
const SEVERE_GUST_MS = 29;

const ICE_HAZARDS = { likely: 'iceLikely', possible: 'icePossible' } as const;

export function gustAt(conditions: Conditions, { height }: WeatherContext): number | null {
  return height === 'hub' ? conditions.gustHubMs : conditions.gustMs;
}

/** A gust is never weaker than the mean wind, or than the wind at 10 m scaled to its height. */
export function gustLowerBound(conditions: Conditions, context: WeatherContext): number | null {
  const { gustMs, windMs, gustHubMs, windHubMs } = conditions;
  const scaled = [gustMs, windMs].map((speedMs) => scaleToHeight(speedMs, context));
  const speeds = context.height === 'hub' ? [gustHubMs, windHubMs, ...scaled] : scaled;
  const known = speeds.filter((speedMs) => speedMs !== null);

  return known.length === 0 ? null : Math.max(...known);
}

export function modelHazards(conditions: Conditions, context: WeatherContext): Hazard[] {
  const { thunder, icing } = conditions;
  const gustMs = gustLowerBound(conditions, context);
  const verdict = judgeGust(gustMs, context.limitMs);
  const isGustMissing = gustAt(conditions, context) === null;

  const hazards: Hazard[] = [];
  if (verdict === 'above') hazards.push({ kind: 'aboveLimit', gustMs });
  if (verdict === 'near') hazards.push({ kind: 'nearLimit', gustMs });
  if (verdict !== 'above' && isGustMissing) hazards.push({ kind: 'gustUnknown' });
  if (thunder) hazards.push({ kind: 'thunder' });
  if (icing === 'likely' || icing === 'possible') hazards.push({ kind: ICE_HAZARDS[icing] });
  if (thunder === null || icing === 'unknown') hazards.push({ kind: 'thunderOrIceUnknown' });

  return hazards;
}

/** Every official warning is a hazard, also one of fog, frost or a wind within the limit. */
export function warningHazards(warning: Warning, context: WeatherContext): Hazard[] {
  const headline = headlineOf(warning);
  if (warning.advanceNotice) return [{ kind: 'advanceNotice', headline }];

  const gustMs = scaleToHeight(warning.minGustMs, context);
  const verdict = judgeGust(gustMs, context.limitMs);
  const isSevere = warning.minGustMs !== null && warning.minGustMs >= SEVERE_GUST_MS;

  const hazards: Hazard[] = [];
  if (warning.thunderstorm) hazards.push({ kind: 'thunderWarning', headline });
  if (warning.icing !== null) hazards.push({ kind: ICE_HAZARDS[warning.icing], headline });
  if (verdict === 'near') hazards.push({ kind: 'nearLimit', gustMs, headline });
  if (verdict === 'above') {
    hazards.push({ kind: isSevere ? 'severeWindWarning' : 'windWarning', gustMs, headline });
  }

  return hazards.length > 0 ? hazards : [{ kind: 'otherWarning', headline }];
}

export function readingHazards({
  reading,
  limitMs,
}: Pick<WeatherContext, 'reading' | 'limitMs'>): Hazard[] {
  const isAbove = reading !== null && judgeGust(reading.gustMs, limitMs) === 'above';

  return isAbove ? [{ kind: 'lockedReadingAboveLimit', gustMs: reading.gustMs }] : [];
}

export function ageHazards({ weather, now }: WeatherContext): Hazard[] {
  const hazards: Hazard[] = [];
  if (!isFresh(weather, now)) hazards.push({ kind: 'outdated' });
  if (warningsCheck(weather, now) === 'notChecked') hazards.push({ kind: 'warningsNotChecked' });

  return hazards;
}

function scaleToHeight(speedMs: number | null, { height, weather }: WeatherContext): number | null {
  if (speedMs === null || height === 'ground') return speedMs;

  return speedMs * powerLawFactor(weather.hubHeightM);
}

function headlineOf({ en, de }: Warning): Hazard['headline'] {
  const fallback = de.headline ?? en.headline;
  if (fallback === null) return undefined;

  return { en: en.headline ?? fallback, de: de.headline ?? fallback };
}
