import type { ReactElement } from 'react';

import { Choices } from '../../components/Choices';
import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { Column, Row } from '../../components/Layout';
import { NumberError } from '../../components/NumberError';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { parseQuantity, type PartInput, stepQuantity } from '../../rules/parts/input';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import { PART_UNITS } from '../../types/part';

interface Props {
  input: PartInput;
  onChange: (changes: Partial<PartInput>) => void;
}

export function QuantityFields({ input, onChange }: Props): ReactElement {
  const { t, format } = useLocalizer();
  const isCompact = useIsCompactLayout();
  const { value, problem } = parseQuantity(input.quantity);
  const unitName = t(`parts.units.${input.unit}`, { count: value ?? 1 });
  const changeQuantity = (quantity: string) => onChange({ quantity });

  function renderStep(step: 1 | -1): ReactElement {
    const stepped = stepQuantity(input.quantity, step);

    return (
      <IconButton
        repeatable
        icon={step > 0 ? 'plus' : 'minus'}
        label={t(step > 0 ? 'parts.more' : 'parts.less')}
        color="primary"
        background="primarySoft"
        disabled={stepped === null}
        onPress={() => stepped !== null && changeQuantity(format.fieldNumber(stepped))}
      />
    );
  }

  return (
    <Section title={t('parts.quantity')}>
      <Row gap="s" align="stretch">
        {renderStep(-1)}
        <Column grow>
          <Input
            selectTextOnFocus
            aria-label={t('parts.quantity')}
            variant="figure"
            inputMode="decimal"
            invalid={problem !== null}
            after={!isCompact && <Text color="textMuted">{unitName}</Text>}
            value={input.quantity}
            onChangeText={changeQuantity}
          />
        </Column>
        {renderStep(1)}
      </Row>
      {problem && <NumberError problem={problem} onCorrect={changeQuantity} />}
      <Choices
        perRow="fit"
        label={t('parts.unit')}
        options={PART_UNITS}
        getOptionLabel={(unit) => t(`parts.units.${unit}`, { count: 1 })}
        value={input.unit}
        onChange={(unit) => onChange({ unit })}
      />
    </Section>
  );
}
