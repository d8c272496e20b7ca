import { useNavigation } from '@react-navigation/native';
import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SiteNotesCard } from './SiteNotesCard';
import { TurbineFindings } from './TurbineFindings';
import { TurbineLog } from './TurbineLog';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { nameAndSite } from '../../rules/turbineLabels';
import { TurbineCondition } from '../common/TurbineCondition';

/**
 * Shows a turbine that has left the register. It may still stand, and crews come to take it down.
 */
export function FormerTurbine({ turbine }: { turbine: Turbine }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollBody>
      <Text role="heading" variant="title">
        {nameAndSite(turbine)}
      </Text>
      <Notice
        tone="caution"
        title={t('turbine.gone')}
        detail={t('turbine.goneHint', { name: turbine.name })}
      />
      <TurbineCondition
        turbineId={turbine.id}
        onOpenFindings={() => navigation.navigate('OpenFindings', { turbineId: turbine.id })}
      />
      <SiteNotesCard turbine={turbine} />
      <TurbineFindings turbineId={turbine.id} />
      <TurbineLog turbineId={turbine.id} />
    </ScrollBody>
  );
}
