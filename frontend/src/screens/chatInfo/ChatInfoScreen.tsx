import type { Conversation } from '@saanjh/contracts/chat/conversations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConversationAvatar } from '../../components/chat/ConversationAvatar';
import { getConversationSubtitle, getConversationTitle } from '../../components/chat/conversationText';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { QueryFallback } from '../../components/states/QueryFallback';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Text } from '../../components/text/Text';
import type { ScreenProps } from '../../navigation/routes';
import { getErrorCode } from '../../services/api/requestError';
import { useConversationQuery } from '../../services/chat/conversationQueries';
import { useTheme } from '../../theme/ThemeProvider';
import { DirectChatDetails } from './DirectChatDetails';
import { GroupDetails } from './GroupDetails';

function ChatInfo({ conversation }: { conversation: Conversation }): ReactNode {
  const { tw } = useTheme();
  return (
    <>
      <View style={tw`items-center gap-1 pb-2`}>
        <ConversationAvatar conversation={conversation} size={88} />
        <Text role="heading" variant="headline" align="center" style={tw`mt-2`}>
          {getConversationTitle(conversation)}
        </Text>
        <Text color="textSecondary">{getConversationSubtitle(conversation)}</Text>
      </View>
      {conversation.peer ? (
        <DirectChatDetails conversation={conversation} peer={conversation.peer} />
      ) : (
        <GroupDetails conversation={conversation} />
      )}
    </>
  );
}

export function ChatInfoScreen({ route }: ScreenProps<'ChatInfo'>): ReactNode {
  const { t } = useTranslation();
  const query = useConversationQuery(route.params.conversationId);
  return (
    <Screen>
      <ScreenHeader title={t('chat.room.info')} />
      <OfflineNotice />
      <ScrollContent>
        {query.data && getErrorCode(query.error) !== 'not_found' ? (
          <ChatInfo conversation={query.data} />
        ) : (
          <QueryFallback query={query} skeleton={<RowsSkeleton />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
