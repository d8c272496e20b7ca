import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Section } from './Section';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { joinDistinct } from '../i18n/joinDistinct';
import { size } from '../theme/metrics';

interface Props {
  label: string;
  value: string | null;
  placeholder: string;
  /** A dense button is only as high as a glove needs. Otherwise it is as high as an input. */
  dense?: boolean;
  isOpen: boolean;
  onPress: () => void;
}

/** Shows what is chosen. Its parent shows the options below it while it is open. */
export function SelectButton({
  label,
  value,
  placeholder,
  dense,
  isOpen,
  onPress,
}: Props): ReactElement {
  return (
    <Section title={label}>
      <Touchable
        aria-label={joinDistinct(label, value ?? placeholder)}
        aria-expanded={isOpen}
        background="surface"
        border="outline"
        corners="control"
        style={{ minHeight: dense ? size.target : size.control }}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <Row justify="space-between" gap="hair" paddingX="l" paddingY="xs">
          <Text variant="label" color={value === null ? 'textMuted' : 'text'}>
            {value ?? placeholder}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textMuted" />
        </Row>
      </Touchable>
    </Section>
  );
}
