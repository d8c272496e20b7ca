import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { type Week, weekAfter } from '../../rules/hours/weeks';
import { space } from '../../theme/metrics';

interface Props {
  week: Week;
  onChange: (week: Week) => void;
}

export function WeekPager({ week, onChange }: Props): ReactElement {
  const { t, format } = useLocalizer();

  return (
    <Row gap="s" paddingX="l" style={{ paddingBottom: space.m }}>
      <IconButton
        icon="chevron-left"
        label={t('hours.previousWeek')}
        repeatable
        color="primary"
        background="primarySoft"
        onPress={() => onChange(weekAfter(week, -1))}
      />
      <Column grow>
        <Text role="heading" variant="label" align="center">
          {t('hours.week', { number: week.number, year: week.year })}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {`${format.dayAndMonth(week.monday)} – ${format.dayAndMonth(week.sunday)}`}
        </Text>
      </Column>
      <IconButton
        icon="chevron-right"
        label={t('hours.nextWeek')}
        repeatable
        color="primary"
        background="primarySoft"
        onPress={() => onChange(weekAfter(week, 1))}
      />
    </Row>
  );
}
