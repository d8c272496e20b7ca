import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';

import { ConditionsStrip } from './ConditionsStrip';
import { HubWind } from './HubWind';
import { Panel } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { FurtherHazards } from '../../components/weather/HazardLine';
import { Hazards } from '../../components/weather/Hazards';
import { NoWeather } from '../../components/weather/NoWeather';
import { RefreshWeather } from '../../components/weather/RefreshWeather';
import { WeatherAge } from '../../components/weather/WeatherAge';
import { WeatherCredit } from '../../components/weather/WeatherCredit';
import { useLinks } from '../../hooks/common/useLinks';
import { useWeather } from '../../hooks/weather/useWeather';
import { isFresh } from '../../rules/weather/freshness';
import { judgeNow } from '../../rules/weather/judge';
import { space } from '../../theme/metrics';

export function CurrentWeather({ turbine }: { turbine: Turbine }): ReactElement {
  const { context, isLoading, refresh } = useWeather(turbine.id);
  const { openWebPage } = useLinks();
  if (context === null) return <NoWeather isLoading={isLoading} onRetry={refresh} />;

  const { weather, now } = context;
  const judgement = judgeNow(context);

  return (
    <>
      <Column>
        <Panel testID="wind-panel">
          <HubWind
            context={context}
            judgement={judgement}
            rotorDiameterM={turbine.rotorDiameterM}
          />
          <Column background="panelRaised" gap="s" paddingX="xl" paddingY="m">
            <FurtherHazards hazards={judgement.hazards} />
            <ConditionsStrip
              conditions={judgement.conditions}
              visibilityM={isFresh(weather, now) ? weather.snapshot.visibilityM : null}
            />
            <Row justify="space-between" gap="l">
              <WeatherAge context={context} />
              <Column style={{ margin: -space.m }}>
                <RefreshWeather color="panelAccent" busy={isLoading} onPress={refresh} />
              </Column>
            </Row>
          </Column>
        </Panel>
        <WeatherCredit source={weather.source} onOpen={openWebPage} />
      </Column>
      <Hazards turbine={turbine} context={context} conditions={judgement.conditions} />
    </>
  );
}
