import type { ComponentProps, ReactElement } from 'react';

import { Field } from './Field';
import { Column } from './Layout';
import { NumberError } from './NumberError';
import { Text } from './Text';
import type { NumberProblem } from '../rules/typedNumber';

interface Props extends Omit<ComponentProps<typeof Field>, 'error'> {
  unit: string;
  problem: NumberProblem | null;
  onChangeText: (text: string) => void;
}

/** A field that is still empty shows no error. */
export function NumberField({ unit, problem, ...field }: Props): ReactElement {
  const shownProblem = problem?.kind === 'empty' ? null : problem;

  return (
    <Column gap="s">
      <Field
        variant="figure"
        inputMode="decimal"
        invalid={shownProblem !== null}
        after={<Text color="textMuted">{unit}</Text>}
        {...field}
      />
      {shownProblem && <NumberError problem={shownProblem} onCorrect={field.onChangeText} />}
    </Column>
  );
}
