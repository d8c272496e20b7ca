import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import type { PlanMarker } from './layout/markers';
import type { Offset } from './layout/view';
import { MarkerDrawing } from './MarkerDrawing';
import { CanvasText } from '../../components/CanvasText';
import { useColors } from '../../theme/colors';
import type { Size } from '../../types/map';

const GRID_PT = 56;

interface Props {
  size: Size;
  metresPerPt: number;
  originAt: Offset;
  markers: PlanMarker[];
  chosenId: string;
  /** This line runs from the phone's position to the chosen turbine. */
  bearingLine: { from: Offset; to: Offset } | null;
}

export function PlanDrawing({
  size,
  metresPerPt,
  originAt,
  markers,
  chosenId,
  bearingLine,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <Svg aria-hidden width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      <Path d={gridPath(originAt, size)} stroke={colors.divider} strokeOpacity={0.5} />
      {markers.map(({ x, y, turbine: { id, rotorDiameterM, status } }) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={(rotorDiameterM ?? 0) / 2 / metresPerPt}
          fill={status === 'planned' ? colors.cautionSoft : colors.primarySoft}
        />
      ))}
      {bearingLine && (
        <Line
          x1={bearingLine.from.x}
          y1={bearingLine.from.y}
          x2={bearingLine.to.x}
          y2={bearingLine.to.y}
          stroke={colors.text}
          strokeWidth={2}
          strokeDasharray="1 6"
          strokeLinecap="round"
        />
      )}
      {markers.map((marker) => (
        <MarkerDrawing
          key={marker.turbine.id}
          marker={marker}
          isChosen={marker.turbine.id === chosenId}
        />
      ))}
      {bearingLine && (
        <G transform={`translate(${bearingLine.from.x} ${bearingLine.from.y})`}>
          <Circle r={15} fill={colors.text} stroke={colors.surface} strokeWidth={2} />
          <CanvasText x={0} y={4.5} color="surface">
            {t('plan.you')}
          </CanvasText>
        </G>
      )}
    </Svg>
  );
}

/** The grid moves with the plan, so that a drag is visible even where there are no turbines. */
function gridPath({ x, y }: Offset, { width, height }: Size): string {
  const steps = (start: number, length: number) =>
    Array.from(
      { length: Math.ceil(length / GRID_PT) + 1 },
      (_, index) => (start % GRID_PT) + index * GRID_PT,
    );

  return [
    ...steps(x, width).map((at) => `M${at} 0V${height}`),
    ...steps(y, height).map((at) => `M0 ${at}H${width}`),
  ].join('');
}
