import type { ReactElement } from 'react';

import { WorkDayLine } from '../../components/weather/WorkDayLine';
import { useSettings } from '../../contexts/SettingsContext';
import { useWorkWindows } from '../../hooks/weather/useWorkWindows';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { workLabel } from '../../i18n/workTexts';
import type { PlannedWork } from '../../types/plannedWork';

interface Props {
  works: PlannedWork[];
  date: string;
}

/** Shows the windows that suit all of the works on a date, with the activities and limits they are for. */
export function WorkWindowLine({ works, date }: Props): ReactElement | null {
  const localizer = useLocalizer();
  const limits = useSettings();
  const [day] = useWorkWindows(works, [date]);
  if (day === undefined || works.length === 0) return null;

  const labels = works.map((work) => workLabel(work, limits, localizer));
  return <WorkDayLine day={day} detail={joinDistinct(...labels)} />;
}
