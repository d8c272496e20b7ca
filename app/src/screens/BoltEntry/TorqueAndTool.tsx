import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { FieldCell } from './FieldCell';
import { Choices } from '../../components/Choices';
import { FieldError } from '../../components/FieldError';
import { Row } from '../../components/Layout';
import { NumberField } from '../../components/NumberField';
import { SelectButton } from '../../components/SelectButton';
import { TextButton } from '../../components/TextButton';
import type { BoltForm } from '../../hooks/bolts/useBoltForm';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { chartRange } from '../../i18n/wrenchFacts';
import { OTHER_TOOL } from '../../rules/bolts/input';
import { pressureFor } from '../../rules/bolts/tool';
import { parseNumber } from '../../rules/typedNumber';
import type { Wrench } from '../../types/torque';

/** Every other option is the id of a saved wrench. */
const OTHER_OPTION = 'other';

interface Props {
  form: BoltForm;
  wrenches: Wrench[];
}

export function TorqueAndTool({ form, wrenches }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { input, wrench } = form;
  const torque = parseNumber(input.torque);
  const wrenchOf = (option: string) => wrenches.find(({ id }) => id === option);

  function choose(option: string): void {
    const chosen = wrenchOf(option);

    setIsOpen(false);
    if (chosen) form.chooseWrench(chosen);
    else if (!input.isOtherTool) form.change(OTHER_TOOL);
  }

  return (
    <>
      <Row wrap align="flex-start" gap="s">
        <FieldCell share={2}>
          <NumberField
            label={t('bolts.torque')}
            unit="Nm"
            value={input.torque}
            problem={torque.problem}
            onChangeText={form.changeTorque}
          />
        </FieldCell>
        <FieldCell share={2}>
          <SelectButton
            label={t('bolts.tool')}
            value={input.isOtherTool ? t('bolts.otherTool') : input.tool || null}
            placeholder={t('bolts.chooseTool')}
            isOpen={isOpen}
            onPress={() => setIsOpen(!isOpen)}
          />
        </FieldCell>
      </Row>
      {wrench && torque.value !== null && !pressureFor(wrench, torque.value) && (
        <FieldError
          message={t('wrenches.coversOnly', { range: chartRange(wrench, 'Nm', localizer) })}
        />
      )}
      {isOpen && (
        <>
          <Choices
            perRow="fit"
            label={t('bolts.tool')}
            options={[...wrenches.map(({ id }) => id), OTHER_OPTION]}
            getOptionLabel={(option) => wrenchOf(option)?.name ?? t('bolts.otherTool')}
            value={input.isOtherTool ? OTHER_OPTION : (wrench?.id ?? null)}
            onChange={choose}
          />
          <TextButton
            icon="plus"
            label={t('wrenches.add')}
            onPress={() => navigation.navigate('Wrench', {})}
          />
        </>
      )}
    </>
  );
}
