import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';

import { chartTop } from './chartTop';
import { SpeedAxis } from './SpeedAxis';
import { Canvas } from '../../components/Canvas';
import { CanvasText } from '../../components/CanvasText';
import { Hatch } from '../../components/Hatch';
import { useFormat } from '../../i18n/LocaleProvider';
import { berlinHour } from '../../rules/berlin';
import type { JudgedHour } from '../../rules/weather/windows';
import { useColors } from '../../theme/colors';
import type { Verdict } from '../../types/weather';

const HEIGHT = 196;
const PLOT = { top: 26, bottom: 174 };
const BAR_GAP = 3;
const AXIS_WIDTH = 26;
const LABEL_EVERY_HOURS = 6;
/** The label "Now" covers this many bars on each side, so those bars get no label. */
const NOW_LABEL_MARGIN_BARS = 3;

interface Props {
  hours: JudgedHour[];
  /** `nowIndex` is the index of the current hour, or -1 on any day but today. */
  nowIndex: number;
  limitMs: number;
}

export function HourChart({ hours, nowIndex, limitMs }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const topMs = chartTop(hours, limitMs);
  const yOf = (gustMs: number) => PLOT.bottom - (gustMs / topMs) * (PLOT.bottom - PLOT.top);

  function labelAt(index: number, time: string): string {
    if (index === nowIndex) return t('forecast.now');

    const isBesideNow = nowIndex >= 0 && Math.abs(index - nowIndex) <= NOW_LABEL_MARGIN_BARS;
    return berlinHour(time) % LABEL_EVERY_HOURS === 0 && !isBesideNow
      ? format.time(time).slice(0, 2)
      : '';
  }

  function draw(canvasWidth: number): ReactElement {
    const width = canvasWidth - AXIS_WIDTH;
    const step = (width + BAR_GAP) / hours.length;

    return (
      <>
        <SpeedAxis topMs={topMs} yOf={yOf} lineWidth={width} labelX={canvasWidth} />
        {hours.map(({ time, gustLowerBoundMs, verdict }, index) => {
          const label = labelAt(index, time);
          const margin = label.length * 4;

          return (
            <G key={time}>
              <HourBar
                x={index * step}
                width={step - BAR_GAP}
                y={yOf(verdict === 'unknown' ? topMs : (gustLowerBoundMs ?? topMs))}
                limitY={yOf(limitMs)}
                verdict={verdict}
                isNow={index === nowIndex}
              />
              <CanvasText
                x={Math.max(margin, Math.min(width - margin, index * step + (step - BAR_GAP) / 2))}
                y={HEIGHT - 3}
                color={index === nowIndex ? 'onPanel' : 'onPanelMuted'}
              >
                {label}
              </CanvasText>
            </G>
          );
        })}
        <Rect y={yOf(limitMs) - 1} width={width} height={2} fill={colors.onPanel} />
        <Rect y={9} width={14} height={2} fill={colors.onPanel} />
        <CanvasText x={20} y={14} anchor="start" color="onPanel">
          {t('forecast.limit', { limit: format.speed(limitMs) })}
        </CanvasText>
        <CanvasText x={canvasWidth} y={14} anchor="end" color="onPanelMuted">
          {t('forecast.gusts')}
        </CanvasText>
      </>
    );
  }

  return <Canvas height={HEIGHT}>{draw}</Canvas>;
}

interface BarProps {
  x: number;
  y: number;
  width: number;
  limitY: number;
  verdict: Verdict;
  isNow: boolean;
}

/** An unknown hour is an empty frame of full height, since no bar at all would read as calm. */
function HourBar({ x, y, width, limitY, verdict, isNow }: BarProps): ReactElement {
  const colors = useColors();
  const bar = { x, y, width, height: PLOT.bottom - y, rx: 3 };

  return (
    <G testID={`bar-${verdict}`}>
      {verdict === 'unknown' && (
        <Rect {...bar} fill="none" stroke={colors.panelLine} strokeDasharray="2 3" />
      )}
      {(verdict === 'below' || verdict === 'near') && (
        <Rect {...bar} fill={isNow ? colors.onPanel : colors.panelAccent} />
      )}
      {verdict === 'above' && (
        <>
          <Rect {...bar} height={limitY - y} rx={2} fill={colors.panelStopBar} />
          <Hatch
            x={x}
            y={limitY}
            width={width}
            height={PLOT.bottom - limitY}
            color={colors.panelStopBar}
          />
        </>
      )}
    </G>
  );
}
