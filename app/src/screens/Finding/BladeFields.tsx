import type { ReactElement } from 'react';

import { Choices } from '../../components/Choices';
import { Field } from '../../components/Field';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { NumberError } from '../../components/NumberError';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import type { FindingForm } from '../../hooks/findings/useFindingForm';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import { BLADE_CATEGORIES, BLADE_DAMAGES, BLADE_SIDES } from '../../types/finding';

const MIN_RADIUS_WIDTH = 100;

interface Props {
  form: FindingForm;
  rotorDiameterM: number | null;
}

/**
 * A second tap clears the damage or the category. It does not clear the side, because a user may
 * tap the side that the form took from the last finding.
 */
export function BladeFields({ form, rotorDiameterM }: Props): ReactElement {
  const { t, format } = useLocalizer();
  const isCompact = useIsCompactLayout();
  const { details, radiusText, radiusProblem, change, changeRadius } = form;
  const { radiusM } = details;

  function toggleCategory(option: string): void {
    const category = BLADE_CATEGORIES.find((number) => String(number) === option) ?? null;

    change({ category: category === details.category ? null : category });
  }

  return (
    <>
      <Section title={t('findingForm.side')}>
        <Choices
          dense
          perRow={2}
          label={t('findingForm.side')}
          options={BLADE_SIDES}
          getOptionLabel={(side) => t(`finding.sides.${side}`)}
          value={details.side}
          onChange={(side) => change({ side })}
        />
      </Section>
      <Section title={t('findingForm.damage')}>
        <Choices
          perRow="fit"
          label={t('findingForm.damage')}
          options={BLADE_DAMAGES}
          getOptionLabel={(damage) => t(`finding.damages.${damage}`)}
          value={details.damage}
          onChange={(damage) => change({ damage: damage === details.damage ? null : damage })}
        />
      </Section>
      <Row wrap align="flex-start" gap="s">
        <Column style={{ flexGrow: 1, flexBasis: isCompact ? '100%' : MIN_RADIUS_WIDTH }}>
          <Field
            variant="figure"
            inputMode="decimal"
            label={t('findingForm.radius')}
            invalid={radiusProblem !== null}
            value={radiusText}
            onChangeText={changeRadius}
          />
        </Column>
        <Column style={{ flexGrow: 1 }}>
          <Section title={t('findingForm.category')}>
            <Segments
              label={t('findingForm.category')}
              options={BLADE_CATEGORIES.map(String)}
              getOptionLabel={(category) => category}
              value={details.category === null ? null : String(details.category)}
              onChange={toggleCategory}
            />
          </Section>
        </Column>
      </Row>
      {radiusProblem && <NumberError problem={radiusProblem} onCorrect={changeRadius} />}
      {radiusM !== null && rotorDiameterM !== null && radiusM > rotorDiameterM / 2 && (
        <Notice
          tone="caution"
          title={t('findingForm.radiusDoubt', { radius: format.plainNumber(radiusM) })}
          detail={t('findingForm.rotorRadius', { radius: format.plainNumber(rotorDiameterM / 2) })}
        />
      )}
    </>
  );
}
