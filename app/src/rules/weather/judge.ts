import { noCalmerThan, type Conditions, type ForecastHour, type Icing } from '@turmlog/contract';

import {
  ageHazards,
  gustAt,
  gustLowerBound,
  modelHazards,
  readingHazards,
  warningHazards,
} from './findHazards';
import { earlierTime, isFresh, serverTime } from './freshness';
import { findPresent, hazardTone, isDataGap, worstFirst, worstTone } from './hazards';
import { hazardsAhead, strongerWinds } from './lookAhead';
import { judgeGust } from './verdict';
import { recentIceWarnings, warningsBetween } from './warnings';
import type { Hazard, Judgement, WeatherContext } from '../../types/weather';
import { HOUR_MILLIS } from '../time';

export const UNKNOWN_CONDITIONS: Conditions = {
  windMs: null,
  gustMs: null,
  windHubMs: null,
  gustHubMs: null,
  windDirectionDeg: null,
  tempC: null,
  precipMm: null,
  thunder: null,
  icing: 'unknown',
};

/** A period is a moment or an hour, by the server's clock. */
interface Period {
  first: Date;
  last: Date;
  conditions: Conditions;
  /** `otherHazards` come from outside the conditions and the warnings, such as from a measured gust. */
  otherHazards: Hazard[];
}

/** Judges this moment, and looks six hours ahead. */
export function judgeNow(context: WeatherContext): Judgement {
  const { weather, now } = context;
  const ahead = hazardsAhead(context);
  const judgement = judge(context, {
    first: earlierTime(weather, now),
    last: serverTime(weather, now),
    conditions: currentConditions(context),
    otherHazards: [...readingHazards(context), ...ageHazards(context), ...ahead],
  });

  const { hazards } = judgement;
  return { ...judgement, hazards: worstFirst([...hazards, ...strongerWinds(ahead, hazards)]) };
}

/**
 * Judges an hour of the forecast. An old forecast makes the tone grey, but is not among the hazards,
 * because a screen says that once and not for each hour.
 */
export function judgeHour(context: WeatherContext, hour: ForecastHour): Judgement {
  const { weather, now } = context;
  const first = new Date(hour.time);
  const hourConditions = conditionsForHour(hour, context);

  return judge(context, {
    first,
    last: new Date(first.getTime() + HOUR_MILLIS - 1),
    conditions: worstConditions(hourConditions),
    otherHazards: [
      // A work window needs the whole hour, so the snapshot and the forecast do not fill each other's gaps.
      ...hourConditions.flatMap((conditions) =>
        modelHazards(conditions, context).filter(isDataGap),
      ),
      ...(isInHour(hour, serverTime(weather, now)) ? readingHazards(context) : []),
    ],
  });
}

export function isInHour(hour: ForecastHour, time: Date): boolean {
  const sinceStartMillis = time.getTime() - Date.parse(hour.time);

  return sinceStartMillis >= 0 && sinceStartMillis < HOUR_MILLIS;
}

/** `judge` is the one judgement behind every screen, every work window and the LMRA. */
function judge(context: WeatherContext, period: Period): Judgement {
  const { first, last, conditions, otherHazards } = period;
  const { warnings } = context.weather;

  const warned = warningsBetween(warnings, first, last).flatMap((warning) =>
    warningHazards(warning, context),
  );
  const isThaw = recentIceWarnings(warnings, first).length > 0;
  const raised = { ...conditions, icing: raiseIcing(conditions.icing, warned, isThaw) };

  const hazards = worstFirst([...warned, ...modelHazards(raised, context), ...otherHazards]);
  const gustLowerBoundMs = gustLowerBound(conditions, context);
  const verdict = judgeGust(gustLowerBoundMs, context.limitMs);

  return {
    tone: worstTone([...hazards, ...ageHazards(context)].map(hazardTone)),
    hazards,
    conditions: raised,
    gustMs: gustAt(conditions, context),
    gustLowerBoundMs,
    verdict: verdict !== 'above' && findPresent(hazards, 'gustUnknown') ? 'unknown' : verdict,
  };
}

function raiseIcing(icing: Icing, warned: Hazard[], isThaw: boolean): Icing {
  if (icing === 'likely' || findPresent(warned, 'iceLikely')) return 'likely';

  return isThaw || findPresent(warned, 'icePossible') ? 'possible' : icing;
}

function currentConditions(context: WeatherContext): Conditions {
  const { weather, now } = context;
  const time = serverTime(weather, now);
  const hour = weather.hours.find((candidate) => isInHour(candidate, time));
  const hourConditions = hour ? conditionsForHour(hour, context) : [];

  return worstConditions(
    isFresh(weather, now) ? [weather.snapshot, ...hourConditions] : hourConditions,
  );
}

/** The snapshot counts for the hour in which it was made, and for the present one while it is fresh. */
function conditionsForHour(hour: ForecastHour, { weather, now }: WeatherContext): Conditions[] {
  const { snapshot } = weather;
  const isOwnHour = isInHour(hour, new Date(snapshot.fetchedAt));
  const isPresentHour = isInHour(hour, serverTime(weather, now));

  return isOwnHour || (isPresentHour && isFresh(weather, now)) ? [hour, snapshot] : [hour];
}

/** Returns the first conditions, with the worst wind, thunder and icing of them all. */
function worstConditions([first = UNKNOWN_CONDITIONS, ...others]: Conditions[]): Conditions {
  return others.reduce((conditions, floor) => noCalmerThan(floor, conditions), first);
}
