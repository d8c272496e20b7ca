import { useNavigation } from '@react-navigation/native';
import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../components/ActionTile';
import { Row } from '../../components/Layout';
import { useAccess } from '../../hooks/billing/useEntitlement';
import { useLinks } from '../../hooks/common/useLinks';

export function Actions({ turbine }: { turbine: Turbine }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openDirections } = useLinks();
  const nearby = useAccess('nearby');
  const params = { turbineId: turbine.id };

  return (
    <Row wrap gap="icon">
      <ActionTile
        icon="chart-bar"
        label={t('forecast.title')}
        onPress={() => navigation.navigate('Forecast', params)}
      />
      <ActionTile
        icon="store-marker-outline"
        label={t('nearby.title')}
        onPress={
          nearby.isAllowed ? () => navigation.navigate('Nearby', params) : nearby.showPaywall
        }
      />
      <ActionTile
        icon="clipboard-plus-outline"
        label={t('jobs.new')}
        onPress={() => navigation.navigate('NewJob', params)}
      />
      {!turbine.offshore && (
        <ActionTile
          icon="navigation-variant-outline"
          label={t('turbine.navigate')}
          onPress={() => openDirections(turbine)}
        />
      )}
    </Row>
  );
}
