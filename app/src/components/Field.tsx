import type { ReactElement, ReactNode } from 'react';

import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Section } from './Section';

interface Props extends InputProps {
  label: string;
  aside?: string;
  /** `below` is shown between the input and its error. */
  below?: ReactNode;
  error?: string;
}

/** Shows an input with its label above it and its error below it. */
export function Field({ label, aside, below, error, ...input }: Props): ReactElement {
  return (
    <Section title={label} aside={aside}>
      <Input aria-label={label} invalid={error !== undefined} {...input} />
      {below}
      <FieldError message={error} />
    </Section>
  );
}
