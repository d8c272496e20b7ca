import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { size, space } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import type { TabParams } from '../../types/navigation';

/** The children are placed to the left of the settings button. */
export function TabHeader({
  tab,
  children,
}: PropsWithChildren<{ tab: keyof TabParams }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompactLayout = useIsCompactLayout();

  return (
    <Row gap="xs" style={{ minHeight: size.control, paddingLeft: space.l, paddingRight: space.xs }}>
      <Text role="heading" variant={isCompactLayout ? 'heading' : 'title'} grow numberOfLines={1}>
        {t(`tabs.${tab}`)}
      </Text>
      {children}
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}
