import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choices } from '../../components/Choices';
import { Column } from '../../components/Layout';
import { NumberField } from '../../components/NumberField';
import { useChangeTorqueEntries, useTorqueEntries } from '../../contexts/TorqueContext';
import { parseTorqueFields } from '../../rules/torque/fields';
import { TORQUE_UNITS, type TorqueFieldName } from '../../types/torque';

interface Props {
  name: TorqueFieldName;
  label: string;
  unit: string;
  aside?: string;
  placeholder?: string;
}

export function EntryField({ name, ...field }: Props): ReactElement {
  const entries = useTorqueEntries();
  const change = useChangeTorqueEntries();

  return (
    <NumberField
      {...field}
      value={entries[name]}
      problem={parseTorqueFields(entries)[name].problem}

      onChangeText={(text) => change({ [name]: text })}
    />
  );
}

export function TorqueAndUnit({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const { unit } = useTorqueEntries();
  const change = useChangeTorqueEntries();

  return (
    <Column gap="s">
      <EntryField name="torque" label={label} unit={unit} />
      <Choices
        perRow={4}
        label={t('torque.unit')}
        options={TORQUE_UNITS}
        getOptionLabel={(option) => option}
        value={unit}
        onChange={(chosen) => change({ unit: chosen })}
      />
    </Column>
  );
}
