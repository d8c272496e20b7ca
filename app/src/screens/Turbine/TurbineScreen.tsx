import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Actions } from './Actions';
import { CurrentWeather } from './CurrentWeather';
import { Facts } from './Facts';
import { FavoriteStar } from './FavoriteStar';
import { Heading } from './Heading';
import { TurbineJobs } from './TurbineJobs';
import { Whereabouts } from './Whereabouts';
import { WithTurbine } from './WithTurbine';
import { BackHeader } from '../../components/BackHeader';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { OsmCredit } from '../../components/OsmCredit';
import { Screen, ScrollBody } from '../../components/Screen';
import { SmallPrint } from '../../components/SmallPrint';
import { useAddress } from '../../hooks/useAddress';
import { useLinks } from '../../hooks/useLinks';
import type { ScreenProps } from '../../types/navigation';

export function TurbineScreen({ navigation, route }: ScreenProps<'Turbine'>): ReactElement {
  const { t } = useTranslation();
  const { turbineId } = route.params;

  return (
    <Screen>
      <BackHeader onBack={() => navigation.goBack()}>
        <FavoriteStar turbineId={turbineId} />
      </BackHeader>
      <WithTurbine turbineId={turbineId}>
        {(turbine) => (
          <ScrollBody>
            <Heading turbine={turbine} />
            {turbine.temporarilyShutDown && <Notice tone="caution" title={t('turbine.shutDown')} />}
            <CurrentWeather turbine={turbine} />
            <Actions turbine={turbine} />
            <Facts turbine={turbine} />
            <Whereabouts turbine={turbine} />
            <TurbineJobs turbineId={turbineId} />
            <Credits turbine={turbine} />
          </ScrollBody>
        )}
      </WithTurbine>
    </Screen>
  );
}

function Credits({ turbine }: { turbine: Turbine }): ReactElement {
  const { t } = useTranslation();
  const { openWebPage } = useLinks();
  const address = useAddress(turbine);

  return (
    <Column>
      <SmallPrint>{t('turbine.credit')}</SmallPrint>
      {address !== null && <OsmCredit of="address" onOpen={openWebPage} />}
    </Column>
  );
}
