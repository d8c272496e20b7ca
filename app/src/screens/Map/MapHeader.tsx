import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Column } from '../../components/Layout';
import { useColors } from '../../theme/colors';
import { size } from '../../theme/metrics';
import { SharedFilterBar } from '../common/SharedFilterBar';
import { EmergencyPill } from '../Frame/EmergencyPill';
import { TabHeader } from '../Frame/TabHeader';

/**
 * The header floats over the map, on a gradient that keeps the title and the status bar readable.
 * It is memoized, because the screen renders on each move of the map.
 */
export const MapHeader = memo(function MapHeader(): ReactElement {
  const { background } = useColors();
  const { top } = useSafeAreaInsets();

  return (
    <Column style={[styles.header, { paddingTop: top }]}>
      <Svg width="100%" height={top + 2 * size.control} style={styles.scrim}>
        <Defs>
          <LinearGradient id="scrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.55" stopColor={background} stopOpacity={0.92} />
            <Stop offset="1" stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#scrim)" />
      </Svg>
      <TabHeader tab="Map">
        <EmergencyPill />
      </TabHeader>
      <SharedFilterBar />
    </Column>
  );
});

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
  scrim: { position: 'absolute', top: 0, pointerEvents: 'none' },
});
