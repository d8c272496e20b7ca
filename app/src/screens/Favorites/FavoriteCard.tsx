import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GustNow, HazardsNow } from './WeatherNow';
import { WeekStrip } from './WeekStrip';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ListedFavorite } from '../../hooks/directory/useFavorites';
import { useWeatherContext } from '../../hooks/weather/useSituation';
import { joinDistinct } from '../../i18n/joinDistinct';
import { siteOf } from '../../rules/turbineLabels';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import type { WorkKind } from '../../types/plannedWork';

export function FavoriteCard({
  favorite: { turbine, isInDirectory },
  work,
  distinction,
}: {
  favorite: ListedFavorite;
  work: WorkKind;
  /** This text tells the turbine apart from other favorites with the same label. */
  distinction: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompactLayout = useIsCompactLayout();
  const cached = useWeatherContext(turbine.id, work);
  const context = isInDirectory ? cached.context : null;
  const params = { turbineId: turbine.id };

  return (
    <ListCard>
      <Touchable onPress={() => navigation.navigate('Turbine', params)}>
        <Column gap="s" paddingX="l" paddingY="m">
          <Row align="flex-start" gap="s">
            <Column grow>
              <Text variant="heading">{turbine.name}</Text>
              <Text variant="caption" color="textMuted">
                {joinDistinct(siteOf(turbine), distinction)}
              </Text>
            </Column>
            {context && !isCompactLayout && <GustNow context={context} />}
          </Row>
          {context && isCompactLayout && <GustNow context={context} />}
          {context && <HazardsNow context={context} hasLimit={cached.hasLimit} />}
          {context === null && !cached.isPending && (
            <Badge
              tone="unknown"
              label={t(isInDirectory ? 'weather.unavailable' : 'turbine.gone')}
            />
          )}
        </Column>
      </Touchable>
      {context && cached.hasLimit && (
        <Touchable onPress={() => navigation.navigate('Forecast', { ...params, work })}>
          <WeekStrip work={{ ...work, turbine }} context={context} />
        </Touchable>
      )}
    </ListCard>
  );
}
