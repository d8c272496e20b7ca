import type { Warnings } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { standingWarnings, warningsCheck } from '../../rules/weather/warnings';
import { IconLine } from '../IconLine';
import { TONES } from '../tones';

/** "No warnings" is said only after a recent check. */
export function WarningsStatus({
  warnings,
  now,
}: {
  warnings: Warnings;
  now: Date;
}): ReactElement | null {
  const { t } = useTranslation();
  const check = warningsCheck(warnings, now);
  if (check === 'checked' && standingWarnings(warnings, now).length > 0) return null;

  const { icon, onSurface } = TONES[check === 'checked' ? 'go' : 'unknown'];
  return (
    <IconLine icon={icon} color={onSurface}>
      {t(`hazards.warnings.${check}`)}
    </IconLine>
  );
}
