import { useNavigation } from '@react-navigation/native';
import type { Status } from '@saanjh/contracts/social/statuses';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/artwork/Avatar';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/text/Text';
import { formatElapsedTime } from '../../i18n/dates';
import { forceTextDirection, isolateText } from '../../i18n/scripts';
import { useTheme } from '../../theme/ThemeProvider';

interface StatusHeaderProps {
  status: Status;
  isPaused: boolean;
  onTogglePause(): void;
}

export function StatusHeader({
  status: { author, createdAt, highlightTitle },
  isPaused,
  onTogglePause,
}: StatusHeaderProps): ReactNode {
  const { tw, isRightToLeft } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = [highlightTitle, formatElapsedTime(createdAt)].filter(Boolean).map(isolateText).join(' · ');
  return (
    <View style={tw`flex-row items-center py-2 pe-1 ps-3`}>
      <Touchable
        role="link"
        onPress={() => navigation.navigate('Profile', { userId: author.id })}
        style={tw`min-h-11 flex-1 flex-row items-center gap-2.5`}
      >
        <Avatar name={author.displayName} imageUrl={author.avatarUrl} />
        <View style={tw`flex-1 items-start`}>
          <Text weight="semibold" color="onMedia" numberOfLines={1} maxScale={1.4}>
            {author.displayName}
          </Text>
          <Text variant="caption" color="onMedia" numberOfLines={1} maxScale={1.4} style={tw`opacity-75`}>
            {forceTextDirection(details, isRightToLeft)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'social.status.play' : 'social.status.pause')}
        variant="plain"
        color="onMedia"
        onPress={onTogglePause}
      />
      <IconButton
        icon={X}
        label={t('common.close')}
        variant="plain"
        color="onMedia"
        size={44}
        onPress={() => navigation.goBack()}
      />
    </View>
  );
}
