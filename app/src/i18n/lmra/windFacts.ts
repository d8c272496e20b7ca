import { gustText, heightText } from './gusts';
import { isPresent } from '../../rules/weather/hazards';
import type { Fact } from '../../types/fact';
import type { Lmra, LmraWeather } from '../../types/lmra';
import type { Hazard } from '../../types/weather';
import type { Localizer } from '../createLocalizer';
import { joinDistinct } from '../joinDistinct';
import { hazardText } from '../weatherTexts';

/** Lists the wind and weather of a submitted LMRA, for its screen and for the report. */
export function windFacts(
  { limitMs, reading, windNote, weather }: Lmra,
  localizer: Localizer,
): Fact[] {
  const { t, format } = localizer;

  const facts: Fact[] = [
    { label: t('lmra.limit'), value: limitMs === null ? null : format.speed(limitMs) },
  ];
  if (reading) {
    const value = joinDistinct(
      gustText(reading.gustMs, limitMs, localizer),
      t(`readingSources.${reading.source}`),
      reading.typedAt && t('lmra.entered', { time: format.time(reading.typedAt) }),
      t(`lmra.standing.${reading.standing}`),
    );
    facts.push({ label: t('lmra.measured'), value });
  }
  if (windNote !== '') facts.push({ label: t('lmra.windNote'), value: windNote });

  if (weather) return [...facts, ...forecastFacts(weather, limitMs, localizer)];

  return [
    ...facts,
    { label: t('lmra.forecast'), value: t('lmra.noWeather') },
    { label: t('lmra.hazards'), value: t('lmra.thunderstormWarning.notChecked') },
  ];
}

function forecastFacts(weather: LmraWeather, limitMs: number | null, localizer: Localizer): Fact[] {
  const { t, format } = localizer;

  const gust = joinDistinct(
    gustText(weather.gustMs, limitMs, localizer),
    heightText(weather, localizer),
    t('lmra.fetched', { time: format.dayAndTime(weather.fetchedAt) }),
    weather.isFresh ? null : t('lmra.cachedForecast'),
  );
  const conditions = joinDistinct(
    t('weather.mean', { wind: format.speed(weather.windMs) }),
    format.temperature(weather.tempC),
    `${t('weather.precipitation')} ${format.precipitation(weather.precipMm)}`,
    `${t('weather.visibility')} ${format.distance(weather.visibilityM)}`,
  );
  const hazards = joinDistinct(
    t(`lmra.thunderstormWarning.${weather.thunderstormWarning}`),
    weather.thunder === true ? t('hazards.thunder') : null,
    weather.thunder === null ? t('lmra.thunderUnknown') : null,
    t(`hazards.icing.${weather.icing}`),
  );

  const warned = weather.hazards.filter((hazard) => isPresent(hazard) && hazard.headline);
  const ahead: Hazard[] = weather.limitCrossingAt
    ? [{ kind: 'aboveLimit', startsAt: weather.limitCrossingAt }]
    : weather.hazards.filter((hazard) => !isPresent(hazard));

  return [
    { label: t('lmra.forecastGust'), value: gust },
    { label: t('lmra.conditions'), value: conditions },
    { label: t('lmra.hazards'), value: hazards },
    ...hazardFact(t('lmra.warnings'), warned, localizer),
    ...hazardFact(t('lmra.outlook'), ahead, localizer),
  ];
}

function hazardFact(label: string, hazards: Hazard[], localizer: Localizer): Fact[] {
  const value = joinDistinct(...hazards.map((hazard) => hazardText(hazard, localizer)));

  return hazards.length === 0 ? [] : [{ label, value }];
}
