import type { VibeThread } from '@saanjh/contracts/vibe/threads';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../../components/artwork/IconTile';
import { IconButton } from '../../../components/controls/IconButton';
import { Touchable } from '../../../components/controls/Touchable';
import { Text } from '../../../components/text/Text';
import { formatRelativeDay } from '../../../i18n/dates';
import { useTheme } from '../../../theme/ThemeProvider';

const MODE_ICONS = { friend: MessageCircleHeart, mentor: GraduationCap };

interface ThreadRowProps {
  thread: VibeThread;
  onOpen(thread: VibeThread): void;
  onShowOptions(thread: VibeThread): void;
}

export function ThreadRow({ thread, onOpen, onShowOptions }: ThreadRowProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();

  return (
    <View style={tw`card mb-2 flex-row items-center pe-1`}>
      <Touchable
        onPress={() => onOpen(thread)}
        onLongPress={() => onShowOptions(thread)}
        style={tw`flex-1 flex-row items-center gap-3 py-3 ps-3.5`}
      >
        {!isLargeText && <IconTile icon={MODE_ICONS[thread.mode]} />}
        <View style={tw`flex-1`}>
          <Text weight="semibold" numberOfLines={isLargeText ? 4 : 2}>
            {thread.title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {`${t(`vibe.modes.${thread.mode}`)} · ${formatRelativeDay(thread.updatedAt)}`}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        label={t('vibe.history.options', { title: thread.title })}
        onPress={() => onShowOptions(thread)}
      />
    </View>
  );
}
