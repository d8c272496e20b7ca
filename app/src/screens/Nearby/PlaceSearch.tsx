import { PLACE_RADIUS_KM, type PlaceCategory, type Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';

import { EmergencyNotice } from './EmergencyNotice';
import { Places } from './Places';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Spinner } from '../../components/Spinner';
import { usePlaces } from '../../hooks/site/usePlaces';
import { useLocalizer } from '../../i18n/LocaleProvider';

interface Props {
  turbine: Turbine;
  category: PlaceCategory;
}

export function PlaceSearch({ turbine, category }: Props): ReactElement {
  const { t, format } = useLocalizer();
  const { data: places, status, refetch } = usePlaces(turbine, category);
  if (places?.length) return <Places turbine={turbine} category={category} places={places} />;

  return (
    <>
      <EmergencyNotice category={category} />
      {status === 'pending' && (
        <Column padding="xxl">
          <Spinner />
        </Column>
      )}
      {status === 'error' && (
        <EmptyState
          icon="cloud-off-outline"
          title={t('nearby.needsConnection')}
          hint={t('nearby.needsConnectionHint')}
        >
          <Button
            variant="soft"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => void refetch()}
          />
        </EmptyState>
      )}
      {status === 'success' && (
        <EmptyState
          icon="map-marker-off-outline"
          title={t('nearby.nothing', { radius: format.distance(PLACE_RADIUS_KM * 1000) })}
          hint={t('nearby.nothingHint')}
        />
      )}
    </>
  );
}
