import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useSettings } from '../../contexts/SettingsContext';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { scaleBarLengthM } from '../../i18n/units';
import { useColors } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';

const MAX_SCALE_BAR_PT = 120;

interface Props {
  metresPerPt: number;
  onZoom: (steps: number) => void;
  onCentre: () => void;
}

/** Shows the north arrow, the scale bar and the buttons on top of the plan. */
export function PlanControls({ metresPerPt, onZoom, onCentre }: Props): ReactElement {
  const { t, format } = useLocalizer();
  const { text } = useColors();
  const barM = scaleBarLengthM(MAX_SCALE_BAR_PT * metresPerPt, useSettings().units);

  return (
    <>
      <Card
        accessible
        aria-label={t('plan.north')}
        align="center"
        justify="center"
        style={styles.north}
      >
        <Icon name="navigation" size="inline" />
        <Text variant="small" weight="semibold" allowFontScaling={false}>
          {t('compass.n')}
        </Text>
      </Card>
      <Column
        accessible
        aria-label={t('plan.scale', { length: format.distance(barM) })}
        background="surface"
        padding="xs"
        style={styles.scale}
      >
        <Text variant="small" weight="semibold">
          {format.distance(barM)}
        </Text>
        <Column style={[styles.bar, { width: barM / metresPerPt, borderColor: text }]}>
          <Column grow background="text" style={styles.half} />
        </Column>
      </Column>
      <Card style={styles.buttons}>
        <IconButton icon="minus" label={t('map.zoomOut')} repeatable onPress={() => onZoom(-1)} />
        <IconButton icon="plus" label={t('map.zoomIn')} repeatable onPress={() => onZoom(1)} />
        <IconButton
          icon="crosshairs-gps"
          color="primary"
          label={t('plan.centre')}
          onPress={onCentre}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  north: {
    position: 'absolute',
    top: space.s,
    right: space.l,
    width: 44,
    height: 44,
    borderRadius: radius.full,
    pointerEvents: 'none',
  },
  scale: {
    position: 'absolute',
    bottom: space.s,
    left: space.m,
    borderRadius: radius.bar,
    pointerEvents: 'none',
  },
  bar: { height: 7, borderWidth: 1.5 },
  half: { width: '50%' },
  buttons: { position: 'absolute', bottom: space.s, right: space.l, flexDirection: 'row' },
});
