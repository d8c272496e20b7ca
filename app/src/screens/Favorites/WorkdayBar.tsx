import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { Canvas } from '../../components/Canvas';
import { Hatch } from '../../components/Hatch';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { shortWindow } from '../../i18n/weatherTexts';
import { berlinHour } from '../../rules/berlin';
import { findPresent } from '../../rules/weather/hazards';
import { isWorkingHourAhead, WORKDAY, type DayPlan } from '../../rules/weather/windows';
import { useColors } from '../../theme/colors';
import { radius } from '../../theme/metrics';

const HEIGHT = 14;

/** Draws one working day from left to right, with its windows solid and its past hours empty. */
export function WorkdayBar({ plan }: { plan: DayPlan }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const colors = useColors();
  const { outlook, windows, cautions } = plan;
  const isJudged = windows.length > 0 || outlook === 'none';

  function draw(width: number): ReactElement {
    const hourWidth = width / (WORKDAY.until - WORKDAY.from);
    const box = (from: number, until: number) => ({
      x: (from - WORKDAY.from) * hourWidth,
      y: 0,
      width: (until - from) * hourWidth,
      height: HEIGHT,
    });
    const ahead = box(WORKDAY.until - plan.hours.filter(isWorkingHourAhead).length, WORKDAY.until);
    const cautionHours = windows
      .flatMap(({ hours }) => hours)
      .filter(({ tone }) => tone === 'caution')
      .map(({ time }) => berlinHour(time));

    return (
      <>
        {isJudged && <Rect {...ahead} fill={colors.stopSoft} />}
        {isJudged && <Hatch {...ahead} color={colors.stop} />}
        {windows.map(({ from, until }) => (
          <Rect key={from} {...box(from, until)} fill={colors.primary} />
        ))}
        {cautionHours.map((hour) => (
          <Rect key={hour} {...box(hour, hour + 1)} fill={colors.planned} stroke={colors.planned} />
        ))}
      </>
    );
  }

  return (
    <>
      <Column background="surfaceMuted" style={{ borderRadius: radius.bar, overflow: 'hidden' }}>
        <Canvas height={HEIGHT}>{draw}</Canvas>
      </Column>
      <Column style={{ marginHorizontal: -2 }}>
        <Text variant="small" color={outlook === 'none' ? 'stop' : 'text'} align="center">
          {t(`favorites.outlook.${outlook}`, {
            windows: windows.map((window) => shortWindow(window, localizer)).join('\n'),
          })}
        </Text>
        {findPresent(cautions, 'icePossible') && (
          <Text variant="small" weight="semibold" color="caution" align="center">
            {t('favorites.ice')}
          </Text>
        )}
      </Column>
    </>
  );
}
