import { ChatInfoScreen } from '../screens/chatInfo/ChatInfoScreen';
import { ChatRoomScreen } from '../screens/chatRoom/ChatRoomScreen';
import { NewChatScreen } from '../screens/chats/NewChatScreen';
import { NewGroupScreen } from '../screens/chats/NewGroupScreen';
import { CommunityEditorScreen } from '../screens/communities/CommunityEditorScreen';
import { CommunityScreen } from '../screens/communities/CommunityScreen';
import { JoinRequestsScreen } from '../screens/communities/JoinRequestsScreen';
import { LetterEditorScreen } from '../screens/letters/LetterEditorScreen';
import { LetterReaderScreen } from '../screens/letters/LetterReaderScreen';
import { LettersScreen } from '../screens/letters/LettersScreen';
import { startChatSync } from '../services/chat/chatEvents';
import { MESSAGE_OUTBOX_KIND } from '../services/chat/messageOutbox';
import { startPushNotifications } from '../services/push/pushNotifications';
import { combineSubscriptions } from '../services/subscriptions';
import { MODAL_SCREEN_OPTIONS, type AppFeature } from './appFeature';

export const chatFeature: AppFeature = {
  screens: {
    ChatRoom: { component: ChatRoomScreen },
    ChatInfo: { component: ChatInfoScreen },
    NewChat: { component: NewChatScreen },
    NewGroup: { component: NewGroupScreen },
    Letters: { component: LettersScreen },
    LetterEditor: { component: LetterEditorScreen, options: MODAL_SCREEN_OPTIONS },
    LetterReader: { component: LetterReaderScreen, options: MODAL_SCREEN_OPTIONS },
    Community: { component: CommunityScreen },
    CommunityEditor: { component: CommunityEditorScreen, options: MODAL_SCREEN_OPTIONS },
    JoinRequests: { component: JoinRequestsScreen },
  },
  outboxKinds: [MESSAGE_OUTBOX_KIND],
  startSession: ({ userId }) => combineSubscriptions([startChatSync(userId), startPushNotifications()]),
};
