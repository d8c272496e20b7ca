import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { useWrenches } from '../../hooks/tools/useWrenches';
import { MAX_WRENCH_NAME_LENGTH, wrenchNameProblem } from '../../rules/torque/wrenchName';
import type { TypedWrench } from '../../types/torque';

interface Props {
  control: Control<TypedWrench>;
  wrenchId: string | undefined;
}

export function NameField({ control, wrenchId }: Props): ReactElement {
  const { t } = useTranslation();
  const others = useWrenches().data?.filter(({ id }) => id !== wrenchId) ?? [];

  function validate(name: string): string | true {
    const problem = wrenchNameProblem(name, others);

    return problem ? t(`wrenches.nameProblem.${problem}`, { max: MAX_WRENCH_NAME_LENGTH }) : true;
  }

  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'name', rules: { validate } });

  return (
    <Field
      ref={ref}
      label={t('wrenches.name')}
      placeholder={t('wrenches.namePlaceholder')}
      autoCorrect={false}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
    />
  );
}
