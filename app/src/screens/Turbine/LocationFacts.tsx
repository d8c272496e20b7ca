import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { useAddress } from '../../hooks/site/useAddress';
import { useFormat } from '../../i18n/LocaleProvider';
import { turbineFacts } from '../../i18n/turbineFacts';

/** Missing facts are left out, because an offshore turbine has no municipality or district. */
export function LocationFacts({ turbine }: { turbine: Turbine }): ReactElement {
  const { t } = useTranslation();
  const facts = turbineFacts(turbine, t, useFormat());
  const address = useAddress(turbine);
  const location =
    address === null ? facts.location : { label: t('turbine.address'), value: address };
  const rows = [location, facts.region, facts.coordinates];

  return (
    <ListCard>
      {rows.map((fact) => fact.value !== null && <FactRow key={fact.label} facts={[fact]} />)}
    </ListCard>
  );
}
