import type { Warning } from '@turmlog/contract';
import type { ReactElement } from 'react';

import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { warningHazards } from '../../rules/weather/findHazards';
import { earlierTime, serverTime, warningsCheck } from '../../rules/weather/freshness';
import { hazardTone, worstTone } from '../../rules/weather/hazards';
import { hasBegun, unexpiredWarnings } from '../../rules/weather/warnings';
import type { WeatherContext } from '../../types/weather';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { TONES } from '../tones';

export function OfficialWarnings({ context }: { context: WeatherContext }): ReactElement[] {
  const { weather, now } = context;

  return unexpiredWarnings(weather.warnings, earlierTime(weather, now)).map((warning) => (
    <OfficialWarning key={warning.id} warning={warning} context={context} />
  ));
}

function OfficialWarning({
  warning,
  context,
}: {
  warning: Warning;
  context: WeatherContext;
}): ReactElement {
  const { t, format, language } = useLocalizer();
  const { weather, now } = context;

  const { onset, expires } = warning;
  const isChecked = warningsCheck(weather, now) === 'checked';
  const texts = language === 'en' && warning.en.headline !== null ? warning.en : warning.de;
  const tone = hasBegun(warning, serverTime(weather, now))
    ? worstTone(warningHazards(warning, context).map(hazardTone))
    : 'caution';
  const detail = [texts.description, texts.instruction].filter(Boolean).join('\n');

  return (
    <Notice
      tone={tone}
      title={texts.headline ?? t('hazards.kinds.otherWarning')}
      detail={detail || undefined}
    >
      <Text variant="small" weight="semibold" color={TONES[tone].color}>
        {joinDistinct(
          warning.advanceNotice ? t('hazards.kinds.advanceNotice') : null,
          onset && t('hazards.from', { time: format.weekdayAndTime(onset) }),
          expires && t('hazards.until', { time: format.weekdayAndTime(expires) }),
          // The issuer may be named only on a warning that is known to be current.
          isChecked ? warning.source : t('hazards.cachedWarning'),
        )}
      </Text>
    </Notice>
  );
}
