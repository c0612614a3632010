import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { DeferredContent } from '../components/layout/DeferredContent';
import { ChatsScreen } from '../screens/chats/ChatsScreen';
import { ChronicleScreen } from '../screens/chronicle/ChronicleScreen';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { HomeScreen } from '../screens/feed/HomeScreen';
import { VibeScreen } from '../screens/vibe/VibeScreen';
import { useUnreadConversationCount } from '../services/chat/conversationQueries';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const unreadConversationCount = useUnreadConversationCount();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Group screenLayout={({ children }) => <DeferredContent>{children}</DeferredContent>}>
        <Tab.Screen name="Discover" component={DiscoverScreen} />
        <Tab.Screen name="Vibe" component={VibeScreen} />
        <Tab.Screen name="Chronicle" component={ChronicleScreen} />
        <Tab.Screen name="Chats" component={ChatsScreen} options={{ tabBarBadge: unreadConversationCount }} />
      </Tab.Group>
    </Tab.Navigator>
  );
}
