import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Column, Divider, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radius, size } from '../../theme/metrics';
import { textStyles } from '../../theme/typography';
import type { TabParams } from '../../types/navigation';

const TABS: { name: keyof TabParams; icon: IconName; activeIcon: IconName }[] = [
  { name: 'Map', icon: 'map-outline', activeIcon: 'map' },
  { name: 'Search', icon: 'magnify', activeIcon: 'magnify' },
  { name: 'Favorites', icon: 'star-outline', activeIcon: 'star' },
  { name: 'Jobs', icon: 'clipboard-text-outline', activeIcon: 'clipboard-text' },
  { name: 'Tools', icon: 'wrench-outline', activeIcon: 'wrench' },
];

/** The five German labels need this screen width at full size, and are scaled down below it. */
const MIN_FULL_SIZE_WIDTH_PT = 350;

/** A tab sets this as its `tabBarStyle` to hide the bar. */
export const HIDDEN_TAB_BAR = { display: 'none' } as const;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const fontSize = textStyles.small.fontSize * Math.min(1, width / MIN_FULL_SIZE_WIDTH_PT);
  const route = state.routes[state.index];
  if (route && descriptors[route.key]?.options.tabBarStyle === HIDDEN_TAB_BAR) return null;

  return (
    <Column background="surface" style={{ paddingBottom: insets.bottom }}>
      <Divider />
      <Row role="tablist" paddingY="hair">
        {TABS.map(({ name, icon, activeIcon }) => {
          const isActive = route?.name === name;
          const color = isActive ? 'primary' : 'textMuted';

          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={isActive}
              style={{ flex: 1, alignItems: 'center', minHeight: size.control }}
              onPress={() => navigation.navigate(name)}
            >
              <Column
                background={isActive ? 'primarySoft' : 'surface'}
                paddingX="l"
                paddingY="xs"
                style={{ borderRadius: radius.full }}
              >
                <Icon name={isActive ? activeIcon : icon} color={color} size="tab" />
              </Column>
              <Text
                variant="small"
                weight={isActive ? 'semibold' : 'medium'}
                color={color}
                allowFontScaling={false}
                style={{ fontSize }}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}
