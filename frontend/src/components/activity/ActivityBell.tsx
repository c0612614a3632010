import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnreadActivityCount } from '../../services/activity/activityQueries';
import { useTheme } from '../../theme/ThemeProvider';
import { IconButton } from '../controls/IconButton';
import { CountBadge } from '../text/CountBadge';

export function ActivityBell(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadActivityCount();
  const label = t('social.activity.title');
  return (
    <View>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? t('common.unreadCount', { label, amount: unreadCount }) : label}
        onPress={() => navigation.navigate('Activity')}
      />
      <View aria-hidden style={[tw`absolute -end-1 -top-0.5`, { pointerEvents: 'none' }]}>
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}
