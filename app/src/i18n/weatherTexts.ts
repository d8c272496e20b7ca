import type { Format, Localizer } from './createLocalizer';
import { joinDistinct } from './joinDistinct';
import type { DayGust } from '../rules/weather/daySummary';
import { serverTime } from '../rules/weather/freshness';
import type { DayPlan, WorkWindow } from '../rules/weather/windows';
import type { Hazard, WeatherContext } from '../types/weather';

/** Names a hazard in a few words, such as "Thunder from 09:00". */
export function hazardLabel({ kind, startsAt }: Hazard, { t, format }: Localizer): string {
  const hazard = t(`hazards.kinds.${kind}`);
  if (startsAt === undefined) return hazard;

  const time = format.time(startsAt);
  return kind === 'aboveLimit'
    ? t('hazards.aboveLimitFrom', { time })
    : t('hazards.hazardFrom', { hazard, time });
}

/** Describes the official warning or the measured gust behind a hazard, if there is one. */
export function hazardDetail(
  { kind, gustMs = null, headline }: Hazard,
  localizer: Localizer,
): string | null {
  const { t, format, language } = localizer;
  const gust = gustMs === null ? null : format.speed(gustMs);

  if (kind === 'lockedReadingAboveLimit') return t('hazards.lockedReading', { gust });
  if (headline === undefined) return null;

  return joinDistinct(headline[language], gust && t('hazards.warnedGust', { gust }));
}

/** Names a hazard together with its detail, for an LMRA's record. */
export function hazardText(hazard: Hazard, localizer: Localizer): string {
  const label = hazardLabel(hazard, localizer);
  const detail = hazardDetail(hazard, localizer);

  return detail === null ? label : `${label} (${detail})`;
}

export function hazardLabels(hazards: Hazard[], localizer: Localizer): string {
  return joinDistinct(...hazards.map((hazard) => hazardLabel(hazard, localizer)));
}

/** Formats a work window as "12–18", or as "till 11" if it starts now. */
export function shortWindow({ from, until, startsNow }: WorkWindow, { t }: Localizer): string {
  return startsNow ? t('forecast.fromNowUntil', { until }) : `${from}–${until}`;
}

/** Sums up a day's plan, such as "6–18 h" or "No window". */
export function outlookText({ outlook, windows }: DayPlan, localizer: Localizer): string {
  return localizer.t(`forecast.outlook.${outlook}`, {
    windows: windows.map((window) => shortWindow(window, localizer)).join(', '),
  });
}

/** Formats a day's highest gust without its unit. */
export function dayGustText(
  { gustMs, isLowerBound }: DayGust,
  limitMs: number,
  { format }: Localizer,
): string {
  const figure = format.gust(gustMs, limitMs);

  return isLowerBound && gustMs !== null ? `≥${figure}` : figure;
}

/** Says how a wind at the hub came about. The wind at 10 m is the provider's own, and gets no remark. */
export function heightBasis({ weather, height }: WeatherContext, { t }: Localizer): string | null {
  if (height === 'ground') return null;

  return t(weather.hubHeightEstimated ? 'weather.estimated' : 'weather.calculated');
}

export function weatherAge(
  { weather, now }: Pick<WeatherContext, 'weather' | 'now'>,
  format: Format,
): string {
  return format.age(weather.snapshot.fetchedAt, serverTime(weather, now));
}
