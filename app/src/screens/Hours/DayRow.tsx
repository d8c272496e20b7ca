import { type ReactElement, useState } from 'react';

import { EntryRow } from './EntryRow';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconLine } from '../../components/IconLine';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { entryWarnings } from '../../i18n/hoursTexts';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { hoursByKindText } from '../../i18n/timeTexts';
import type { WeekEntry } from '../../rules/hours/weekHours';
import { sumTimes } from '../../rules/times/sums';
import { space } from '../../theme/metrics';

interface Props {
  day: string;
  entries: WeekEntry[];
  onOpenTimes: (jobId: string) => void;
}

/** Shows one person's sum for a day. A tap shows the entries that make it up. */
export function DayRow({ day, entries, onOpenTimes }: Props): ReactElement {
  const localizer = useLocalizer();
  const { format } = localizer;
  const [isExpanded, setIsExpanded] = useState(false);
  const sums = sumTimes(entries);
  const total = format.duration(sums.minutes);
  const byKind = hoursByKindText(sums, localizer);
  const warning = joinDistinct(...entries.flatMap((entry) => entryWarnings(entry, localizer)));

  return (
    <>
      <Touchable
        aria-label={joinDistinct(format.day(day), total, byKind, warning)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Column paddingX="l" paddingY="s">
          <Row gap="s">
            <Text variant="label" grow>
              {format.day(day)}
            </Text>
            <Text variant="label">{total}</Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="outline" />
          </Row>
          {byKind !== '' && (
            <Text variant="caption" color="textMuted">
              {byKind}
            </Text>
          )}
          {warning !== '' && (
            <IconLine icon="alert" color="caution">
              {warning}
            </IconLine>
          )}
        </Column>
      </Touchable>
      {isExpanded && (
        <Column paddingX="s" style={{ paddingBottom: space.s }}>
          <ListCard>
            {entries.map((entry) => (
              <EntryRow key={entry.id} entry={entry} onOpenTimes={onOpenTimes} />
            ))}
          </ListCard>
        </Column>
      )}
    </>
  );
}
