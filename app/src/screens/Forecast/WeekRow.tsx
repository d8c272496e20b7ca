import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Rect } from 'react-native-svg';

import { Canvas } from '../../components/Canvas';
import { Hatch } from '../../components/Hatch';
import { Icon } from '../../components/Icon';
import { IconLine } from '../../components/IconLine';
import { Column, Divider, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { OUTLOOK_TONES, TONES } from '../../components/tones';
import { Touchable } from '../../components/Touchable';
import { useSettings } from '../../contexts/SettingsContext';
import { useDayPlan } from '../../hooks/useDayPlan';
import { useFormat } from '../../i18n/LocaleProvider';
import { dotted } from '../../rules/dotted';
import type { ForecastDay } from '../../rules/weather/days';
import { dayVerdict, highest } from '../../rules/weather/daySummary';
import { useColors } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';
import type { Verdict } from '../../types/wind';

const BAR = { y: 4, height: 12 };
const CANVAS_HEIGHT = 20;
/** Fixed widths keep every row's limit line under the one above. */
const DAY_WIDTH = 56;
const FIGURE_WIDTH = 48;

interface Props {
  day: ForecastDay;
  today: string;
  topMs: number;
  isChosen: boolean;
  onPress: () => void;
}

export function WeekRow({ day, today, topMs, isChosen, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const { windLimitMs } = useSettings();

  const gustMs = highest(day.hours, 'gustHubMs');
  const verdict = dayVerdict(day.hours, windLimitMs);
  const { outlook, windows, obstacles } = useDayPlan(day);
  const tone = TONES[OUTLOOK_TONES[outlook]];
  const gust = format.gust(gustMs, windLimitMs);
  const plan = dotted(
    t(`forecast.outlook.${outlook}`, {
      windows: windows.map(({ from, until }) => `${from}–${until}`).join(', '),
    }),
    // The bar shows the wind, but not these.
    ...obstacles
      .filter((obstacle) => obstacle === 'ice' || obstacle === 'thunder')
      .map((obstacle) => t(`forecast.obstacle.${obstacle}`)),
    verdict === 'unknown' && gustMs !== null ? t('forecast.obstacle.unknown') : null,
  );

  return (
    <Touchable
      aria-label={`${format.day(day.date)}, ${gust} ${format.windUnit}, ${t(`verdict.${verdict}`)}, ${plan}`}
      aria-selected={isChosen}
      background={isChosen ? 'panelRaised' : 'panel'}
      onPress={onPress}
    >
      <Divider color="panelRaised" />
      <Row gap="icon" paddingY="s" style={{ paddingLeft: space.l, paddingRight: space.xs }}>
        <Column style={{ width: DAY_WIDTH * fontScale }}>
          <Text variant="label" color="onPanel">
            {day.date === today ? t('common.today') : format.weekday(day.date)}
          </Text>
          <Text variant="caption" color="onPanelMuted">
            {format.dayAndMonth(day.date)}
          </Text>
        </Column>
        <Column grow gap="hair">
          <DayBar
            verdict={verdict}
            gustShare={(gustMs ?? 0) / topMs}
            limitShare={windLimitMs / topMs}
          />
          <IconLine icon={tone.icon} color={tone.onPanel}>
            {plan}
          </IconLine>
        </Column>
        <Text
          variant="heading"
          weight="medium"
          color={verdict === 'unknown' ? 'onPanelMuted' : 'onPanel'}
          align="right"
          style={{ minWidth: FIGURE_WIDTH * fontScale }}
        >
          {gust}
        </Text>
        <Icon name="chevron-right" color="onPanelMuted" />
      </Row>
    </Touchable>
  );
}

interface BarProps {
  verdict: Verdict;
  gustShare: number;
  limitShare: number;
}

function DayBar({ verdict, gustShare, limitShare }: BarProps): ReactElement {
  const colors = useColors();

  return (
    <Canvas height={CANVAS_HEIGHT}>
      {(width) => (
        <>
          {verdict === 'above' ? (
            <>
              <Hatch {...BAR} x={0} width={limitShare * width} color={colors.panelStopBar} />
              <Rect
                {...BAR}
                x={limitShare * width}
                width={(gustShare - limitShare) * width}
                fill={colors.panelStopBar}
              />
            </>
          ) : (
            <Rect
              {...BAR}
              width={gustShare * width}
              rx={radius.bar}
              fill={verdict === 'unknown' ? colors.panelLine : colors.panelAccent}
            />
          )}
          <Rect x={limitShare * width - 1} width={2} height={CANVAS_HEIGHT} fill={colors.onPanel} />
        </>
      )}
    </Canvas>
  );
}
