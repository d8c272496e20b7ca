import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Choices } from '../../components/Choices';
import { Column, Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { SelectButton } from '../../components/SelectButton';
import { size, space } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import { BLADES, COMPONENTS, type FindingDetails } from '../../types/finding';

const BLADES_WIDTH = BLADES.length * (size.target + space.s);

interface Props {
  details: FindingDetails;
  onChange: (details: Partial<FindingDetails>) => void;
}

/** The blades are offered before a component is chosen, so that one tap chooses both. */
export function ComponentField({ details, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isCompact = useIsCompactLayout();
  const { component } = details;
  const offersBlades = !isOpen && (component === null || component === 'blade');

  function choose(choice: Partial<FindingDetails>): void {
    setIsOpen(false);
    onChange(choice);
  }

  return (
    <>
      <Row wrap align="flex-start" gap="s">
        <Column style={{ flexGrow: 1, flexBasis: isCompact ? '100%' : 0 }}>
          <SelectButton
            dense
            label={t('findingForm.component')}
            value={component && t(`finding.components.${component}`)}
            placeholder={t('findingForm.choose')}
            isOpen={isOpen}
            onPress={() => setIsOpen(!isOpen)}
          />
        </Column>
        {offersBlades && (
          <Column style={{ width: isCompact ? '100%' : BLADES_WIDTH }}>
            <Section title={t('findingForm.blade')}>
              <Choices
                perRow="fit"
                label={t('findingForm.blade')}
                options={BLADES}
                getOptionLabel={(blade) => blade}
                value={details.blade}
                onChange={(blade) => choose({ component: 'blade', blade })}
              />
            </Section>
          </Column>
        )}
      </Row>
      {isOpen && (
        <Choices
          dense
          perRow={2}
          label={t('findingForm.component')}
          options={COMPONENTS}
          getOptionLabel={(option) => t(`finding.components.${option}`)}
          value={component}
          onChange={(option) => choose({ component: option })}
        />
      )}
    </>
  );
}
