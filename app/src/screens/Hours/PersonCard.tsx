import type { ReactElement } from 'react';

import { DayRow } from './DayRow';
import { ListCard } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { hoursText } from '../../i18n/timeTexts';
import type { PersonEntries } from '../../rules/hours/weekHours';
import { sumTimes } from '../../rules/times/sums';

interface Props {
  person: PersonEntries;
  onOpenTimes: (jobId: string) => void;
}

export function PersonCard({ person: { name, entries }, onOpenTimes }: Props): ReactElement {
  const localizer = useLocalizer();
  const days = [...new Set(entries.map(({ day }) => day))];
  const hours = hoursText(sumTimes(entries).minutes, localizer);

  return (
    <ListCard>
      <Row
        accessible
        role="heading"
        aria-label={`${name}: ${hours}`}
        wrap
        justify="space-between"
        gap="s"
        paddingX="l"
        paddingY="m"
      >
        <Text variant="heading">{name}</Text>
        <Text variant="heading">{hours}</Text>
      </Row>
      {days.map((day) => (
        <DayRow
          key={day}
          day={day}
          entries={entries.filter((entry) => entry.day === day)}
          onOpenTimes={onOpenTimes}
        />
      ))}
    </ListCard>
  );
}
