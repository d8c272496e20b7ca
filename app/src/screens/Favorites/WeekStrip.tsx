import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayOutlook } from './DayOutlook';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useForecastDays } from '../../hooks/weather/useForecastDays';
import { useFormat } from '../../i18n/LocaleProvider';
import { dayAfter } from '../../rules/berlin';
import { PLANNING_DAYS } from '../../rules/weather/days';
import { planWork } from '../../rules/weather/workDays';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import type { PlannedWork } from '../../types/plannedWork';
import type { WeatherContext } from '../../types/weather';

interface Props {
  work: PlannedWork;
  context: WeatherContext;
}

export function WeekStrip({ work, context }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isCompactLayout = useIsCompactLayout();
  const { today, open, lockedDates } = useForecastDays(context);
  const dates = Array.from({ length: PLANNING_DAYS }, (_, index) => dayAfter(today, index));

  return (
    <Row wrap={isCompactLayout} align="flex-start" gap="xs" padding="m">
      {dates.map((date) => {
        const day = open.find((candidate) => candidate.date === date);
        const isLocked = lockedDates.includes(date);

        return (
          <Column key={date} gap="xs" style={isCompactLayout ? { width: '23%' } : { flex: 1 }}>
            <Text
              variant="small"
              weight={date === today ? 'semibold' : 'regular'}
              color={date === today ? 'text' : 'textMuted'}
              align="center"
            >
              {date === today ? t('common.today') : format.weekday(date)}
            </Text>
            {day ? (
              <DayOutlook plan={planWork(work, context, day)} />
            ) : (
              <Column
                aria-label={t(isLocked ? 'favorites.locked' : 'common.unknown')}
                align="center"
                paddingY="xs"
              >
                <Icon name={isLocked ? 'lock-outline' : 'help'} color="outline" size="inline" />
              </Column>
            )}
          </Column>
        );
      })}
    </Row>
  );
}
