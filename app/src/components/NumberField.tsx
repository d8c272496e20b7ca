import type { ComponentProps, ReactElement } from 'react';

import { Field } from './Field';
import { Text } from './Text';
import { useFormat } from '../i18n/LocaleProvider';
import type { NumberProblem } from '../rules/typedNumber';

interface Props extends Omit<ComponentProps<typeof Field>, 'error'> {
  unit: string;
  problem: NumberProblem | null;
}

/** A field that is still empty shows no error. */
export function NumberField({ unit, problem, ...field }: Props): ReactElement {
  const format = useFormat();

  return (
    <Field
      variant="figure"
      inputMode="decimal"
      error={problem && problem.kind !== 'empty' ? format.numberProblem(problem) : undefined}
      after={<Text color="textMuted">{unit}</Text>}
      {...field}
    />
  );
}
