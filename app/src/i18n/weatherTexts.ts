import type { Format, Wording } from './createLocale';
import { dotted } from '../rules/dotted';
import type { DayGust } from '../rules/weather/daySummary';
import { serverTime } from '../rules/weather/freshness';
import type { WorkWindow } from '../rules/weather/windows';
import type { Hazard, WeatherContext } from '../types/weather';

/** Names a hazard in a few words, such as "Thunder from 09:00". */
export function hazardLabel({ kind, startsAt }: Hazard, { t, format }: Wording): string {
  const hazard = t(`hazards.kinds.${kind}`);
  if (startsAt === undefined) return hazard;

  const time = format.time(startsAt);
  return kind === 'aboveLimit'
    ? t('hazards.aboveLimitFrom', { time })
    : t('hazards.hazardFrom', { hazard, time });
}

/** Returns what a screen's own figures do not show: the warning or the reading behind a hazard. */
export function hazardDetail(
  { kind, gustMs = null, headline }: Hazard,
  wording: Wording,
): string | null {
  const { t, format, language } = wording;
  const gust = gustMs === null ? null : format.speed(gustMs);

  if (kind === 'lockedReadingAboveLimit') return t('hazards.lockedReading', { gust });
  if (headline === undefined) return null;

  return dotted(headline[language], gust && t('hazards.warnedGust', { gust }));
}

/** Names a hazard with all that is known about it, for a record. */
export function hazardText(hazard: Hazard, wording: Wording): string {
  const label = hazardLabel(hazard, wording);
  const detail = hazardDetail(hazard, wording);

  return detail === null ? label : `${label} (${detail})`;
}

export function hazardLabels(hazards: Hazard[], wording: Wording): string {
  return dotted(...hazards.map((hazard) => hazardLabel(hazard, wording)));
}

/** Gives a window as "12–18", or as "till 11" if it starts now. */
export function shortWindow({ from, until, startsNow }: WorkWindow, { t }: Wording): string {
  return startsNow ? t('forecast.fromNowUntil', { until }) : `${from}–${until}`;
}

/** Gives a day's highest gust without its unit. */
export function dayGustText(
  { gustMs, isLowerBound }: DayGust,
  limitMs: number,
  { format }: Wording,
): string {
  const figure = format.gust(gustMs, limitMs);

  return isLowerBound && gustMs !== null ? `≥${figure}` : figure;
}

export function weatherAge({ weather, now }: WeatherContext, format: Format): string {
  return format.age(weather.snapshot.fetchedAt, serverTime(weather, now));
}
