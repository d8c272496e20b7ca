import type { Warning, Warnings } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/LocaleProvider';
import { dotted } from '../../rules/dotted';
import { hasBegun, standingWarnings, warningsCheck } from '../../rules/weather/warnings';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { TONES } from '../tones';

export function OfficialWarnings({
  warnings,
  now,
}: {
  warnings: Warnings;
  now: Date;
}): ReactElement[] {
  const isChecked = warningsCheck(warnings, now) === 'checked';

  return standingWarnings(warnings, now).map((warning) => (
    <OfficialWarning key={warning.id} warning={warning} isChecked={isChecked} now={now} />
  ));
}

interface Props {
  warning: Warning;
  isChecked: boolean;
  now: Date;
}

function OfficialWarning({ warning, isChecked, now }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const format = useFormat();

  const { onset, expires } = warning;
  const wording = i18n.language === 'en' && warning.en.headline !== null ? warning.en : warning.de;
  const tone = warning.thunderstorm && hasBegun(warning, now) ? 'stop' : 'caution';
  const detail = [wording.description, wording.instruction].filter(Boolean).join('\n');

  return (
    <Notice
      tone={tone}
      title={wording.headline ?? t('hazards.untitledWarning')}
      detail={detail || undefined}
    >
      <Text variant="small" weight="semibold" color={TONES[tone].color}>
        {dotted(
          onset && t('hazards.from', { time: format.weekdayAndTime(onset) }),
          expires && t('hazards.until', { time: format.weekdayAndTime(expires) }),
          // The issuer may be named only on a warning that is known to be current.
          isChecked ? warning.source : t('hazards.savedWarning'),
        )}
      </Text>
    </Notice>
  );
}
