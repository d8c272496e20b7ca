import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/LocaleProvider';
import { dayAfter } from '../../rules/berlin';

interface Props {
  date: string;
  today: string;
  dates: string[];
  onChange: (date: string) => void;
}

export function DayPager({ date, today, dates, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const previous = dayAfter(date, -1);
  const next = dayAfter(date, 1);

  return (
    <Row background="panelRaised" padding="xs">
      <IconButton
        icon="chevron-left"
        color="onPanel"
        label={t('common.previousDay')}
        repeatable
        disabled={!dates.includes(previous)}
        onPress={() => onChange(previous)}
      />
      <Text role="heading" variant="label" color="onPanel" align="center" grow>
        {date === today ? `${t('common.today')}, ${format.day(date)}` : format.day(date)}
      </Text>
      <IconButton
        icon="chevron-right"
        color="onPanel"
        label={t('common.nextDay')}
        repeatable
        disabled={!dates.includes(next)}
        onPress={() => onChange(next)}
      />
    </Row>
  );
}
