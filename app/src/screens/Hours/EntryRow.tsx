import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { IconLine } from '../../components/IconLine';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { entryWarnings } from '../../i18n/hoursTexts';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { timingText } from '../../i18n/timeTexts';
import type { WeekEntry } from '../../rules/hours/weekHours';

interface Props {
  entry: WeekEntry;
  showsDay?: boolean;
  onOpenTimes: (jobId: string) => void;
}

export function EntryRow({ entry, showsDay = false, onOpenTimes }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { day, kind, job } = entry;
  const title = joinDistinct(showsDay ? format.day(day) : null, t(`times.kinds.${kind}`));
  const timing = timingText(entry, localizer);
  const warnings = entryWarnings(entry, localizer);

  return (
    <Touchable
      aria-label={joinDistinct(title, timing, job.title, job.turbineLabel, ...warnings)}
      onPress={() => onOpenTimes(job.id)}
    >
      <Row gap="s" padding="m">
        <Column grow gap="hair">
          <Text variant="label">{title}</Text>
          <Text variant="caption">{timing}</Text>
          <Text variant="caption" color="textMuted">
            {job.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {job.turbineLabel}
          </Text>
          {warnings.map((warning) => (
            <IconLine key={warning} icon="alert" color="caution">
              {warning}
            </IconLine>
          ))}
        </Column>
        <Icon name="chevron-right" color="outline" />
      </Row>
    </Touchable>
  );
}
