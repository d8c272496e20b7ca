import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

/** The pitch is measured along an edge, which puts the 45° lines about 5 points apart. */
const PITCH = 7;
const STROKE = 1.6;

interface Props {
  x: number;
  y: number;
  width: number;
  height: number;
  color: string;
}

/** Draws a hatched box inside an Svg, so that "above the limit" does not depend on seeing red. */
export function Hatch({ x, y, width, height, color }: Props): ReactElement {
  const lines: string[] = [];
  for (let reach = PITCH - ((x + y) % PITCH); reach < width + height; reach += PITCH) {
    const left = Math.max(0, reach - height);
    const right = Math.min(width, reach);
    lines.push(`M${x + left} ${y + reach - left}L${x + right} ${y + reach - right}`);
  }

  return <Path d={lines.join('')} stroke={color} strokeWidth={STROKE} />;
}
