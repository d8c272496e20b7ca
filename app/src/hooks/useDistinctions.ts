import type { Turbine } from '@turmlog/contract';
import { useTranslation } from 'react-i18next';

import { distinctionOf } from '../rules/turbineLabels';

/** Words what tells a turbine from the others of its label in a list. Null where it has no twin. */
export function useDistinctions(listed: Turbine[]): (turbine: Turbine) => string | null {
  const { t } = useTranslation();

  return (turbine) => {
    const distinction = distinctionOf(turbine, listed);
    if (distinction?.fact !== 'year') return distinction?.value ?? null;

    return t(`search.year.${turbine.status}`, { year: distinction.value });
  };
}
