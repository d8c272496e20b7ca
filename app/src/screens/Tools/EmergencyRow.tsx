import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ListItemText } from '../../components/ListItemText';
import { Touchable } from '../../components/Touchable';

export function EmergencyRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={t('emergency.card')}
      background="surface"
      border="stop"
      corners="card"
      onPress={() => navigation.navigate('Emergency', {})}
    >
      <Row gap="m" padding="l">
        <Icon name="phone-alert" color="stop" size="header" />
        <ListItemText title={t('emergency.card')} detail={t('emergency.summary')} color="stop" />
        <Icon name="chevron-right" color="outline" size="header" />
      </Row>
    </Touchable>
  );
}
