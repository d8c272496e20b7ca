import type { ReactElement } from 'react';

import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Section } from './Section';

interface Props extends InputProps {
  label: string;
  aside?: string;
  error?: string;
}

/** An input with its label above it and its error under it. */
export function Field({ label, aside, error, ...input }: Props): ReactElement {
  return (
    <Section title={label} aside={aside}>
      <Input aria-label={label} invalid={error !== undefined} {...input} />
      <FieldError message={error} />
    </Section>
  );
}
