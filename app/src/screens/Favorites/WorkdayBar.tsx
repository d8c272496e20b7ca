import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import { Canvas } from '../../components/Canvas';
import { Hatch } from '../../components/Hatch';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useDayPlan } from '../../hooks/useDayPlan';
import type { ForecastDay } from '../../rules/weather/days';
import { WORKDAY } from '../../rules/weather/windows';
import { useColors } from '../../theme/colors';
import { radius } from '../../theme/metrics';

const HEIGHT = 14;

/** One working day from left to right, with its windows solid. */
export function WorkdayBar({ day }: { day: ForecastDay }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { outlook, windows } = useDayPlan(day);
  const isJudged = windows.length > 0 || outlook === 'none';

  function draw(width: number): ReactElement {
    const hourWidth = width / (WORKDAY.until - WORKDAY.from);

    return (
      <>
        {isJudged && <Hatch x={0} y={0} width={width} height={HEIGHT} color={colors.stop} />}
        {windows.map(({ from, until }) => (
          <Rect
            key={from}
            x={(from - WORKDAY.from) * hourWidth}
            width={(until - from) * hourWidth}
            height={HEIGHT}
            fill={colors.primary}
          />
        ))}
      </>
    );
  }

  return (
    <>
      <Column
        background={isJudged ? 'stopSoft' : 'surfaceMuted'}
        style={{ borderRadius: radius.bar, overflow: 'hidden' }}
      >
        <Canvas height={HEIGHT}>{draw}</Canvas>
      </Column>
      <Text
        variant="small"
        color={outlook === 'none' ? 'stop' : 'text'}
        align="center"
        style={{ marginHorizontal: -2 }}
      >
        {t(`favorites.outlook.${outlook}`, {
          windows: windows.map(({ from, until }) => `${from}–${until}`).join('\n'),
        })}
      </Text>
    </>
  );
}
