import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { TabButton } from './TabButton';
import type { IconName } from '../../components/Icon';
import { Column, Divider, Row } from '../../components/Layout';
import type { TabParams } from '../../types/navigation';

const TABS: { name: keyof TabParams; icon: IconName; activeIcon: IconName }[] = [
  { name: 'Map', icon: 'map-outline', activeIcon: 'map' },
  { name: 'Search', icon: 'magnify', activeIcon: 'magnify' },
  { name: 'Favorites', icon: 'star-outline', activeIcon: 'star' },
  { name: 'Jobs', icon: 'clipboard-text-outline', activeIcon: 'clipboard-text' },
  { name: 'Tools', icon: 'wrench-outline', activeIcon: 'wrench' },
];

/** A tab sets this as its `tabBarStyle` to hide the bar. */
export const HIDDEN_TAB_BAR = { display: 'none' } as const;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const openTab = useLatestCallback((name: keyof TabParams) => navigation.navigate(name));
  const route = state.routes[state.index];
  if (route && descriptors[route.key]?.options.tabBarStyle === HIDDEN_TAB_BAR) return null;

  return (
    <Column background="surface" style={{ paddingBottom: insets.bottom }}>
      <Divider />
      <Row role="tablist" paddingY="hair">
        {TABS.map(({ name, icon, activeIcon }) => {
          const isActive = route?.name === name;

          return (
            <TabButton
              key={name}
              name={name}
              icon={isActive ? activeIcon : icon}
              isActive={isActive}
              onPress={openTab}
            />
          );
        })}
      </Row>
    </Column>
  );
}
