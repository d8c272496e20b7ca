import {
  PLACE_CATEGORIES,
  PLACE_RADIUS_KM,
  type PlaceCategory,
  type Turbine,
} from '@turmlog/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Places } from './Places';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { usePlaces } from '../../hooks/usePlaces';
import { useTurbine } from '../../hooks/useTurbines';
import { useWording } from '../../i18n/LocaleProvider';
import { nameAndSite } from '../../rules/turbineLabels';
import { space } from '../../theme/metrics';
import type { ScreenProps } from '../../types/navigation';
import { WithTurbine } from '../Turbine/WithTurbine';

const CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  hotel: 'bed-outline',
  fuel: 'gas-station-outline',
  food: 'silverware-fork-knife',
  supermarket: 'cart-outline',
  hospital: 'hospital-box-outline',
};

export function NearbyScreen({ navigation, route }: ScreenProps<'Nearby'>): ReactElement {
  const { t } = useTranslation();
  const { turbineId } = route.params;
  const { data: named } = useTurbine(turbineId);
  const [category, setCategory] = useState<PlaceCategory>('hotel');

  return (
    <Screen>
      <BackHeader
        title={t('nearby.title')}
        subtitle={named ? nameAndSite(named) : undefined}
        onBack={() => navigation.goBack()}
      />
      <Column paddingX="l" style={{ paddingBottom: space.m }}>
        <Segments
          label={t('nearby.category')}
          options={PLACE_CATEGORIES}
          icons={CATEGORY_ICONS}
          nameOf={(option) => t(`nearby.categories.${option}`)}
          value={category}
          onChange={setCategory}
        />
      </Column>
      <WithTurbine turbineId={turbineId}>
        {(turbine) => <Search key={category} turbine={turbine} category={category} />}
      </WithTurbine>
    </Screen>
  );
}

function Search({
  turbine,
  category,
}: {
  turbine: Turbine;
  category: PlaceCategory;
}): ReactElement {
  const { t, format } = useWording();
  const query = usePlaces(turbine, category);

  if (query.isError) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('nearby.needsConnection')}
        hint={t('nearby.needsConnectionHint')}
      >
        <Button
          look="soft"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => void query.refetch()}
        />
      </EmptyState>
    );
  }

  if (query.data?.length === 0) {
    const title = t('nearby.nothing', { radius: format.distance(PLACE_RADIUS_KM * 1000) });

    return (
      <EmptyState icon={CATEGORY_ICONS[category]} title={title} hint={t('nearby.nothingHint')} />
    );
  }

  return (
    <Loaded query={query}>
      {(places) => <Places turbine={turbine} category={category} places={places} />}
    </Loaded>
  );
}
