import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors } from '../theme/colors';

const BLADE_ANGLES = [-40, 80, 200];
const STROKE = 1.2;

interface Props {
  /** `hubHeight` is the distance from the ground to the hub, in points. */
  hubHeight: number;
  rotorRadius: number;
  showsSweep?: boolean;
}

/** Draws the outline of a turbine for the navy panel, with the ground at its lower edge. */
export function TurbineDrawing({
  hubHeight,
  rotorRadius,
  showsSweep = false,
}: Props): ReactElement {
  const colors = useColors();
  const reach = rotorRadius + STROKE;
  const chord = Math.max(3, rotorRadius / 11);
  const top = chord / 3;
  const foot = Math.max(top, hubHeight / 30);

  const tower = `M${-top} 0 L${-foot} ${hubHeight} H${foot} L${top} 0Z`;
  const blade = `M${-top} 0 L0 ${-rotorRadius} L${chord - top} ${-rotorRadius / 4} L${top} 0Z`;

  return (
    <Svg aria-hidden width={2 * reach} height={reach + hubHeight}>
      <G transform={`translate(${reach} ${reach})`}>
        {showsSweep && (
          <Circle
            r={rotorRadius}
            fill={colors.panelRaised}
            fillOpacity={0.45}
            stroke={colors.panelLine}
            strokeDasharray="2 4"
          />
        )}
        <G fill={colors.panel} stroke={colors.onPanel} strokeWidth={STROKE} strokeLinejoin="round">
          <Path d={tower} />
          {BLADE_ANGLES.map((angle) => (
            <Path key={angle} d={blade} transform={`rotate(${angle})`} />
          ))}
          <Circle r={chord * 0.6} fill={colors.panelAccent} />
        </G>
      </G>
    </Svg>
  );
}
