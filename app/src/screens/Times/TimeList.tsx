import type { ReactElement } from 'react';

import { SumPanel } from './SumPanel';
import { TimeRow } from './TimeRow';
import { ListCard } from '../../components/Card';
import { ScrollBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useNow } from '../../hooks/common/useNow';
import { relativeDayName } from '../../i18n/dayName';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { berlinDay } from '../../rules/berlin';
import { earliestFirst } from '../../rules/times/duration';
import { sumTimes } from '../../rules/times/sums';
import type { TimeEntry } from '../../types/timeEntry';

interface Props {
  jobId: string;
  entries: TimeEntry[];
}

export function TimeList({ jobId, entries }: Props): ReactElement {
  const localizer = useLocalizer();
  const today = berlinDay(useNow());
  const sorted = earliestFirst(entries);
  const days = [...new Set(sorted.map(({ day }) => day))];

  return (
    <ScrollBody>
      <SumPanel sums={sumTimes(entries)} />
      {days.map((day) => (
        <Section
          key={day}
          title={joinDistinct(
            relativeDayName(day, today, localizer),
            localizer.format.weekdayAndDate(day),
          )}
        >
          <ListCard>
            {sorted
              .filter((entry) => entry.day === day)
              .map((entry) => (
                <TimeRow key={entry.id} jobId={jobId} entry={entry} />
              ))}
          </ListCard>
        </Section>
      ))}
    </ScrollBody>
  );
}
