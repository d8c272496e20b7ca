import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Choices } from '../../components/Choices';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinDistinct } from '../../i18n/joinDistinct';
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
  const name = t(component ? `finding.components.${component}` : 'findingForm.choose');

  function choose(choice: Partial<FindingDetails>): void {
    setIsOpen(false);
    onChange(choice);
  }

  return (
    <>
      <Row wrap align="flex-start" gap="s">
        <Column style={{ flexGrow: 1, flexBasis: isCompact ? '100%' : 0 }}>
          <Section title={t('findingForm.component')}>
            <Touchable
              aria-label={joinDistinct(t('findingForm.component'), name)}
              aria-expanded={isOpen}
              background="surface"
              border="outline"
              corners="control"
              onPress={() => {
                Keyboard.dismiss();
                setIsOpen(!isOpen);
              }}
            >
              <Row justify="space-between" gap="s" paddingX="l" paddingY="icon">
                <Text variant="label" color={component ? 'text' : 'textMuted'}>
                  {name}
                </Text>
                <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textMuted" />
              </Row>
            </Touchable>
          </Section>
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
