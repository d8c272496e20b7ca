import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { chartTop } from './chartTop';
import { ForecastCaption } from './ForecastCaption';
import { WeekRow } from './WeekRow';
import { Panel } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/LocaleProvider';
import type { DayPlan } from '../../rules/weather/windows';
import type { WeatherContext } from '../../types/weather';

interface Props {
  context: WeatherContext;
  plans: DayPlan[];
  today: string;
  chosenDate: string;
  onChoose: (date: string) => void;
}

export function WeekView({ context, plans, today, chosenDate, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { limitMs } = context;
  const topMs = chartTop(
    plans.flatMap((plan) => plan.hours),
    limitMs,
  );

  return (
    <Panel>
      <Column padding="l">
        <Text variant="label" color="onPanel">
          {t('forecast.highestGusts', { unit: format.windUnit })}
        </Text>
        <ForecastCaption context={context} />
        <Row gap="icon">
          <Column background="onPanel" style={{ width: 2, height: 14 }} />
          <Text variant="caption" weight="medium" color="onPanel">
            {t('forecast.limit', { limit: format.speed(limitMs) })}
          </Text>
        </Row>
      </Column>
      {plans.map((plan) => (
        <WeekRow
          key={plan.date}
          plan={plan}
          limitMs={limitMs}
          today={today}
          topMs={topMs}
          isChosen={plan.date === chosenDate}
          onPress={() => onChoose(plan.date)}
        />
      ))}
    </Panel>
  );
}
