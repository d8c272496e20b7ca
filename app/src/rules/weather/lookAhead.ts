import { modelHazards, warningHazards } from './findHazards';
import { serverTime } from './freshness';
import { blocksWork, isPresent } from './hazards';
import { hasBegun, warningsBetween } from './warnings';
import type { Hazard, WeatherContext } from '../../types/weather';
import { HOUR_MILLIS } from '../time';

const LOOK_AHEAD_MILLIS = 6 * HOUR_MILLIS;
/** A smaller rise of the wind lies within the error of the forecast. */
const MIN_RISE_MS = 2;

/** Returns the coming warnings and whatever will block work. */
export function hazardsAhead(context: WeatherContext): Hazard[] {
  const { weather, now } = context;
  const time = serverTime(weather, now);
  const horizon = new Date(time.getTime() + LOOK_AHEAD_MILLIS);
  const [after, until] = [time.toISOString(), horizon.toISOString()];
  const starting = (startsAt: string, hazards: Hazard[]) =>
    hazards.map((hazard) => ({ ...hazard, startsAt }));

  const warned = warningsBetween(weather.warnings, time, horizon)
    .filter((warning) => !hasBegun(warning, time))
    .flatMap((warning) => starting(warning.onset ?? after, warningHazards(warning, context)));
  const forecast = weather.hours
    .filter((hour) => hour.time > after && hour.time <= until)
    .flatMap((hour) => starting(hour.time, modelHazards(hour, context).filter(blocksWork)));

  return [...warned, ...forecast];
}

/** A crew may overrule a wind that is above the limit now, so it must hear of a stronger one to come. */
export function strongerWinds(ahead: Hazard[], hazards: Hazard[]): Hazard[] {
  const gustsNow = hazards
    .filter((hazard) => isPresent(hazard) && blocksWork(hazard))
    .flatMap(({ gustMs }) => gustMs ?? []);
  if (gustsNow.length === 0) return [];

  return ahead
    .filter(({ gustMs }) => gustMs && gustMs >= Math.max(...gustsNow) + MIN_RISE_MS)
    .map((hazard) => ({ ...hazard, kind: 'strongerWind' }));
}
