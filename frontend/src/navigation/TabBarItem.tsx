import BookHeart from 'lucide-react-native/icons/book-heart';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientFill } from '../components/artwork/GradientFill';
import { Icon } from '../components/artwork/Icon';
import { Touchable } from '../components/controls/Touchable';
import { CountBadge } from '../components/text/CountBadge';
import { Text } from '../components/text/Text';
import { useTheme } from '../theme/ThemeProvider';
import type { TabRoutes } from './routes';

const TABS = {
  Home: { icon: House, labelKey: 'common.tabs.home' },
  Discover: { icon: Compass, labelKey: 'common.tabs.discover' },
  Vibe: { icon: Sparkles, labelKey: 'common.tabs.vibe' },
  Chronicle: { icon: BookHeart, labelKey: 'common.tabs.chronicle' },
  Chats: { icon: MessageCircle, labelKey: 'common.tabs.chats' },
} as const;

interface TabBarItemProps {
  routeKey: string;
  name: keyof TabRoutes;
  isSelected: boolean;
  unreadCount: number;
  onSelect(routeKey: string, name: string): void;
}

export const TabBarItem = memo(function TabBarItem({
  routeKey,
  name,
  isSelected,
  unreadCount,
  onSelect,
}: TabBarItemProps): ReactNode {
  const { tw, gradient } = useTheme();
  const { t } = useTranslation();
  const label = t(TABS[name].labelKey);
  const color = isSelected ? 'primary' : 'textSecondary';
  const isAssistant = name === 'Vibe';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? t('common.unreadCount', { label, amount: unreadCount }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onSelect(routeKey, name)}
      style={tw`flex-1 items-center gap-1 pb-0.5 pt-2`}
    >
      <View>
        {isAssistant && isSelected && (
          <View style={tw`absolute -inset-0.75 rounded-pill bg-primary opacity-25`} />
        )}
        <View
          style={tw.style(
            'h-8 w-13.5 items-center justify-center overflow-hidden rounded-pill',
            isSelected && 'bg-primarySubtle',
          )}
        >
          {isAssistant && <GradientFill colors={gradient.slice(1)} direction="downRight" />}
          <Icon icon={TABS[name].icon} size={22} color={isAssistant ? 'onMedia' : color} />
        </View>
        <CountBadge count={unreadCount} style={tw`absolute -top-0.5 end-0`} />
      </View>
      <Text variant="micro" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
});
