import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

import type { LabelBox, PlanMarker } from './layout/markers';
import { Touchable } from '../../components/Touchable';
import { joinDistinct } from '../../i18n/joinDistinct';
import { size } from '../../theme/metrics';

interface Props {
  markers: PlanMarker[];
  onPress: (marker: PlanMarker) => void;
}

/** Places transparent buttons over the names and symbols in the drawing. */
export function MarkerButtons({ markers, onPress }: Props): ReactElement {
  const { t } = useTranslation();

  const nameOf = ({ turbine, others }: PlanMarker) =>
    joinDistinct(
      turbine.name,
      others.length === 0
        ? t(`status.${turbine.status}`)
        : t('plan.group', { count: others.length + 1 }),
    );

  return (
    <>
      {markers.map(
        (marker) =>
          marker.label && (
            <Touchable
              key={marker.turbine.id}
              aria-hidden
              style={positionStyle(marker, marker.label.box)}
              onPress={() => onPress(marker)}
            />
          ),
      )}
      {markers.map((marker) => (
        <Touchable
          key={marker.turbine.id}
          aria-label={nameOf(marker)}
          style={positionStyle(marker, tapTargetOf(marker, markers))}
          onPress={() => onPress(marker)}
        />
      ))}
    </>
  );
}

/** A tap target is large enough for a glove, but ends halfway to the nearest other marker. */
function tapTargetOf(marker: PlanMarker, markers: PlanMarker[]): LabelBox {
  const gaps = markers
    .filter((other) => other !== marker)
    .map(({ x, y }) => Math.hypot(x - marker.x, y - marker.y));
  const side = Math.min(size.control, ...gaps);

  return { x: -side / 2, y: -side / 2, width: side, height: side };
}

function positionStyle(marker: PlanMarker, { x, y, width, height }: LabelBox): ViewStyle {
  return {
    position: 'absolute',
    left: marker.x + x,
    top: marker.y + y,
    minWidth: width,
    minHeight: height,
  };
}
