import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { Row } from '../../components/Layout';
import { TextButton } from '../../components/TextButton';
import { hasSerialNumber, type PartInput } from '../../rules/parts/input';

const FIELDS = ['oldSerialNumber', 'newSerialNumber'] as const;

interface Props {
  input: PartInput;
  onChange: (changes: Partial<PartInput>) => void;
}

/** Few parts have serial numbers, so their fields wait behind a button. */
export function SerialNumberFields({ input, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(hasSerialNumber(input));

  if (!isOpen) {
    return (
      <Row>
        <TextButton
          icon="plus"
          label={t('parts.addSerialNumbers')}
          onPress={() => setIsOpen(true)}
        />
      </Row>
    );
  }

  return (
    <>
      {FIELDS.map((field) => (
        <Field
          key={field}
          autoCapitalize="characters"
          autoCorrect={false}
          label={t(`parts.${field}`)}
          aside={t('common.optional')}
          value={input[field]}
          onChangeText={(text) => onChange({ [field]: text })}
        />
      ))}
    </>
  );
}
