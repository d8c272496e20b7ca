import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { WrenchDrawing } from '../../components/WrenchDrawing';
import { space } from '../../theme/metrics';

export function TorqueCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable aria-label={t('torque.converter')} onPress={() => navigation.navigate('Torque')}>
      <Panel paddingX="xl" paddingY="l">
        <Row gap="m">
          <Column grow gap="hair">
            <Text variant="heading" color="onPanel">
              {t('torque.title')}
            </Text>
            <Text variant="caption" color="onPanelMuted">
              {t('torque.summary')}
            </Text>
          </Column>
          <Icon name="chevron-right" color="onPanelMuted" size="header" />
        </Row>
        {/* The margins trim the room that the drawing leaves for an angled extension. */}
        <Column style={{ marginTop: -space.l, marginBottom: -space.xs }}>
          <WrenchDrawing />
        </Column>
      </Panel>
    </Touchable>
  );
}
