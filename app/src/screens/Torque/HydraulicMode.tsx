import type { ReactElement } from 'react';

import { Calculator } from './Calculator';
import { TorqueAndUnit } from './TorqueFields';
import { WrenchList } from './WrenchList';
import { FieldError } from '../../components/FieldError';
import { Loaded } from '../../components/Loaded';
import { useTorqueEntries } from '../../contexts/TorqueContext';
import { useWrenches } from '../../hooks/useWrenches';
import { useWording } from '../../i18n/LocaleProvider';
import { betweenRows, chartRange } from '../../i18n/wrenchFacts';
import { readTorqueFields } from '../../rules/torque/fields';
import { pumpSetting } from '../../rules/torque/pressure';

export function HydraulicMode(): ReactElement {
  const query = useWrenches();

  const wrenches = query.data ?? [];
  const wording = useWording();
  const { t, format } = wording;
  const entries = useTorqueEntries();
  const torque = readTorqueFields(entries).torque.value;

  // With several wrenches the user must choose, because the wrong chart gives a plausible but wrong
  // pressure.
  const isOnlyChoice = wrenches.length === 1 && entries.wrenchId === null;
  const wrench = isOnlyChoice ? wrenches[0] : wrenches.find(({ id }) => id === entries.wrenchId);
  const setting = wrench && torque !== null ? pumpSetting(wrench, torque, entries.unit) : null;

  function explanation(): string {
    if (!wrench) return t(wrenches.length === 0 ? 'wrenches.addFirst' : 'wrenches.choose');
    if (torque === null) return t('torque.fillIn');

    return setting ? betweenRows(wrench, setting, wording) : t('wrenches.beyondChart');
  }

  return (
    <Calculator
      result={{
        label: t('torque.setPump'),
        value: format.plainNumber(setting?.pressure ?? null),
        unit: wrench?.pressureUnit ?? 'bar',
      }}
      aside={wrench?.name}
      explanation={explanation()}
    >
      <TorqueAndUnit label={t('torque.required')} />
      {wrench && torque !== null && !setting && (
        <FieldError
          message={t('wrenches.coversOnly', { range: chartRange(wrench, entries.unit, wording) })}
        />
      )}
      <Loaded query={query}>{(saved) => <WrenchList wrenches={saved} chosen={wrench} />}</Loaded>
    </Calculator>
  );
}
