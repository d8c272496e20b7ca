import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import mark from '../../../assets/mark.png';
import { Panel } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListItemText } from '../../components/ListItemText';
import { TextButton } from '../../components/TextButton';
import { useOffer, useStoreAction } from '../../hooks/billing/useBilling';
import { useEntitlement } from '../../hooks/billing/useEntitlement';
import { useFormat } from '../../i18n/LocaleProvider';
import { radius } from '../../theme/metrics';

export function Subscription(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { status, trialEndsAt } = useEntitlement();
  const offer = useOffer();
  const store = useStoreAction();

  return (
    <Panel style={{ borderRadius: radius.card }}>
      <Row gap="m" padding="l">
        <Image source={mark} style={{ width: 52, height: 52 }} />
        <ListItemText
          color="onPanel"
          title={t('billing.product')}
          detail={t(`billing.status.${status}`, { date: trialEndsAt && format.date(trialEndsAt) })}
        />
      </Row>
      <Row wrap background="panelRaised" justify="space-evenly" paddingX="s">
        {status !== 'active' && (
          <TextButton
            label={t('billing.see')}
            color="onPanel"
            onPress={() => navigation.navigate('Paywall', {})}
          />
        )}
        {offer.data !== null && (
          <TextButton
            label={t('billing.restore')}
            color="onPanel"
            onPress={() => store.mutate('restore')}
          />
        )}
      </Row>
    </Panel>
  );
}
