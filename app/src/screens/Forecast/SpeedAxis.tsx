import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { CanvasText } from '../../components/CanvasText';
import { useSettings } from '../../contexts/SettingsContext';
import { windAxisTicks } from '../../i18n/units';
import { useColors } from '../../theme/colors';

interface Props {
  topMs: number;
  yOf: (speedMs: number) => number;
  lineWidth: number;
  labelX: number;
}

export function SpeedAxis({ topMs, yOf, lineWidth, labelX }: Props): ReactElement[] {
  const { units } = useSettings();
  const { panelLine } = useColors();

  return windAxisTicks(topMs, units).map(({ speedMs, value }) => (
    <G key={value}>
      <Rect y={yOf(speedMs)} width={lineWidth} height={1} fill={panelLine} opacity={0.5} />
      <CanvasText x={labelX} y={yOf(speedMs) + 4} anchor="end" color="onPanelMuted">
        {String(value)}
      </CanvasText>
    </G>
  ));
}
