import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { hoursText, timingText } from '../../i18n/timeTexts';
import { entryMinutes } from '../../rules/times/duration';
import type { TimeEntry } from '../../types/timeEntry';

/** A longer entry often has its start and end the wrong way round. */
const MAX_USUAL_MINUTES = 12 * 60;

export function DurationNotice({ entry }: { entry: TimeEntry }): ReactElement | null {
  const localizer = useLocalizer();
  const minutes = entryMinutes(entry);
  if (minutes === null) return null;

  const isUsual = minutes > 0 && minutes <= MAX_USUAL_MINUTES;
  const hours = hoursText(minutes, localizer);

  return (
    <Notice
      tone={isUsual ? 'unknown' : 'caution'}
      icon={isUsual ? 'clock-outline' : undefined}
      title={localizer.t(isUsual ? 'timeForm.perPerson' : 'timeForm.doubt', { hours })}
      detail={timingText(entry, localizer)}
    />
  );
}
