import { useNavigation } from '@react-navigation/native';
import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useColors } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';

/** Opens the emergency card, and does not dial by itself. */
export function EmergencyPill({ turbine }: { turbine?: Turbine }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stop } = useColors();

  return (
    <Touchable
      aria-label={t('emergency.card')}
      onPress={() => navigation.navigate('Emergency', { turbine })}
    >
      <Row
        background="surface"
        gap="xs"
        paddingX="m"
        paddingY="icon"
        style={{
          marginHorizontal: space.xs,
          borderRadius: radius.full,
          borderWidth: 1.5,
          borderColor: stop,
        }}
      >
        <Icon name="phone" color="stop" size="inline" />
        <Text variant="label" color="stop" allowFontScaling={false}>
          112
        </Text>
      </Row>
    </Touchable>
  );
}
