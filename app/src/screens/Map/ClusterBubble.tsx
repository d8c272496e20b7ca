import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { clusterDiameter } from '../../rules/map/markerSize';
import { useColors } from '../../theme/colors';

const RING = 4;

/** A count of five digits fits the bubble only in smaller type. */
const MAX_FULL_SIZE_COUNT = 9999;

interface Props {
  count: number;
  plannedCount: number;
  text: string;
}

/** The amber arc shows the share of planned turbines in the cluster. */
export function ClusterBubble({ count, plannedCount, text }: Props): ReactElement {
  const colors = useColors();
  const diameter = clusterDiameter(count);
  const radius = diameter / 2;
  const ringRadius = radius - RING / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const isAllPlanned = plannedCount === count;

  return (
    <Column
      collapsable={false}
      align="center"
      justify="center"
      style={{ width: diameter, height: diameter }}
    >
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <G transform={`translate(${radius} ${radius}) rotate(-90)`} fill="none" strokeWidth={RING}>
          <Circle r={radius} fill={colors.surface} />
          <Circle r={ringRadius} stroke={colors.existing} strokeOpacity={0.28} />
          <Circle
            r={ringRadius}
            stroke={colors.planned}
            strokeDasharray={[(circumference * plannedCount) / count, circumference]}
          />
          <Circle
            r={ringRadius - RING + 1}
            fill={isAllPlanned ? colors.planned : colors.existing}
          />
        </G>
      </Svg>
      <Text
        variant={count > MAX_FULL_SIZE_COUNT ? 'small' : 'caption'}
        weight="semibold"
        color={isAllPlanned ? 'markerRing' : 'onPrimary'}
        allowFontScaling={false}
      >
        {text}
      </Text>
    </Column>
  );
}
