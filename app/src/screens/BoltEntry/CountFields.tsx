import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldCell } from './FieldCell';
import { Field } from '../../components/Field';
import { FieldError } from '../../components/FieldError';
import { Column, Row } from '../../components/Layout';
import type { BoltForm } from '../../hooks/bolts/useBoltForm';
import { COUNT_FIELDS, parseCounts } from '../../rules/bolts/counts';

/** A number pad has no comma, space or hyphen, which the moved bolts need. */
const LAYOUTS = {
  boltCount: { share: 1, keyboardType: 'number-pad' },
  checkedCount: { share: 1, keyboardType: 'number-pad' },
  movedBolts: { share: 1.6, keyboardType: 'numbers-and-punctuation' },
} as const;

/** The fields are too narrow for their messages, which therefore take the full width below them. */
export function CountFields({ form }: { form: BoltForm }): ReactElement {
  const { t } = useTranslation();
  const counts = parseCounts(form.input);

  return (
    <Column gap="s">
      <Row wrap align="flex-end" gap="s">
        {COUNT_FIELDS.map((field) => (
          <FieldCell key={field} share={LAYOUTS[field].share}>
            <Field
              label={t(`bolts.${field}`)}
              variant="figure"
              keyboardType={LAYOUTS[field].keyboardType}
              autoCorrect={false}
              value={form.input[field]}
              invalid={counts[field].problem !== null}
              onChangeText={(text) => form.change({ [field]: text })}
            />
          </FieldCell>
        ))}
      </Row>
      {COUNT_FIELDS.map((field) => {
        const { problem } = counts[field];

        return (
          problem && (
            <FieldError key={field} message={t(`bolts.problems.${problem.kind}`, problem)} />
          )
        );
      })}
    </Column>
  );
}
