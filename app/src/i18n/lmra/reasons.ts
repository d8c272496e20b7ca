import { gustText, heightText } from './gusts';
import { dotted } from '../../rules/dotted';
import type { Assessment, StopReason } from '../../types/lmra';
import type { Wording } from '../createLocale';

export interface ReasonText {
  title: string;
  detail?: string;
}

export function reasonTexts(assessment: Assessment, wording: Wording): ReasonText[] {
  return assessment.reasons.map((reason) => reasonText(reason, assessment, wording));
}

function reasonText(reason: StopReason, assessment: Assessment, wording: Wording): ReasonText {
  const { t, format } = wording;
  const { activity, answers, limitMs, reading, weather } = assessment;
  const against = (gustMs: number | null = null) => ({
    gust: gustText(gustMs, limitMs, wording),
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
        title: t('lmra.reasons.readingAboveLimit', against(reading?.gustMs)),
        detail: reading ? t(`readingSources.${reading.source}`) : undefined,
      };
    case 'forecastAboveLimit':
      return {
        title: t('lmra.reasons.forecastAboveLimit', against(weather?.gustMs)),
        detail: weather
          ? dotted(
              heightText(weather, wording),
              t('lmra.fetched', { time: format.dayAndTime(weather.fetchedAt) }),
            )
          : undefined,
      };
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
