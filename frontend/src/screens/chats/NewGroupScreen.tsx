import type { UserSummary } from '@saanjh/contracts/account/users';
import {
  groupNameSchema,
  MAX_GROUP_MEMBER_COUNT,
  MAX_GROUP_NAME_LENGTH,
} from '@saanjh/contracts/chat/conversations';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { FormInput } from '../../components/controls/FormInput';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { PeoplePicker } from '../../components/people/PeoplePicker';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { ScreenProps } from '../../navigation/routes';
import { createGroup } from '../../services/chat/conversationActions';
import { createId } from '../../services/ids';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(createId);
  const [name, setName] = useState('');
  const [people, setPeople] = useState<UserSummary[]>([]);
  const createMutation = useMutation({ mutationFn: createGroup });
  const hasInput = name !== '' || people.length > 0;
  useDiscardConfirmation(hasInput && (createMutation.isIdle || createMutation.isError));

  function submitGroup(): void {
    const memberIds = people.map((person) => person.id);
    createMutation.mutate(
      { id, name, memberIds },
      { onSuccess: () => navigation.replace('ChatRoom', { conversationId: id }) },
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('chat.group.new')}>
        <Button
          isCompact
          label={t('chat.group.create')}
          isBusy={createMutation.isPending}
          isDisabled={people.length === 0 || !groupNameSchema.safeParse(name).success}
          onPress={submitGroup}
        />
      </ScreenHeader>
      <ScrollContent>
        <FormInput
          label={t('chat.group.name')}
          value={name}
          onChangeText={setName}
          maxGraphemeCount={MAX_GROUP_NAME_LENGTH}
        />
        <PeoplePicker selectedPeople={people} onChange={setPeople} maxCount={MAX_GROUP_MEMBER_COUNT - 1} />
      </ScrollContent>
    </Screen>
  );
}
