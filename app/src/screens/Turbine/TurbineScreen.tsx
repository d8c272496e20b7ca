import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Dock, Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLinks } from '../../hooks/useLinks';
import { useTurbine } from '../../hooks/useTurbines';
import type { ScreenProps } from '../../types/navigation';
import { CurrentWeather } from './CurrentWeather';
import { Facts } from './Facts';
import { Heading } from './Heading';
import { Whereabouts } from './Whereabouts';

export function TurbineScreen({ navigation, route }: ScreenProps<'Turbine'>): ReactElement {
  const { t } = useTranslation();
  const query = useTurbine(route.params.turbineId);

  return (
    <Screen>
      <BackHeader onBack={() => navigation.goBack()} />
      <Loaded query={query}>
        {(turbine) =>
          turbine ? (
            <Details turbine={turbine} />
          ) : (
            <EmptyState
              icon="wind-turbine-alert"
              title={t('turbine.gone')}
              hint={t('turbine.goneHint')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function Details({ turbine }: { turbine: Turbine }): ReactElement {
  const { t } = useTranslation();
  const { openDirections } = useLinks();

  return (
    <>
      <ScrollBody>
        <Heading turbine={turbine} />
        {turbine.temporarilyShutDown && <Notice tone="caution" title={t('turbine.shutDown')} />}
        <CurrentWeather turbine={turbine} />
        <Facts turbine={turbine} />
        <Whereabouts turbine={turbine} />
        <Text variant="small" weight="regular" color="textMuted">
          {t('turbine.credit')}
        </Text>
      </ScrollBody>
      {!turbine.offshore && (
        <Dock>
          <Button
            label={t('turbine.navigate')}
            icon="navigation-variant-outline"
            onPress={() => openDirections(turbine)}
          />
        </Dock>
      )}
    </>
  );
}
