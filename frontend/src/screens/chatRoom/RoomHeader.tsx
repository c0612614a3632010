import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@saanjh/contracts/chat/conversations';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConversationAvatar } from '../../components/chat/ConversationAvatar';
import {
  formatTyping,
  getConversationSubtitle,
  getConversationTitle,
} from '../../components/chat/conversationText';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { BackButton } from '../../components/layout/BackButton';
import { Text } from '../../components/text/Text';
import { useTypistName } from '../../services/chat/typing';
import { useTheme } from '../../theme/ThemeProvider';

function ConversationHeading({ conversation }: { conversation: Conversation }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typistName = useTypistName(conversation.id);
  const openInfo = (): void => navigation.navigate('ChatInfo', { conversationId: conversation.id });

  return (
    <>
      <Touchable role="link" onPress={openInfo} style={tw`min-h-11 flex-1 flex-row items-center gap-2.5`}>
        <ConversationAvatar conversation={conversation} size={40} />
        <View style={tw`flex-1`}>
          <Text role="heading" variant="section" numberOfLines={1} maxScale={1.3}>
            {getConversationTitle(conversation)}
          </Text>
          <Text
            variant="caption"
            color={typistName === undefined ? 'textSecondary' : 'primary'}
            numberOfLines={1}
            maxScale={1.3}
          >
            {typistName === undefined
              ? (conversation.community?.name ?? getConversationSubtitle(conversation))
              : formatTyping(conversation, typistName)}
          </Text>
        </View>
      </Touchable>
      <IconButton icon={Info} label={t('chat.room.info')} onPress={openInfo} />
    </>
  );
}

export function RoomHeader({ conversation }: { conversation: Conversation | undefined }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`min-h-15 flex-row items-center gap-2 border-b border-border px-3.5 py-1`}>
      <BackButton />
      {conversation && <ConversationHeading conversation={conversation} />}
    </View>
  );
}
