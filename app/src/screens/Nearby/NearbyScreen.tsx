import { PLACE_CATEGORIES, type PlaceCategory } from '@turmlog/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceSearch } from './PlaceSearch';
import { BackHeader } from '../../components/BackHeader';
import type { IconName } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useTurbine } from '../../hooks/directory/useTurbines';
import { nameAndSite } from '../../rules/turbineLabels';
import { space } from '../../theme/metrics';
import type { ScreenProps } from '../../types/navigation';
import { WithTurbine } from '../common/WithTurbine';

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
  const { data: headerTurbine } = useTurbine(turbineId);
  const [category, setCategory] = useState<PlaceCategory>('hotel');

  return (
    <Screen>
      <BackHeader
        title={t('nearby.title')}
        subtitle={headerTurbine ? nameAndSite(headerTurbine) : undefined}
        onBack={() => navigation.goBack()}
      />
      <Column paddingX="l" style={{ paddingBottom: space.m }}>
        <Segments
          label={t('nearby.category')}
          options={PLACE_CATEGORIES}
          icons={CATEGORY_ICONS}
          getOptionLabel={(option) => t(`nearby.categories.${option}`)}
          value={category}
          onChange={setCategory}
        />
      </Column>
      <WithTurbine turbineId={turbineId}>
        {(turbine) => <PlaceSearch key={category} turbine={turbine} category={category} />}
      </WithTurbine>
    </Screen>
  );
}
