import type { Turbine } from '@turmlog/contract';
import { useTranslation } from 'react-i18next';

import { distinctionOf } from '../rules/turbineLabels';

/** Gives the text that tells a turbine from others of its label in a list, or null if it has no twin. */
export function useDistinctions(listed: Turbine[]): (turbine: Turbine) => string | null {
  const { t } = useTranslation();

  return (turbine) => {
    const distinction = distinctionOf(turbine, listed);
    if (!distinction) return null;
    if (distinction.fact !== 'year') return distinction.value;

    return t(`search.year.${turbine.status}`, { year: distinction.value });
  };
}
