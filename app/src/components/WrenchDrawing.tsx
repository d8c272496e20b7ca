import type { ReactElement } from 'react';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { Canvas } from './Canvas';
import { CanvasText } from './CanvasText';
import { useLocalizer } from '../i18n/LocaleProvider';
import { toRadians } from '../rules/geo';
import { useColors, type ColorName } from '../theme/colors';

const HEIGHT = 128;
const AXIS_Y = 68;
const HAND_X = 31;
/** `DIMENSION_LINE_Y` is the distance from the wrench's axis to the dimension lines for L and E. */
const DIMENSION_LINE_Y = 32;
/**
 * The extension is drawn to scale within these lengths, which fit between the ratchet and the edge.
 */
const REACH = { min: 38, max: 52 };
const JAW_RADIUS = 16;

interface Props {
  lengthMm?: number | null;
  extensionMm?: number | null;
  angleDeg?: number | null;
}

/**
 * Draws a torque wrench with a crowfoot, to show where the length L, the extension E and the angle
 * are measured.
 */
export function WrenchDrawing({ lengthMm, extensionMm, angleDeg }: Props): ReactElement {
  const { t, format } = useLocalizer();
  const angle = angleDeg ?? 0;
  const labelOf = (letter: string, mm?: number | null) =>
    mm ? `${letter} ${format.plainNumber(mm)} mm` : letter;

  function draw(width: number): ReactElement {
    const driveX = width - REACH.max - JAW_RADIUS;
    const toScale =
      lengthMm && extensionMm ? ((driveX - HAND_X) * extensionMm) / lengthMm : REACH.max;
    const reach = Math.min(REACH.max, Math.max(REACH.min, toScale));
    const labelY = DIMENSION_LINE_Y + 22;

    return (
      <G
        transform={`translate(0 ${AXIS_Y})`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <G transform={`translate(${driveX} 0)`}>
          {angle > 0 && <AngleMark angle={angle} />}
          <G transform={`rotate(${-angle})`}>
            <Crowfoot reach={reach} />
            <DimensionLine from={0} to={reach} color="panelAccent" />
          </G>
        </G>
        <Ratchet driveX={driveX} />
        <DimensionLine from={HAND_X} to={driveX} color="onPanel" />

        <CanvasText x={HAND_X + 10} y={-28} anchor="start" color="onPanelMuted">
          {t('torque.hand')}
        </CanvasText>
        <CanvasText x={(HAND_X + driveX) / 2} y={labelY} color="onPanel">
          {labelOf('L', lengthMm)}
        </CanvasText>
        <CanvasText x={driveX + reach / 2} y={labelY} color="panelAccent">
          {labelOf('E', extensionMm)}
        </CanvasText>
        {angle > 0 && (
          <CanvasText
            x={driveX - 22}
            y={-28}
            anchor="end"
            color="panelCaution"
          >{`${format.plainNumber(angle)}°`}</CanvasText>
        )}
      </G>
    );
  }

  return <Canvas height={HEIGHT}>{draw}</Canvas>;
}

/** Draws the wrench from its grip to its square drive, with an arrow where the hand pushes. */
function Ratchet({ driveX }: { driveX: number }): ReactElement {
  const colors = useColors();
  const knurling = [10, 17, 24, 31, 38, 45].map((x) => `M${x} 5l6 -10`).join('');
  const scale = [70, 78, 86, 94, 102].map((x) => `M${x} -8v6`).join('');

  return (
    <G stroke={colors.onPanel} strokeWidth={1.5}>
      <Path d={`M110 -5H${driveX - 34}l24 -5v20l-24 -5H110`} fill={colors.panel} />
      <Rect x={60} y={-8} width={50} height={16} rx={2} />
      <Rect x={1} y={-10} width={60} height={20} rx={7} fill={colors.panelRaised} />
      <Circle cx={driveX} cy={0} r={15} fill={colors.panel} />
      <Rect x={driveX - 5} y={-5} width={10} height={10} rx={1} />
      <Path d={knurling + scale} stroke={colors.panelLine} strokeWidth={1} />
      <Path d={`M${HAND_X} -40v23m-5 -5l5 5l5 -5`} stroke={colors.onPanelMuted} />
    </G>
  );
}

/** Draws the crowfoot from the square drive, at x = 0, to the bolt. */
function Crowfoot({ reach }: { reach: number }): ReactElement {
  const { panel, panelAccent, onPanel } = useColors();

  return (
    <>
      <Rect x={0} y={-9} width={reach} height={18} fill={panelAccent} />
      <Circle cx={reach} cy={0} r={JAW_RADIUS} fill={panelAccent} />
      <Path d={`M${reach - 11} 0l5.5 -9.5h22v19h-22z`} fill={panel} />
      <Path d={`M${reach - 8} 0l4 -7h8l4 7l-4 7h-8z`} stroke={onPanel} strokeWidth={1.5} />
    </>
  );
}

/** Draws the angle between the wrench's axis and the extension as a wedge. */
function AngleMark({ angle }: { angle: number }): ReactElement {
  const { panelCaution } = useColors();
  const radius = 28;
  const radians = toRadians(angle);
  const arcEnd = `${radius * Math.cos(radians)} ${-radius * Math.sin(radians)}`;

  return (
    <G stroke={panelCaution}>
      <Path d={`M0 0H${radius}A${radius} ${radius} 0 0 0 ${arcEnd}z`} fill={panelCaution} />
      <Line x1={radius} y1={0} x2={REACH.max + JAW_RADIUS} y2={0} strokeDasharray="2 4" />
    </G>
  );
}

function DimensionLine({
  from,
  to,
  color,
}: {
  from: number;
  to: number;
  color: ColorName;
}): ReactElement {
  const colors = useColors();
  const arrowHeads = `M${from + 5} -4l-5 4l5 4M${to - 5} -4l5 4l-5 4`;

  return (
    <G transform={`translate(0 ${DIMENSION_LINE_Y})`}>
      <Path d={`M${from} -13v19M${to} -13v19`} stroke={colors.panelLine} />
      <Path d={`M${from} 0H${to}${arrowHeads}`} stroke={colors[color]} strokeWidth={1.5} />
    </G>
  );
}
