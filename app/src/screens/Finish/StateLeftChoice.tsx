import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TONES } from '../../components/tones';
import { Touchable } from '../../components/Touchable';
import { STATE_LEFT_TONES } from '../../rules/conditionTones';
import { STATES_LEFT, type StateLeft } from '../../types/job';

interface Props {
  value: StateLeft | null;
  onChange: (value: StateLeft | null) => void;
}

/** A second tap clears the choice, so that an accidental tap does not end up in the report. */
export function StateLeftChoice({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('jobs.stateLeft')}>
      <Row wrap role="radiogroup" aria-label={t('jobs.stateLeft')} align="stretch" gap="s">
        {STATES_LEFT.map((state) => {
          const isChosen = state === value;
          const { icon, onSurface } = TONES[STATE_LEFT_TONES[state]];

          return (
            <Touchable
              key={state}
              role="radio"
              aria-label={t(`statesLeft.${state}`)}
              aria-checked={isChosen}
              background={isChosen ? 'chosen' : 'surface'}
              border={isChosen ? 'primary' : 'outline'}
              corners="control"
              style={{ flexGrow: 1 }}
              onPress={() => onChange(isChosen ? null : state)}
            >
              <Column align="center" gap="hair" padding="s">
                <Icon name={icon} color={isChosen ? 'onPanel' : onSurface} />
                <Text variant="caption" weight="semibold" color={isChosen ? 'onPanel' : 'text'}>
                  {t(`statesLeft.${state}`)}
                </Text>
              </Column>
            </Touchable>
          );
        })}
      </Row>
    </Section>
  );
}
