import { groupNameSchema, MAX_GROUP_NAME_LENGTH } from '@saanjh/contracts/chat/conversations';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { FormInput } from '../controls/FormInput';
import { Sheet } from '../overlays/Sheet';
import type { SheetProps } from '../overlays/SheetFrame';

interface GroupNameSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose' | 'title'> {
  initialName?: string;
  saveName(name: string): Promise<void>;
}

export function GroupNameSheet({
  initialName = '',
  saveName,
  ...sheetProps
}: GroupNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const [editedName, setEditedName] = useState<string>();
  const name = editedName ?? initialName;
  const saveMutation = useMutation({
    mutationFn: () => saveName(name.trim()),
    onSuccess: sheetProps.onClose,
  });

  const saveButton = (
    <Button
      label={t('common.save')}
      isBusy={saveMutation.isPending}
      isDisabled={!groupNameSchema.safeParse(name).success}
      onPress={() => saveMutation.mutate()}
    />
  );
  return (
    <Sheet {...sheetProps} footer={saveButton} onHidden={() => setEditedName(undefined)}>
      <FormInput
        autoFocus
        label={t('chat.group.name')}
        value={name}
        onChangeText={setEditedName}
        maxGraphemeCount={MAX_GROUP_NAME_LENGTH}
      />
    </Sheet>
  );
}
