import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { TabRoutes } from './routes';
import { TabBarItem } from './TabBarItem';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { tw } = useTheme();

  const selectTab = useCallback(
    (routeKey: string, name: string) => {
      // useScrollToTop listens for this event.
      navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
      navigation.navigate(name);
    },
    [navigation],
  );

  return (
    <View
      role="tablist"
      style={[tw`flex-row border-t border-border bg-surface`, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          routeKey={route.key}
          name={route.name as keyof TabRoutes}
          isSelected={index === state.index}
          unreadCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
          onSelect={selectTab}
        />
      ))}
    </View>
  );
}
