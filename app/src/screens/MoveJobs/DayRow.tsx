import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { WorkdayBar } from '../../components/weather/WorkdayBar';
import { WorkDayLine } from '../../components/weather/WorkDayLine';
import { dayName, relativeDayName } from '../../i18n/dayName';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { WorkDay } from '../../rules/weather/workDays';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';

/** All days get the same width, so that their bars line up. */
const DAY_WIDTH = 80;

interface Props {
  day: WorkDay;
  today: string;
  isPlanned: boolean;
  onPress: () => void;
}

export function DayRow({ day, today, isPlanned, onPress }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { fontScale } = useWindowDimensions();
  const isCompactLayout = useIsCompactLayout();

  return (
    <Touchable background={isPlanned ? 'primarySoft' : 'surface'} onPress={onPress}>
      <Row gap="s" paddingX="m" paddingY="s">
        {!isCompactLayout && (
          <Column style={{ minWidth: DAY_WIDTH * fontScale }}>
            <Text variant="label">
              {relativeDayName(day.date, today, localizer) ?? format.weekday(day.date)}
            </Text>
            <Text variant="caption" color="textMuted">
              {format.dayAndMonth(day.date)}
            </Text>
          </Column>
        )}
        <Column grow gap="xs">
          {isCompactLayout && <Text variant="label">{dayName(day.date, today, localizer)}</Text>}
          <Row wrap justify="space-between" gap="xs">
            <WorkDayLine day={day} />
            {isPlanned && (
              <Text variant="small" color="textMuted">
                {t('move.planned')}
              </Text>
            )}
          </Row>
          {day.plan && <WorkdayBar plan={day.plan} />}
        </Column>
        <Icon name="chevron-right" color="outline" />
      </Row>
    </Touchable>
  );
}
