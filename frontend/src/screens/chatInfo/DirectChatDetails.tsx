import { useNavigation } from '@react-navigation/native';
import type { UserSummary } from '@saanjh/contracts/account/users';
import type { Conversation } from '@saanjh/contracts/chat/conversations';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/layout/ListGroup';
import { ListRow } from '../../components/layout/ListRow';
import { useAccount } from '../../hooks/useAccount';
import { confirmBlock } from '../../services/social/blocks';
import { showReportSheet } from '../../store/reportSheet';
import { MuteRow } from './MuteRow';

export function DirectChatDetails({
  conversation,
  peer,
}: {
  conversation: Conversation;
  peer: UserSummary;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnChat = useAccount().id === peer.id;
  const { isBlocked } = conversation;

  return (
    <>
      {!isBlocked && (
        <ListGroup>
          <ListRow
            icon={UserRound}
            title={t('chat.group.viewProfile')}
            onPress={() => navigation.navigate('Profile', { userId: peer.id })}
          />
          <ListRow
            icon={Mail}
            title={t('chat.letters.write')}
            onPress={() => navigation.navigate('LetterEditor', { recipient: peer })}
          />
          <MuteRow conversation={conversation} />
        </ListGroup>
      )}
      {!isOwnChat && (
        <ListGroup>
          <ListRow
            isDestructive
            icon={Flag}
            title={t('common.report')}
            trailing={null}
            onPress={() => showReportSheet({ targetType: 'user', targetId: peer.id })}
          />
          {!isBlocked && (
            <ListRow
              isDestructive
              icon={Ban}
              title={t('social.block.action')}
              trailing={null}
              onPress={() => confirmBlock(peer)}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}
