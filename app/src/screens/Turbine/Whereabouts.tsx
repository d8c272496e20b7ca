import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { useFormat } from '../../i18n/LocaleProvider';
import { turbineFacts } from '../../i18n/turbineFacts';

/** At sea there is no municipality or district, so what is missing is left out. */
export function Whereabouts({ turbine }: { turbine: Turbine }): ReactElement {
  const { t } = useTranslation();
  const facts = turbineFacts(turbine, t, useFormat());
  const region = [facts.district, facts.state].filter((fact) => fact.value !== null);

  return (
    <ListCard>
      {facts.location.value !== null && <FactRow facts={[facts.location]} />}
      {region.length > 0 && <FactRow facts={region} />}
      <FactRow facts={[facts.coordinates]} />
      <FactRow facts={[facts.registerNumber]} />
    </ListCard>
  );
}
