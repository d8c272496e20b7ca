import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

import type { LabelBox, Spot } from './layout/spots';
import { Touchable } from '../../components/Touchable';
import { joinDistinct } from '../../i18n/joinDistinct';
import { size } from '../../theme/metrics';

interface Props {
  spots: Spot[];
  onPress: (spot: Spot) => void;
}

/** Places transparent buttons over the names and symbols in the drawing. */
export function SpotButtons({ spots, onPress }: Props): ReactElement {
  const { t } = useTranslation();

  const nameOf = ({ turbine, others }: Spot) =>
    joinDistinct(
      turbine.name,
      others.length === 0
        ? t(`status.${turbine.status}`)
        : t('plan.group', { count: others.length + 1 }),
    );

  return (
    <>
      {spots.map(
        (spot) =>
          spot.label && (
            <Touchable
              key={spot.turbine.id}
              aria-hidden
              style={positionStyle(spot, spot.label.box)}
              onPress={() => onPress(spot)}
            />
          ),
      )}
      {spots.map((spot) => (
        <Touchable
          key={spot.turbine.id}
          aria-label={nameOf(spot)}
          style={positionStyle(spot, tapTargetOf(spot, spots))}
          onPress={() => onPress(spot)}
        />
      ))}
    </>
  );
}

/** A tap target is large enough for a glove, but ends halfway to the nearest other spot. */
function tapTargetOf(spot: Spot, spots: Spot[]): LabelBox {
  const gaps = spots
    .filter((other) => other !== spot)
    .map(({ x, y }) => Math.hypot(x - spot.x, y - spot.y));
  const side = Math.min(size.control, ...gaps);

  return { x: -side / 2, y: -side / 2, width: side, height: side };
}

function positionStyle(spot: Spot, { x, y, width, height }: LabelBox): ViewStyle {
  return {
    position: 'absolute',
    left: spot.x + x,
    top: spot.y + y,
    minWidth: width,
    minHeight: height,
  };
}
