import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Calculator } from './Calculator';
import { useTorqueEntries } from '../../contexts/TorqueContext';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { convertTorque, counterpartOf } from '../../rules/torque/formulas';

export interface WrenchSetting {
  torque: number;
  formula: string;
}

interface Props extends PropsWithChildren {
  setting: WrenchSetting | null;
  drawing?: ReactNode;
}

/** Shows the setting for a torque wrench as the result, in the units of both of its scales. */
export function SettingCalculator({ setting, ...props }: Props): ReactElement {
  const { t, format } = useLocalizer();
  const { unit } = useTorqueEntries();
  const otherUnit = counterpartOf(unit);

  return (
    <Calculator
      result={{ label: t('torque.setWrench'), value: format.torque(setting?.torque ?? null), unit }}
      aside={
        setting
          ? `${format.torque(convertTorque(setting.torque, unit, otherUnit))} ${otherUnit}`
          : undefined
      }
      explanation={setting?.formula ?? t('torque.fillIn')}
      {...props}
    />
  );
}
