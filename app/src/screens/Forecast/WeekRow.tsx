import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Rect } from 'react-native-svg';

import { Canvas } from '../../components/Canvas';
import { Hatch } from '../../components/Hatch';
import { Icon } from '../../components/Icon';
import { IconLine } from '../../components/IconLine';
import { Column, Divider, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TONES } from '../../components/tones';
import { Touchable } from '../../components/Touchable';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { dayGustText, hazardLabels, outlookText } from '../../i18n/weatherTexts';
import { dayGust } from '../../rules/weather/daySummary';
import type { DayPlan } from '../../rules/weather/windows';
import { useColors } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';
import type { Verdict } from '../../types/weather';

const BAR = { y: 4, height: 12 };
const CANVAS_HEIGHT = 20;
/** The widths are fixed so that the limit lines of all rows align. */
const DAY_WIDTH = 56;
const FIGURE_WIDTH = 48;

interface Props {
  plan: DayPlan;
  limitMs: number;
  today: string;
  topMs: number;
  isChosen: boolean;
  onPress: () => void;
}

export function WeekRow({ plan, limitMs, today, topMs, isChosen, onPress }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { fontScale } = useWindowDimensions();

  const { date, obstacles, cautions } = plan;
  const highest = dayGust(plan.hours);
  const { gustMs, verdict } = highest;
  const gust = dayGustText(highest, limitMs, localizer);
  const tone = TONES[plan.tone];
  // The bar already shows a wind above the limit.
  const hazards = [...obstacles, ...cautions].filter(({ kind }) => kind !== 'aboveLimit');
  const causes = hazardLabels(hazards, localizer);
  const summary = outlookText(plan, localizer);
  const ariaLabelParts = [
    format.day(date),
    `${gust} ${format.windUnit}`,
    ...(verdict === 'above' ? [t('hazards.kinds.aboveLimit')] : []),
    joinDistinct(summary, causes),
  ];

  return (
    <Touchable
      aria-label={ariaLabelParts.join(', ')}
      aria-selected={isChosen}
      background={isChosen ? 'panelRaised' : 'panel'}
      onPress={onPress}
    >
      <Divider color="panelRaised" />
      <Row gap="icon" paddingY="s" style={{ paddingLeft: space.l, paddingRight: space.xs }}>
        <Column style={{ width: DAY_WIDTH * fontScale }}>
          <Text variant="label" color="onPanel">
            {date === today ? t('common.today') : format.weekday(date)}
          </Text>
          <Text variant="caption" color="onPanelMuted">
            {format.dayAndMonth(date)}
          </Text>
        </Column>
        <Column grow gap="hair">
          <DayBar
            verdict={verdict}
            gustShare={(gustMs ?? 0) / topMs}
            limitShare={limitMs / topMs}
          />
          <IconLine icon={tone.icon} color={tone.onPanel}>
            {summary}
          </IconLine>
        </Column>
        <Text
          variant={highest.isLowerBound ? 'caption' : 'heading'}
          weight="medium"
          color={verdict === 'unknown' ? 'onPanelMuted' : 'onPanel'}
          align="right"
          style={{ minWidth: FIGURE_WIDTH * fontScale }}
        >
          {gust}
        </Text>
        <Icon name="chevron-right" color="onPanelMuted" />
      </Row>
      {causes !== '' && (
        <Text
          variant="small"
          color={tone.onPanel}
          style={[styles.causes, { marginLeft: DAY_WIDTH * fontScale }]}
        >
          {causes}
        </Text>
      )}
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

const styles = StyleSheet.create({
  causes: {
    marginTop: -space.icon,
    paddingHorizontal: space.l + space.icon,
    paddingBottom: space.s,
  },
});
