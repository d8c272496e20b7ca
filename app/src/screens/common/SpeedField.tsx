import type { ReactElement } from 'react';

import { SpeedInMph } from './SpeedInMph';
import type { InputProps } from '../../components/Input';
import { NumberField } from '../../components/NumberField';
import type { TypedNumber } from '../../rules/typedNumber';

interface Props {
  ref?: InputProps['ref'];
  label: string;
  aside?: string;
  autoFocus?: boolean;
  text: string;
  parse: (text: string) => TypedNumber;
  onChange: (text: string) => void;
}

/**
 * The speed is typed in m/s whatever the chosen units, because control rooms report it that way.
 */
export function SpeedField({
  ref,
  label,
  aside,
  autoFocus,
  text,
  parse,
  onChange,
}: Props): ReactElement {
  return (
    <NumberField
      ref={ref}
      label={label}
      aside={aside}
      autoFocus={autoFocus}
      unit="m/s"
      value={text}
      below={<SpeedInMph typed={text} />}
      problem={parse(text).problem}
      onChangeText={onChange}
    />
  );
}
