import type { ReactElement } from 'react';

import { Calculator } from './Calculator';
import { TorqueAndUnit } from './TorqueFields';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useTorqueEntries } from '../../contexts/TorqueContext';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { parseTorqueFields } from '../../rules/torque/fields';
import { convertTorque, counterpartOf } from '../../rules/torque/formulas';
import { TORQUE_UNITS, type TorqueUnit } from '../../types/torque';

export function ConvertMode(): ReactElement {
  const { t, format } = useLocalizer();
  const entries = useTorqueEntries();
  const torque = parseTorqueFields(entries).torque.value;

  const { unit } = entries;
  const mainUnit = counterpartOf(unit);
  const otherUnits = TORQUE_UNITS.filter((other) => other !== unit && other !== mainUnit);
  const torqueIn = (to: TorqueUnit) =>
    format.torque(torque === null ? null : convertTorque(torque, unit, to));

  const foreignUnit = unit === 'Nm' ? mainUnit : unit;
  const factor = format.plainNumber(convertTorque(1, foreignUnit, 'Nm'));

  return (
    <Calculator
      result={{ label: t('torque.equals'), value: torqueIn(mainUnit), unit: mainUnit }}
      drawing={
        <Row wrap justify="space-between" gap="s" paddingY="xs">
          {otherUnits.map((other) => (
            <Text key={other} variant="figure" color="onPanel">
              {torqueIn(other)} <Text color="onPanelMuted">{other}</Text>
            </Text>
          ))}
        </Row>
      }
      explanation={`1 ${foreignUnit} = ${factor} Nm`}
    >
      <TorqueAndUnit label={t('torque.toConvert')} />
    </Calculator>
  );
}
