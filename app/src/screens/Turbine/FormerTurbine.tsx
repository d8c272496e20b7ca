import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SiteNotesCard } from './SiteNotesCard';
import { TurbineJobs } from './TurbineJobs';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { nameAndSite } from '../../rules/turbineLabels';

/**
 * Shows a turbine that has left the register. It may still stand, and crews come to take it down.
 */
export function FormerTurbine({ turbine }: { turbine: Turbine }): ReactElement {
  const { t } = useTranslation();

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
      <SiteNotesCard turbine={turbine} />
      <TurbineJobs turbineId={turbine.id} />
    </ScrollBody>
  );
}
