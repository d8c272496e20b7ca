import type { Turbine } from '@turmlog/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayPager } from './DayPager';
import { DayView } from './DayView';
import { HourView } from './HourView';
import { LockedDays } from './LockedDays';
import { WeekView } from './WeekView';
import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { SmallPrint } from '../../components/SmallPrint';
import { OfficialWarnings } from '../../components/weather/OfficialWarnings';
import { WarningsStatus } from '../../components/weather/WarningsStatus';
import { WeatherCredit } from '../../components/weather/WeatherCredit';
import { useAccess } from '../../hooks/billing/useEntitlement';
import { useLinks } from '../../hooks/common/useLinks';
import { useForecastDays } from '../../hooks/weather/useForecastDays';
import type { WorkChoice } from '../../hooks/weather/useWorkChoice';
import { useFormat } from '../../i18n/LocaleProvider';
import { weatherAge } from '../../i18n/weatherTexts';
import type { ForecastDay } from '../../rules/weather/days';
import { isFresh } from '../../rules/weather/freshness';
import { planWork } from '../../rules/weather/workDays';
import type { WeatherContext } from '../../types/weather';
import { WorkSelector } from '../common/WorkSelector';

const VIEWS = ['week', 'day', 'hour'] as const;

interface Props {
  turbine: Turbine;
  context: WeatherContext;
  choice: WorkChoice;
  hasLimit: boolean;
  /** `expiredFallback` is shown when today is after the last day of the cached forecast. */
  expiredFallback: ReactElement;
}

export function Forecast({
  turbine,
  context,
  choice,
  hasLimit,
  expiredFallback,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { weather, now } = context;
  const { openWebPage } = useLinks();
  const { showPaywall } = useAccess('forecast');
  const { today, open, lockedDates } = useForecastDays(context);
  const [view, setView] = useState<(typeof VIEWS)[number]>('week');
  const [chosenDate, setChosenDate] = useState(today);

  const day = open.find(({ date }) => date === chosenDate) ?? open[0];
  if (day === undefined) return <ScrollBody>{expiredFallback}</ScrollBody>;

  function showHoursOf(date: string): void {
    setChosenDate(date);
    setView('hour');
  }

  const planOf = (forecastDay: ForecastDay) =>
    planWork({ ...choice.work, turbine }, context, forecastDay);
  const plan = planOf(day);
  const shownView = hasLimit ? view : null;
  const age = weatherAge(context, format);
  const showsLock = shownView === 'week' && lockedDates.length > 0;
  const pager = (
    <DayPager
      date={day.date}
      today={today}
      dates={[...open.map(({ date }) => date), ...lockedDates]}
      onChange={(date) => (lockedDates.includes(date) ? showPaywall() : setChosenDate(date))}
    />
  );

  return (
    <>
      <Column paddingX="l" paddingY="s">
        <Segments
          label={t('forecast.title')}
          options={VIEWS}
          getOptionLabel={(name) => t(`forecast.${name}`)}
          value={view}
          onChange={setView}
        />
      </Column>
      <ScrollBody key={view}>
        <WorkSelector choice={choice} />
        {!hasLimit && <Notice tone="unknown" title={t('windows.needsLimit')} />}
        {!isFresh(weather, now) && (
          <Notice tone="caution" icon="update" title={t('forecast.cached', { age })} />
        )}
        <OfficialWarnings context={context} />
        {shownView === 'week' && (
          <WeekView
            context={context}
            plans={open.map(planOf)}
            today={today}
            chosenDate={day.date}
            onChoose={showHoursOf}
          />
        )}
        {shownView === 'day' && (
          <DayView turbine={turbine} context={context} plan={plan} pager={pager} />
        )}
        {shownView === 'hour' && <HourView context={context} plan={plan} pager={pager} />}
        {showsLock && <LockedDays dates={lockedDates} onPress={showPaywall} />}
        <Column align="center" gap="xs">
          <WarningsStatus context={context} />
          <SmallPrint>{t('hazards.noLightningWatch')}</SmallPrint>
          <WeatherCredit source={weather.source} onOpen={openWebPage} />
        </Column>
      </ScrollBody>
      {showsLock && (
        <Dock>
          <Button
            label={t('forecast.unlock')}
            icon="lock-open-variant-outline"
            onPress={showPaywall}
          />
        </Dock>
      )}
    </>
  );
}
