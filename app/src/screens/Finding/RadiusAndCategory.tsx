import type { ReactElement } from 'react';

import { Field } from '../../components/Field';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { NumberError } from '../../components/NumberError';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import type { FindingForm } from '../../hooks/findings/useFindingForm';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { size, space } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import { BLADE_CATEGORIES } from '../../types/finding';

const MIN_ROW_WIDTH_PT = 384;
const CATEGORIES_WIDTH = BLADE_CATEGORIES.length * size.target + space.icon;

interface Props {
  form: FindingForm;
  rotorDiameterM: number | null;
}

/** A message about the radius comes directly below it, where the keyboard does not hide it. */
export function RadiusAndCategory({ form, rotorDiameterM }: Props): ReactElement {
  const { t, format } = useLocalizer();
  const isStacked = useIsCompactLayout(MIN_ROW_WIDTH_PT);
  const { details, radiusText, radiusProblem, change, changeRadius } = form;
  const { radiusM, category } = details;

  function toggleCategory(option: string): void {
    const tapped = BLADE_CATEGORIES.find((number) => String(number) === option) ?? null;

    change({ category: tapped === category ? null : tapped });
  }

  const categoryField = (
    <Section title={t('findingForm.category')}>
      <Segments
        label={t('findingForm.category')}
        options={BLADE_CATEGORIES.map(String)}
        getOptionLabel={(option) => option}
        value={category === null ? null : String(category)}
        onChange={toggleCategory}
      />
    </Section>
  );

  return (
    <>
      <Row align="flex-start" gap="s">
        <Column grow>
          <Field
            variant="figure"
            inputMode="decimal"
            label={t('findingForm.radius')}
            invalid={radiusProblem !== null}
            value={radiusText}
            onChangeText={changeRadius}
          />
        </Column>
        {!isStacked && <Column style={{ width: CATEGORIES_WIDTH }}>{categoryField}</Column>}
      </Row>
      {radiusProblem && <NumberError problem={radiusProblem} onCorrect={changeRadius} />}
      {radiusM !== null && rotorDiameterM !== null && radiusM > rotorDiameterM / 2 && (
        <Notice
          tone="caution"
          title={t('findingForm.radiusDoubt', { radius: format.plainNumber(radiusM) })}
          detail={t('findingForm.rotorRadius', { radius: format.plainNumber(rotorDiameterM / 2) })}
        />
      )}
      {isStacked && categoryField}
    </>
  );
}
