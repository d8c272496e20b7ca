import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/BackHeader';
import { Divider } from '../../components/Layout';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { TurbineRow } from '../../components/TurbineRow';
import { useDistinctions } from '../../hooks/directory/useDistinctions';
import { useTurbinesWithin } from '../../hooks/directory/useTurbines';
import type { ScreenProps } from '../../types/navigation';

/** Lists the turbines of a cluster that zooming cannot split. */
export function SharedPositionScreen({
  navigation,
  route,
}: ScreenProps<'SharedPosition'>): ReactElement {
  const { t } = useTranslation();
  const turbines = useTurbinesWithin(route.params.bounds);
  const distinctionText = useDistinctions(turbines.data ?? []);

  return (
    <Screen>
      <BackHeader
        title={t('map.sharedPosition')}
        subtitle={t('map.sharedPositionHint')}
        onBack={() => navigation.goBack()}
      />
      <Divider />
      <QueryBoundary query={turbines}>
        {(data) => (
          <RowList
            data={data}
            keyExtractor={(turbine) => turbine.id}
            renderItem={({ item }) => (
              <TurbineRow
                turbine={item}
                distinction={distinctionText(item)}
                onPress={() => navigation.navigate('Turbine', { turbineId: item.id })}
              />
            )}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
