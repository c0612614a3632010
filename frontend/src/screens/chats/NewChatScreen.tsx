import type { UserSummary } from '@saanjh/contracts/account/users';
import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/layout/ListGroup';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { PeopleSearch } from '../../components/people/PeopleSearch';
import type { ScreenProps } from '../../navigation/routes';
import { findOrCreateDirectChat } from '../../services/chat/conversationActions';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>): ReactNode {
  const { t } = useTranslation();
  const openMutation = useMutation({ mutationFn: findOrCreateDirectChat });

  function openChat(person: UserSummary): void {
    openMutation.mutate(person.id, {
      onSuccess: ({ id }) => navigation.replace('ChatRoom', { conversationId: id }),
    });
  }

  return (
    <Screen>
      <ScreenHeader title={t('chat.list.newChat')} />
      <ScrollContent>
        <PeopleSearch onSelect={openChat}>
          <ListGroup>
            <ListRow
              icon={Users}
              title={t('chat.group.new')}
              onPress={() => navigation.replace('NewGroup')}
            />
            <ListRow
              icon={Mail}
              title={t('chat.letters.write')}
              onPress={() => navigation.replace('LetterEditor')}
            />
          </ListGroup>
        </PeopleSearch>
      </ScrollContent>
    </Screen>
  );
}
