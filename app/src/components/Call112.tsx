import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { size } from '../theme/metrics';

export function Call112({ onDial }: { onDial: (number: string) => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t('emergency.call')}
      background="stop"
      corners="card"
      style={{ minHeight: size.tile }}
      onPress={() => onDial('112')}
    >
      <Row justify="center" gap="m" padding="s">
        <Icon name="phone" color="onStop" size="header" />
        <Text variant="title" color="onStop">
          {t('emergency.call')}
        </Text>
      </Row>
    </Touchable>
  );
}
