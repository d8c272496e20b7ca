import type { LmraWeather } from '../../types/lmra';
import type { Localizer } from '../createLocalizer';
import { joinDistinct } from '../joinDistinct';

export function gustText(
  gustMs: number | null,
  limitMs: number | null,
  { t, format }: Localizer,
): string {
  if (gustMs === null) return t('common.unknown');

  return `${format.gust(gustMs, limitMs ?? Infinity)}\u00a0${format.windUnit}`;
}

/** Names the height that a forecast applies to, such as "At hub, 149 m · calculated". */
export function heightText(
  { heightM, heightBasis }: LmraWeather,
  { t, format }: Localizer,
): string {
  const height = format.length(heightM);
  if (heightBasis === 'ground') return t('weather.atHeight', { height });

  return joinDistinct(t('weather.atHub', { height }), t(`weather.${heightBasis}`));
}
