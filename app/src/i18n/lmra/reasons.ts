import { gustText, heightText } from './gusts';
import { findPresent } from '../../rules/weather/hazards';
import { judgeGust } from '../../rules/weather/verdict';
import type { Assessment, StopReason } from '../../types/lmra';
import type { Localizer } from '../createLocalizer';
import { joinDistinct } from '../joinDistinct';

export interface ReasonText {
  title: string;
  detail?: string;
}

export function reasonTexts(assessment: Assessment, localizer: Localizer): ReasonText[] {
  return assessment.reasons.map((reason) => reasonText(reason, assessment, localizer));
}

function reasonText(reason: StopReason, assessment: Assessment, localizer: Localizer): ReasonText {
  const { t, format, language } = localizer;
  const { activity, answers, limitMs, reading, earlierReading, weather } = assessment;
  const hazards = weather?.hazards ?? [];
  const gustAndLimit = (gustMs: number | null = null) => ({
    gust: gustText(gustMs, limitMs, localizer),
    limit: format.speed(limitMs),
  });

  switch (reason) {
    case 'answeredNo': {
      const numbers = answers.flatMap(({ answer }, index) => (answer === 'no' ? index + 1 : []));

      return {
        title: t('lmra.reasons.answeredNo', { count: numbers.length, numbers: numbers.join(', ') }),
      };
    }
    case 'readingAboveLimit':
      return {
        title: t('lmra.reasons.readingAboveLimit', gustAndLimit(reading?.gustMs)),
        detail: reading ? t(`readingSources.${reading.source}`) : undefined,
      };
    case 'earlierReading':
      return {
        title: t('lmra.reasons.earlierReading', {
          ...gustAndLimit(earlierReading?.gustMs),
          time: earlierReading && format.time(earlierReading.typedAt),
        }),
        detail: t('lmra.reasons.needsNewReading'),
      };
    case 'windWarning': {
      const warned =
        findPresent(hazards, 'severeWindWarning') ?? findPresent(hazards, 'windWarning');
      const warning = warned?.headline?.[language] ?? t('hazards.kinds.windWarning');

      return { title: t('lmra.reasons.windWarning', { ...gustAndLimit(warned?.gustMs), warning }) };
    }
    case 'forecastAboveLimit': {
      const hasGustAbove = weather !== null && judgeGust(weather.gustMs, limitMs ?? 0) === 'above';

      return {
        title: hasGustAbove
          ? t('lmra.reasons.forecastAboveLimit', gustAndLimit(weather.gustMs))
          : t(
              'lmra.reasons.windAboveLimit',
              gustAndLimit(findPresent(hazards, 'aboveLimit')?.gustMs),
            ),
        detail: weather
          ? joinDistinct(
              heightText(weather, localizer),
              t('lmra.fetched', { time: format.dayAndTime(weather.fetchedAt) }),
            )
          : undefined,
      };
    }
    case 'gustUnknown':
      return {
        title: t('lmra.reasons.gustUnknown'),
        detail: t(
          activity === 'crane' ? 'lmra.reasons.needsCraneReading' : 'lmra.reasons.needsGust',
        ),
      };
    case 'thunderstormWarning':
      return { title: t('lmra.thunderstormWarning.inForce') };
    case 'thunderForecast':
    case 'crewTooSmall':
      return { title: t(`lmra.reasons.${reason}`) };
  }
}
