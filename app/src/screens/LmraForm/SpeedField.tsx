import type { ReactElement } from 'react';

import { Field } from '../../components/Field';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/LocaleProvider';
import type { TypedNumber } from '../../rules/typedNumber';

interface Props {
  label: string;
  aside?: string;
  text: string;
  parse: (text: string) => TypedNumber;
  onChange: (text: string) => void;
}

/** Typed in m/s whatever the units, as control rooms give it. */
export function SpeedField({ label, aside, text, parse, onChange }: Props): ReactElement {
  const format = useFormat();
  const { problem } = parse(text);

  return (
    <Field
      label={label}
      aside={aside}
      variant="figure"
      inputMode="decimal"
      value={text}
      error={problem && problem.kind !== 'empty' ? format.numberProblem(problem) : undefined}
      after={<Text color="textMuted">m/s</Text>}
      onChangeText={onChange}
    />
  );
}
