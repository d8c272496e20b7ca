import type { ReactElement } from 'react';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { Column, Row } from './Layout';
import { useFormat } from '../i18n/LocaleProvider';
import type { NumberProblem } from '../rules/typedNumber';

interface Props {
  problem: NumberProblem;
  /** This sentence follows the message. */
  consequence?: string;
  onCorrect: (text: string) => void;
}

/** Says what is wrong with a typed number. An ambiguous number gets a button for each meaning. */
export function NumberError({ problem, consequence = '', onCorrect }: Props): ReactElement {
  const format = useFormat();

  return (
    <Column gap="s">
      <FieldError message={`${format.numberProblem(problem)} ${consequence}`.trim()} />
      {problem.kind === 'ambiguous' && (
        <Row wrap gap="s">
          {[problem.asDecimal, problem.asThousands].map((value) => (
            <Button
              key={value}
              grow
              variant="soft"
              label={format.plainNumber(value)}
              onPress={() => onCorrect(format.fieldNumber(value))}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
