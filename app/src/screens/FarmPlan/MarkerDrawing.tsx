import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { LABEL_LINE_PT, type LabelBox, type PlanMarker } from './layout/markers';
import { CanvasText } from '../../components/CanvasText';
import { useColors } from '../../theme/colors';

export function MarkerDrawing({
  marker,
  isChosen,
}: {
  marker: PlanMarker;
  isChosen: boolean;
}): ReactElement {
  const colors = useColors();
  const { x, y, label } = marker;

  return (
    <G transform={`translate(${x} ${y})`}>
      {label && <Path d={tickTowards(label.box)} stroke={colors.textMuted} strokeWidth={1.5} />}
      {isChosen && <Circle r={13} fill={colors.surface} stroke={colors.text} strokeWidth={2} />}
      <MarkerSymbol marker={marker} />
      {label && (
        <Rect
          {...label.box}
          rx={6}
          fill={isChosen ? colors.chosen : colors.surface}
          fillOpacity={isChosen ? 1 : 0.7}
        />
      )}
      {label?.lines.map((line, index) => (
        <CanvasText
          key={index}
          x={label.box.x + label.box.width / 2}
          y={label.box.y + (index + 1) * LABEL_LINE_PT - 1}
          color={isChosen ? 'onPanel' : 'text'}
        >
          {line}
        </CanvasText>
      ))}
    </G>
  );
}

/** Returns a short line from a symbol towards its label, which shows whose label it is. */
function tickTowards({ x, y, width, height }: LabelBox): string {
  return `M0 0L${Math.sign(x + width / 2) * 16} ${Math.sign(y + height / 2) * 16}`;
}

/**
 * The symbols match the map: a circle, a diamond for a planned turbine, and a count for several.
 */
function MarkerSymbol({ marker: { turbine, others } }: { marker: PlanMarker }): ReactElement {
  const colors = useColors();

  if (others.length > 0) {
    return (
      <>
        <Circle r={12} fill={colors.primary} />
        <CanvasText x={0} y={4.5} color="onPrimary">
          {String(others.length + 1)}
        </CanvasText>
      </>
    );
  }

  return turbine.status === 'planned' ? (
    <Path
      d="M0 -8L8 0L0 8L-8 0z"
      fill={colors.planned}
      stroke={colors.markerRing}
      strokeWidth={1.5}
    />
  ) : (
    <Circle r={7} fill={colors.existing} />
  );
}
