import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';

import { WORKDAY } from '../../rules/weather/windows';
import { useColors } from '../../theme/colors';
import { Hatch } from '../Hatch';
import { Row } from '../Layout';
import { Text } from '../Text';

const SWATCH = { width: 14, height: 14 };

interface Props {
  /** Only work that needs daylight has dark hours. */
  showsDark: boolean;
}

/** Explains the colours of `WorkdayBar`. */
export function WorkdayLegend({ showsDark }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  const label = (text: string) => (
    <Text variant="small" color="textMuted">
      {text}
    </Text>
  );

  const entry = (text: string, swatch: ReactElement) => (
    <Row gap="xs">
      <Svg {...SWATCH}>{swatch}</Svg>
      {label(text)}
    </Row>
  );

  return (
    <Row aria-hidden wrap justify="space-between" gap="xs">
      {label(t('windows.workday', WORKDAY))}
      <Row wrap gap="s" style={{ flexShrink: 1 }}>
        {entry(t('windows.workable'), <Rect {...SWATCH} rx={3} fill={colors.primary} />)}
        {entry(t('windows.caution'), <Rect {...SWATCH} rx={3} fill={colors.planned} />)}
        {entry(t('windows.notWorkable'), <Hatch {...SWATCH} x={0} y={0} color={colors.stop} />)}
        {showsDark && entry(t('windows.dark'), <Rect {...SWATCH} rx={3} fill={colors.outline} />)}
      </Row>
    </Row>
  );
}
