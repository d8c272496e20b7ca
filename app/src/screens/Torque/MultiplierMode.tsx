import type { ReactElement } from 'react';

import { SettingCalculator, type WrenchSetting } from './SettingCalculator';
import { EntryField, TorqueAndUnit } from './TorqueFields';
import { Hint } from '../../components/Hint';
import { useTorqueEntries } from '../../contexts/TorqueContext';
import type { Format } from '../../i18n/createLocalizer';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { parseTorqueFields } from '../../rules/torque/fields';
import { settingWithMultiplier } from '../../rules/torque/formulas';
import type { TorqueEntries } from '../../types/torque';

export function MultiplierMode(): ReactElement {
  const { t, format } = useLocalizer();
  const entries = useTorqueEntries();

  return (
    <SettingCalculator setting={settingOf(entries, format)}>
      <TorqueAndUnit label={t('torque.required')} />
      <EntryField name="ratio" label={t('torque.ratio')} unit=": 1" />
      <Hint>{t('torque.ratioHint')}</Hint>
    </SettingCalculator>
  );
}

function settingOf(entries: TorqueEntries, { plainNumber }: Format): WrenchSetting | null {
  const { torque, ratio } = parseTorqueFields(entries);
  if (torque.problem || ratio.problem) return null;

  return {
    torque: settingWithMultiplier(torque.value, ratio.value),
    formula: `${plainNumber(torque.value)} ${entries.unit} ÷ ${plainNumber(ratio.value)}`,
  };
}
