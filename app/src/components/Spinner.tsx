import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { type ColorName, useColors } from '../theme/colors';

export function Spinner({ color = 'primary' }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />;
}
