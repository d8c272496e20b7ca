import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { useFormat } from '../../i18n/LocaleProvider';
import { turbineFacts } from '../../i18n/turbineFacts';

export function Facts({ turbine }: { turbine: Turbine }): ReactElement {
  const { t } = useTranslation();
  const facts = turbineFacts(turbine, t, useFormat());

  return (
    <ListCard>
      <FactRow facts={[facts.hubHeight, facts.rotor, facts.power]} />
      <FactRow facts={[facts.manufacturer, facts.model]} />
      <FactRow facts={[facts.commissioning, facts.registerNumber]} />
    </ListCard>
  );
}
