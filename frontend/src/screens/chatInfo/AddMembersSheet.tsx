import type { UserSummary } from '@saanjh/contracts/account/users';
import { MAX_GROUP_MEMBER_COUNT } from '@saanjh/contracts/chat/conversations';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Sheet } from '../../components/overlays/Sheet';
import type { SheetProps } from '../../components/overlays/SheetFrame';
import { PeoplePicker } from '../../components/people/PeoplePicker';
import { addGroupMembers } from '../../services/chat/conversationActions';

interface AddMembersSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  groupId: string;
  memberIds: string[];
}

export function AddMembersSheet({ groupId, memberIds, ...sheetProps }: AddMembersSheetProps): ReactNode {
  const { t } = useTranslation();
  const [people, setPeople] = useState<UserSummary[]>([]);
  const addMutation = useMutation({
    mutationFn: () => addGroupMembers(groupId, people),
    onSuccess: sheetProps.onClose,
  });

  const addButton = (
    <Button
      label={t('common.done')}
      isBusy={addMutation.isPending}
      isDisabled={people.length === 0}
      onPress={() => addMutation.mutate()}
    />
  );
  return (
    <Sheet
      {...sheetProps}
      title={t('chat.group.addMembers')}
      footer={addButton}
      onHidden={() => setPeople([])}
    >
      <PeoplePicker
        selectedPeople={people}
        onChange={setPeople}
        excludedIds={memberIds}
        maxCount={MAX_GROUP_MEMBER_COUNT - memberIds.length}
      />
    </Sheet>
  );
}
