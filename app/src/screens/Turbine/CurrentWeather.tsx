import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';

import { ConditionsStrip } from './ConditionsStrip';
import { HubWind } from './HubWind';
import { Outlook } from './Outlook';
import { Panel } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Hazards } from '../../components/weather/Hazards';
import { NoWeather } from '../../components/weather/NoWeather';
import { WeatherCredit } from '../../components/weather/WeatherCredit';
import { useSettings } from '../../contexts/SettingsContext';
import { useLinks } from '../../hooks/useLinks';
import { useNow } from '../../hooks/useNow';
import { useWeather } from '../../hooks/useWeather';
import { currentWeather } from '../../rules/weather/current';

export function CurrentWeather({ turbine }: { turbine: Turbine }): ReactElement {
  const { weather, isLoading, refresh } = useWeather(turbine.id);
  const { openWebPage } = useLinks();
  const now = useNow();
  const limitMs = useSettings().windLimitMs;
  if (weather === null) return <NoWeather isLoading={isLoading} onRetry={refresh} />;

  const current = currentWeather(weather, now);
  return (
    <>
      <Column>
        <Panel>
          <HubWind
            weather={weather}
            current={current}
            limitMs={limitMs}
            rotorDiameterM={turbine.rotorDiameterM}
          />
          <Column background="panelRaised" gap="s" paddingX="xl" paddingY="m">
            <ConditionsStrip current={current} />
            <Outlook
              weather={weather}
              limitMs={limitMs}
              now={now}
              isLoading={isLoading}
              onRefresh={refresh}
            />
          </Column>
        </Panel>
        <WeatherCredit source={weather.source} onOpen={openWebPage} />
      </Column>
      <Hazards turbine={turbine} current={current} warnings={weather.warnings} now={now} />
    </>
  );
}
