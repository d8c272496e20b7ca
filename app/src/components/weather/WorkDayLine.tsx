import type { ReactElement } from 'react';

import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { hazardLabel } from '../../i18n/weatherTexts';
import { workDayText } from '../../i18n/workTexts';
import type { WorkDay } from '../../rules/weather/workDays';
import { IconLine } from '../IconLine';
import { Text } from '../Text';
import { TONES } from '../tones';

interface Props {
  day: WorkDay;
  detail?: string;
}

/** Shows a day's windows in their tone, with the worst hazard within them, or why it has no plan. */
export function WorkDayLine({ day, detail }: Props): ReactElement {
  const localizer = useLocalizer();
  const { icon, onSurface } = TONES[day.plan?.tone ?? 'unknown'];
  const caution = day.plan?.cautions[0];

  return (
    <IconLine
      testID="work-window"
      icon={day.reason === 'locked' ? 'lock-outline' : icon}
      color={onSurface}
      weight="semibold"
    >
      {joinDistinct(workDayText(day, localizer), caution && hazardLabel(caution, localizer))}
      {detail !== undefined && <Text variant="caption" color="textMuted">{` · ${detail}`}</Text>}
    </IconLine>
  );
}
