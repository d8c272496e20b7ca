import type { ReactElement } from 'react';

import { DayRow } from './DayRow';
import { OldestForecast } from './OldestForecast';
import { ListCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { WorkdayLegend } from '../../components/weather/WorkdayLegend';
import { useSettings } from '../../contexts/SettingsContext';
import { useWorkWindows } from '../../hooks/weather/useWorkWindows';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { workLabel } from '../../i18n/workTexts';
import { dayAfter } from '../../rules/berlin';
import { needsDaylight } from '../../rules/weather/work';
import type { PlannedWork } from '../../types/plannedWork';

const OFFERED_DAYS = 7;

interface Props {
  works: PlannedWork[];
  today: string;
  plannedDate?: string;
  onPick: (date: string) => void;
}

export function Days({ works, today, plannedDate, onPick }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const limits = useSettings();
  const dates = Array.from({ length: OFFERED_DAYS }, (_, index) => dayAfter(today, index));
  const days = useWorkWindows(works, dates);

  const labels = works.map((work) => {
    const label = workLabel(work, limits, localizer);
    return needsDaylight(work) ? t('move.inDaylight', { label }) : label;
  });

  return (
    <>
      <Column>
        <Text role="heading" variant="caption" weight="semibold">
          {t('move.windows', { count: works.length })}
        </Text>
        {[...new Set(labels)].map((label) => (
          <Text key={label} variant="caption" color="textMuted">
            {label}
          </Text>
        ))}
      </Column>
      <ListCard>
        {days.map((day) => (
          <DayRow
            key={day.date}
            day={day}
            today={today}
            isPlanned={day.date === plannedDate}
            onPress={() => onPick(day.date)}
          />
        ))}
      </ListCard>
      <WorkdayLegend showsDark={works.some(needsDaylight)} />
      <OldestForecast turbineIds={works.map(({ turbine }) => turbine.id)} />
    </>
  );
}
