import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EndButton } from './EndButton';
import { IconLine } from '../../components/IconLine';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../hooks/common/useNow';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { timingText } from '../../i18n/timeTexts';
import { berlinDay } from '../../rules/berlin';
import { entryMinutes } from '../../rules/times/duration';
import { space } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import type { TimeEntry } from '../../types/timeEntry';
import { TIME_KIND_ICONS } from '../common/timeKindIcons';
import { TimeOverlaps } from '../common/TimeOverlaps';

export function TimeRow({ jobId, entry }: { jobId: string; entry: TimeEntry }): ReactElement {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const open = () => navigation.navigate('TimeEntry', { jobId, entryId: entry.id });

  return (
    <Column gap="s" padding="m">
      <Touchable onPress={open}>
        <Row gap="m">
          {!isCompact && <IconTile icon={TIME_KIND_ICONS[entry.kind]} />}
          <Column grow>
            <Row wrap justify="space-between" style={{ columnGap: space.s }}>
              <Text variant="label">{localizer.t(`times.kinds.${entry.kind}`)}</Text>
              <Duration entry={entry} />
            </Row>
            <Text variant="caption" color="textMuted">
              {timingText(entry, localizer)}
            </Text>
            <Text variant="caption" color="textMuted">
              {entry.people.join(', ')}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <TimeOverlaps jobId={jobId} entry={entry} />
      {entry.to === null && <EndButton jobId={jobId} entry={entry} onOpen={open} />}
    </Column>
  );
}

function Duration({ entry }: { entry: TimeEntry }): ReactElement {
  const { t, format } = useLocalizer();
  const today = berlinDay(useNow());
  const minutes = entryMinutes(entry);

  if (minutes === null) {
    return entry.day === today ? (
      <IconLine icon="progress-clock" color="primary">
        {t('times.running')}
      </IconLine>
    ) : (
      <IconLine icon="alert" color="caution">
        {t('times.noEnd')}
      </IconLine>
    );
  }

  return (
    <Text variant="caption" color="textMuted">
      {entry.people.length > 1 && `${entry.people.length} × `}
      <Text variant="label">{format.duration(minutes)}</Text>
    </Text>
  );
}
