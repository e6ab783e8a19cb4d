import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { createStyles } from '@/hooks/use-theme';

import { TabItem } from './tab-item';

interface TabIcons {
  icon: IconName;
  selectedIcon: IconName;
}

const iconsByRouteName: Record<string, TabIcons> = {
  Chats: { icon: 'chatbubbles-outline', selectedIcon: 'chatbubbles' },
  Calls: { icon: 'videocam-outline', selectedIcon: 'videocam' },
  Moments: { icon: 'aperture-outline', selectedIcon: 'aperture' },
  Stores: { icon: 'storefront-outline', selectedIcon: 'storefront' },
  Wallet: { icon: 'wallet-outline', selectedIcon: 'wallet' },
  Me: { icon: 'person-circle-outline', selectedIcon: 'person-circle' },
};

export function getTabIcons(routeName: string): TabIcons {
  const icons = iconsByRouteName[routeName];
  if (!icons) {
    throw new Error(`iconsByRouteName has no entry for ${routeName}`);
  }

  return icons;
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  function selectTab(route: { key: string; name: string }): void {
    // useScrollToTop listens for this event.
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });

    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;

        return (
          <View key={route.key} style={styles.slot}>
            <TabItem
              {...getTabIcons(route.name)}
              label={options?.title ?? route.name}
              selected={index === state.index}
              badgeCount={Number(options?.tabBarBadge ?? 0)}
              onPress={() => selectTab(route)}
            />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  slot: { flex: 1 },
}));
