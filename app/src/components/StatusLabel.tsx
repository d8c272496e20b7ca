import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';
import { Text } from './Text';
import { type ColorName, useColors } from '../theme/colors';
import type { TurbineStatus } from '../types/directory';

const WORD_COLORS = {
  surface: { existing: 'existing', planned: 'caution' },
  panel: { existing: 'panelAccent', planned: 'panelCaution' },
} satisfies Record<string, Record<TurbineStatus, ColorName>>;

interface Props {
  status: TurbineStatus;
  on?: keyof typeof WORD_COLORS;
}

export function StatusLabel({ status, on = 'surface' }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Row gap="icon">
      <StatusShape status={status} on={on} />
      <Text variant="caption" weight="medium" color={WORD_COLORS[on][status]}>
        {t(`status.${status}`)}
      </Text>
    </Row>
  );
}

/** Draws a circle for an existing turbine and a diamond for a planned one, as on the map. */
export function StatusShape({ status, on = 'surface' }: Props): ReactElement {
  const { markerRing } = useColors();

  return status === 'existing' ? (
    <Column background={WORD_COLORS[on].existing} style={styles.circle} />
  ) : (
    <Column background="planned" style={[styles.diamond, { borderColor: markerRing }]} />
  );
}

const styles = StyleSheet.create({
  circle: { width: 10, height: 10, borderRadius: 5 },
  diamond: { width: 10, height: 10, borderWidth: 1.5, transform: [{ rotate: '45deg' }] },
});
