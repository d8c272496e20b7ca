import type { Weather } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Provenance } from './Provenance';
import { WeekRow } from './WeekRow';
import { Panel } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useSettings } from '../../contexts/SettingsContext';
import { useFormat } from '../../i18n/LocaleProvider';
import type { ForecastDay } from '../../rules/weather/days';
import { chartTop } from '../../rules/weather/daySummary';

interface Props {
  weather: Weather;
  days: ForecastDay[];
  today: string;
  chosenDate: string;
  onChoose: (date: string) => void;
}

export function WeekView({ weather, days, today, chosenDate, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { windLimitMs } = useSettings();
  const topMs = chartTop(
    days.flatMap((day) => day.hours),
    windLimitMs,
  );

  return (
    <Panel>
      <Column padding="l">
        <Text variant="label" color="onPanel">
          {t('forecast.highestGusts', { unit: format.windUnit })}
        </Text>
        <Provenance weather={weather} />
        <Row gap="icon">
          <Column background="onPanel" style={{ width: 2, height: 14 }} />
          <Text variant="caption" weight="medium" color="onPanel">
            {t('forecast.limit', { limit: format.speed(windLimitMs) })}
          </Text>
        </Row>
      </Column>
      {days.map((day) => (
        <WeekRow
          key={day.date}
          day={day}
          today={today}
          topMs={topMs}
          isChosen={day.date === chosenDate}
          onPress={() => onChoose(day.date)}
        />
      ))}
    </Panel>
  );
}
