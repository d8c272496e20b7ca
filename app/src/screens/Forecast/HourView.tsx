import type { Weather } from '@turmlog/contract';
import type { ReactElement } from 'react';

import { HourChart } from './HourChart';
import { HourRow } from './HourRow';
import { Provenance } from './Provenance';
import { WorkWindows } from './WorkWindows';
import { ListCard, Panel } from '../../components/Card';
import { Column } from '../../components/Layout';
import { useSettings } from '../../contexts/SettingsContext';
import { useNow } from '../../hooks/useNow';
import { currentVerdict, currentWeather, isThisHour } from '../../rules/weather/current';
import type { ForecastDay } from '../../rules/weather/days';
import { judgeGust } from '../../rules/weather/verdict';

interface Props {
  weather: Weather;
  day: ForecastDay;
  pager: ReactElement;
}

/** The bars are too thin to tap, so a list repeats them from now on. */
export function HourView({ weather, day, pager }: Props): ReactElement {
  const now = useNow();
  const { windLimitMs } = useSettings();
  const nowIndex = day.hours.findIndex((hour) => isThisHour(hour, now));
  const current = currentWeather(weather, now);

  return (
    <>
      <Panel>
        {pager}
        <Column gap="s" paddingX="xl" paddingY="l">
          <WorkWindows day={day} />
          <HourChart hours={day.hours} nowIndex={nowIndex} limitMs={windLimitMs} />
          <Provenance weather={weather} />
        </Column>
      </Panel>
      <ListCard>
        {nowIndex >= 0 && (
          <HourRow time="now" conditions={current} verdict={currentVerdict(current, windLimitMs)} />
        )}
        {day.hours.slice(nowIndex + 1).map((hour) => (
          <HourRow
            key={hour.time}
            time={hour.time}
            conditions={hour}
            verdict={judgeGust(hour.gustHubMs, windLimitMs)}
          />
        ))}
      </ListCard>
    </>
  );
}
