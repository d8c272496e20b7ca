import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadiusAndCategory } from './RadiusAndCategory';
import { Choices } from '../../components/Choices';
import { Section } from '../../components/Section';
import type { FindingForm } from '../../hooks/findings/useFindingForm';
import { BLADE_DAMAGES, BLADE_SIDES } from '../../types/finding';

interface Props {
  form: FindingForm;
  rotorDiameterM: number | null;
}

/**
 * A second tap clears the damage. It does not clear the side, because a user may
 * tap the side that the form took from the last finding.
 */
export function BladeFields({ form, rotorDiameterM }: Props): ReactElement {
  const { t } = useTranslation();
  const { details, change } = form;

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
      <RadiusAndCategory form={form} rotorDiameterM={rotorDiameterM} />
    </>
  );
}
