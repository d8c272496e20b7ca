import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Actions } from './Actions';
import { CurrentWeather } from './CurrentWeather';
import { Facts } from './Facts';
import { FavoriteStar } from './FavoriteStar';
import { FormerTurbine } from './FormerTurbine';
import { Heading } from './Heading';
import { LocationFacts } from './LocationFacts';
import { SiteNotesCard } from './SiteNotesCard';
import { TurbineFindings } from './TurbineFindings';
import { TurbineLog } from './TurbineLog';
import { BackHeader } from '../../components/BackHeader';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { OsmCredit } from '../../components/OsmCredit';
import { Screen, ScrollBody } from '../../components/Screen';
import { SmallPrint } from '../../components/SmallPrint';
import { TextButton } from '../../components/TextButton';
import { useLinks } from '../../hooks/common/useLinks';
import { useIsDirectoryMissing } from '../../hooks/directory/useDirectorySync';
import { useKnownTurbine, useTurbine } from '../../hooks/directory/useTurbines';
import { useAddress } from '../../hooks/site/useAddress';
import { isRoughRegisterPosition } from '../../rules/roughPosition';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import type { ScreenProps } from '../../types/navigation';
import { TurbineCondition } from '../common/TurbineCondition';
import { WithTurbine } from '../common/WithTurbine';
import { EmergencyPill } from '../Frame/EmergencyPill';

export function TurbineScreen({ navigation, route }: ScreenProps<'Turbine'>): ReactElement {
  const { t } = useTranslation();
  const { turbineId } = route.params;
  const PlanButton = useIsCompactLayout() ? IconButton : TextButton;
  const directoryTurbine = useTurbine(turbineId).data ?? undefined;
  const isDirectoryMissing = useIsDirectoryMissing();
  const known = useKnownTurbine(turbineId).data ?? undefined;

  return (
    <Screen>
      <BackHeader onBack={() => navigation.goBack()}>
        {directoryTurbine && !isDirectoryMissing && (
          <PlanButton
            icon="map-marker-radius-outline"
            color="primary"
            label={t('plan.title')}
            onPress={() => navigation.navigate('FarmPlan', { turbine: directoryTurbine })}
          />
        )}
        <EmergencyPill turbine={known} />
        <FavoriteStar turbineId={turbineId} />
      </BackHeader>
      <WithTurbine turbineId={turbineId} goneFallback={known && <FormerTurbine turbine={known} />}>
        {(turbine) => (
          <ScrollBody key={turbineId}>
            <Heading turbine={turbine} />
            {turbine.temporarilyShutDown && <Notice tone="caution" title={t('turbine.shutDown')} />}
            <TurbineCondition
              turbineId={turbineId}
              onOpenFindings={() => navigation.navigate('OpenFindings', { turbineId })}
            />
            <CurrentWeather turbine={turbine} />
            <Actions turbine={turbine} />
            {isRoughRegisterPosition(turbine) && (
              <Notice tone="caution" title={t('turbine.rough')} detail={t('turbine.roughHint')} />
            )}
            <TurbineFindings turbineId={turbineId} />
            <TurbineLog turbineId={turbineId} />
            <Facts turbine={turbine} />
            <LocationFacts turbine={turbine} />
            <SiteNotesCard turbine={turbine} />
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
