import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/artwork/IconTile';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/text/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { useNotificationReminder } from './useNotificationReminder';

export function NotificationBanner(): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const { isDue, enableNotifications, dismissReminder } = useNotificationReminder();
  if (!isDue) return null;
  return (
    <View style={tw`card mx-4 mb-3 gap-1 px-4 pb-2.5 pt-4`}>
      <View style={tw`flex-row items-center gap-3`}>
        {!isLargeText && <IconTile icon={BellRing} />}
        <View style={tw`flex-1`}>
          <Text weight="semibold">{t('posts.home.notificationsTitle')}</Text>
          <Text variant="secondary" color="textSecondary">
            {t('posts.home.notificationsMessage')}
          </Text>
        </View>
      </View>
      <View style={tw`flex-row flex-wrap justify-end gap-x-1.5`}>
        <Button isCompact variant="plain" label={t('posts.home.dismiss')} onPress={dismissReminder} />
        <Button isCompact label={t('posts.home.enable')} onPress={enableNotifications} />
      </View>
    </View>
  );
}
