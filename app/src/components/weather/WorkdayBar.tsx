import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { berlinHour } from '../../rules/berlin';
import { isWorkingHourAhead, WORKDAY, type DayPlan } from '../../rules/weather/windows';
import { useColors } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import { Canvas } from '../Canvas';
import { Hatch } from '../Hatch';
import { Column } from '../Layout';

const HEIGHT = 14;

/** Draws a working day from left to right: windows solid, dark hours grey and past hours empty. */
export function WorkdayBar({ plan }: { plan: DayPlan }): ReactElement {
  const colors = useColors();
  const { outlook, windows } = plan;
  const isJudged = windows.length > 0 || outlook === 'none';
  const hoursAhead = plan.hours.filter(isWorkingHourAhead);
  const darkHours = hoursAhead.filter(({ isTooDark }) => isTooDark);
  const cautionHours = windows
    .flatMap(({ hours }) => hours)
    .filter(({ tone }) => tone === 'caution');

  function draw(width: number): ReactElement {
    const hourWidth = width / (WORKDAY.until - WORKDAY.from);
    const box = (from: number, until: number) => ({
      x: (from - WORKDAY.from) * hourWidth,
      y: 0,
      width: (until - from) * hourWidth,
      height: HEIGHT,
    });
    const hourBox = (time: string) => box(berlinHour(time), berlinHour(time) + 1);
    const ahead = box(WORKDAY.until - hoursAhead.length, WORKDAY.until);

    return (
      <>
        {isJudged && <Rect {...ahead} fill={colors.stopSoft} />}
        {isJudged && <Hatch {...ahead} color={colors.stop} />}
        {darkHours.map(({ time }) => (
          <Rect key={time} {...hourBox(time)} fill={colors.outline} stroke={colors.outline} />
        ))}
        {windows.map(({ from, until }) => (
          <Rect key={from} {...box(from, until)} fill={colors.primary} />
        ))}
        {cautionHours.map(({ time }) => (
          <Rect key={time} {...hourBox(time)} fill={colors.planned} stroke={colors.planned} />
        ))}
      </>
    );
  }

  return (
    <Column background="surfaceMuted" style={{ borderRadius: radius.bar, overflow: 'hidden' }}>
      <Canvas height={HEIGHT}>{draw}</Canvas>
    </Column>
  );
}
