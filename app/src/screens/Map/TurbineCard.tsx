import type { Position } from '@turmlog/contract';
import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { StatusLabel } from '../../components/StatusLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TurbineDrawing } from '../../components/TurbineDrawing';
import { useTurbine } from '../../hooks/directory/useTurbines';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { distanceAndDirection } from '../../i18n/positionFacts';
import { makeOf, siteOf } from '../../rules/turbineLabels';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';

interface Props {
  turbineId: string;
  /** `nearestTo` is the user's position if the card shows the nearest turbine, and null otherwise. */
  nearestTo: Position | null;
  onPress: () => void;
}

export function TurbineCard({ turbineId, nearestTo, onPress }: Props): ReactElement | null {
  const { t, format } = useLocalizer();
  const isCompactLayout = useIsCompactLayout();
  const { data: turbine } = useTurbine(turbineId);
  if (!turbine) return null;

  const power = turbine.ratedPowerKw === null ? null : format.power(turbine.ratedPowerKw);
  return (
    <Touchable background="panel" corners="card" onPress={onPress}>
      <Row gap="m" paddingX="m">
        {!isCompactLayout && (
          <Column style={{ alignSelf: 'flex-end' }}>
            <TurbineDrawing hubHeight={54} rotorRadius={25} />
          </Column>
        )}
        <Column grow paddingY="m">
          {nearestTo && (
            <Text variant="small" weight="semibold" color="panelAccent">
              {joinDistinct(t('map.nearest'), distanceAndDirection(nearestTo, turbine, format))}
            </Text>
          )}
          <Row wrap gap="s" style={{ rowGap: 0 }}>
            <Text variant="heading" color="onPanel" numberOfLines={2}>
              {turbine.name}
            </Text>
            <StatusLabel status={turbine.status} on="panel" />
          </Row>
          <Text variant="caption" color="onPanel">
            {joinDistinct(makeOf(turbine), power)}
          </Text>
          <Text variant="caption" color="onPanelMuted" numberOfLines={1}>
            {siteOf(turbine)}
          </Text>
        </Column>
        <Icon name="chevron-right" color="onPanel" size="header" />
      </Row>
    </Touchable>
  );
}
