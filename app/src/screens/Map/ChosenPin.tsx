import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/Layout';
import { StatusShape } from '../../components/StatusLabel';
import { Text } from '../../components/Text';
import { useColors } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import type { TurbineStatus } from '../../types/directory';

/** The ring is in the middle of the view, which the map centres on the turbine. */
export function ChosenPin({ name, status }: { name: string; status: TurbineStatus }): ReactElement {
  const { text } = useColors();

  return (
    <Column collapsable={false} align="center" justify="center" style={styles.pin}>
      <Column background="chosen" style={styles.tip} />
      <Column background="chosen" paddingX="s" paddingY="icon" style={styles.callout}>
        <Text
          variant="small"
          weight="semibold"
          color="onPanel"
          numberOfLines={1}
          allowFontScaling={false}
        >
          {name}
        </Text>
      </Column>
      <Column
        background="surface"
        align="center"
        justify="center"
        style={[styles.ring, { borderColor: text }]}
      >
        <Column style={styles.enlarged}>
          <StatusShape status={status} />
        </Column>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  pin: { width: 104, height: 100 },
  callout: { position: 'absolute', top: 0, maxWidth: '100%', borderRadius: radius.badge },
  tip: { position: 'absolute', top: 22, width: 10, height: 10, transform: [{ rotate: '45deg' }] },
  ring: { width: 28, height: 28, borderRadius: radius.full, borderWidth: 2 },
  enlarged: { transform: [{ scale: 1.4 }] },
});
