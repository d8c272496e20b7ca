import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/Layout';
import { MIN_MARKER_PT } from '../../rules/map/markerSize';
import { useColors } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import type { TurbineStatus } from '../../types/directory';

interface Props {
  status: TurbineStatus;
  isChosen: boolean;
}

/**
 * A pin receives every tap in its box, even where the box is transparent. A chosen pin therefore
 * does not grow, because it would take taps from its neighbours.
 */
export function TurbinePin({ status, isChosen }: Props): ReactElement {
  const { markerRing, surface, text } = useColors();

  return (
    <Column collapsable={false} align="center" justify="center" style={styles.box}>
      {isChosen && <Column background="surface" style={[styles.ring, { borderColor: text }]} />}
      {status === 'existing' ? (
        <Column background="existing" style={[styles.circle, { borderColor: surface }]} />
      ) : (
        <Column background="planned" style={[styles.diamond, { borderColor: markerRing }]} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { width: MIN_MARKER_PT, height: MIN_MARKER_PT },
  ring: { position: 'absolute', inset: 5, borderRadius: radius.full, borderWidth: 4 },
  circle: { width: 18, height: 18, borderRadius: radius.full, borderWidth: 2 },
  diamond: { width: 15, height: 15, borderWidth: 2, transform: [{ rotate: '45deg' }] },
});
