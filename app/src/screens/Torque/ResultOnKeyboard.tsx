import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { Column, Row } from '../../components/Layout';
import type { ReadingProps } from '../../components/Reading';
import { Text } from '../../components/Text';

/** Repeats the result above the keyboard, which can push the result panel out of sight. */
export function ResultOnKeyboard({ label, value, unit }: ReadingProps): ReactElement | null {
  const { t } = useTranslation();
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  if (!isTyping) return null;

  return (
    <Dock>
      <Row gap="m">
        <Column grow>
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {label}
          </Text>
          <Text variant="figure" weight="semibold">{`${value} ${unit}`}</Text>
        </Column>
        <Button variant="soft" label={t('common.done')} onPress={() => Keyboard.dismiss()} />
      </Row>
    </Dock>
  );
}
