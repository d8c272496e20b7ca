import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';

import { Hatch } from '../../components/Hatch';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { WORKDAY } from '../../rules/weather/windows';
import { useColors } from '../../theme/colors';

const SWATCH = { width: 14, height: 14 };

export function Legend(): ReactElement {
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
    <Row aria-hidden wrap justify="space-between" gap="s" paddingX="l" paddingY="xs">
      {label(t('favorites.workday', WORKDAY))}
      <Row wrap gap="s" style={{ flexShrink: 1 }}>
        {entry(t('favorites.workable'), <Rect {...SWATCH} rx={3} fill={colors.primary} />)}
        {entry(t('favorites.caution'), <Rect {...SWATCH} rx={3} fill={colors.planned} />)}
        {entry(t('favorites.notWorkable'), <Hatch {...SWATCH} x={0} y={0} color={colors.stop} />)}
      </Row>
    </Row>
  );
}
