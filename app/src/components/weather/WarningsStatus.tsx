import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { earlierTime, warningsCheck } from '../../rules/weather/freshness';
import { unexpiredWarnings } from '../../rules/weather/warnings';
import type { WeatherContext } from '../../types/weather';
import { IconLine } from '../IconLine';

/**
 * "No warnings" is shown only after a recent check. It is not green, because it does not mean that
 * work is safe.
 */
export function WarningsStatus({
  context,
}: {
  context: WeatherContext | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const check = context ? warningsCheck(context.weather, context.now) : 'notChecked';
  if (context && check === 'checked' && hasWarnings(context)) return null;

  return (
    <IconLine icon={check === 'checked' ? 'check' : 'circle-outline'} color="textMuted">
      {t(`hazards.warnings.${check}`)}
    </IconLine>
  );
}

function hasWarnings({ weather, now }: WeatherContext): boolean {
  return unexpiredWarnings(weather.warnings, earlierTime(weather, now)).length > 0;
}
