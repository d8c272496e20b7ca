import type { Turbine } from '@turmlog/contract';
import { useTranslation } from 'react-i18next';

import { distinctionOf } from '../../rules/turbineLabels';

/** The returned function tells a turbine from listed ones with the same label, or returns null if its label is unique. */
export function useDistinctions(listed: Turbine[]): (turbine: Turbine) => string | null {
  const { t } = useTranslation();

  return (turbine) => {
    const distinction = distinctionOf(turbine, listed);
    if (!distinction) return null;
    if (distinction.fact !== 'year') return distinction.value;

    return t(`search.year.${turbine.status}`, { year: distinction.value });
  };
}
