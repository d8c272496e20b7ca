import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldCell } from './FieldCell';
import { Field } from '../../components/Field';
import { Row } from '../../components/Layout';
import type { BoltForm } from '../../hooks/bolts/useBoltForm';

export function JointFields({ form }: { form: BoltForm }): ReactElement {
  const { t } = useTranslation();
  const { input, change, hasTriedToFinish } = form;
  const lacksName = hasTriedToFinish && input.joint.trim() === '';

  return (
    <Row wrap align="flex-start" gap="s">
      <FieldCell share={2.2}>
        <Field
          label={t('bolts.joint')}
          value={input.joint}
          error={lacksName ? t('bolts.problems.joint') : undefined}
          onChangeText={(joint) => change({ joint })}
        />
      </FieldCell>
      <FieldCell>
        <Field
          label={t('bolts.size')}
          autoCapitalize="characters"
          autoCorrect={false}
          value={input.size}
          onChangeText={(size) => change({ size })}
        />
      </FieldCell>
      <FieldCell>
        <Field
          label={t('bolts.grade')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          value={input.grade}
          onChangeText={(grade) => change({ grade })}
        />
      </FieldCell>
    </Row>
  );
}
