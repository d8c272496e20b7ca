import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WeekHours } from './WeekHours';
import { WeekPager } from './WeekPager';
import { BackHeader } from '../../components/BackHeader';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useNow } from '../../hooks/common/useNow';
import { useWeekEntries } from '../../hooks/hours/useHours';
import { berlinDay } from '../../rules/berlin';
import { weekOf } from '../../rules/hours/weeks';
import type { ScreenProps } from '../../types/navigation';

export function HoursScreen({ navigation }: ScreenProps<'Hours'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const thisWeek = weekOf(berlinDay(now));
  const [week, setWeek] = useState(thisWeek);
  const query = useWeekEntries(week, now);

  return (
    <Screen>
      <BackHeader title={t('hours.title')} onBack={() => navigation.goBack()}>
        {week.monday !== thisWeek.monday && (
          <Row paddingX="m">
            <TextButton label={t('hours.thisWeek')} onPress={() => setWeek(thisWeek)} />
          </Row>
        )}
      </BackHeader>
      <WeekPager week={week} onChange={setWeek} />
      <QueryBoundary query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              icon="clock-outline"
              title={t('hours.emptyTitle')}
              hint={t('hours.emptyHint')}
            />
          ) : (
            <WeekHours
              key={week.monday}
              week={week}
              entries={entries}
              onOpenTimes={(jobId) => navigation.navigate('Times', { jobId })}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
