import { groupNameSchema, MAX_GROUP_NAME_LENGTH } from '@saanjh/contracts/chat/conversations';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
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
  const inputRef = useRef<TextInput>(null);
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
    <Sheet
      {...sheetProps}
      onShown={() => inputRef.current?.focus()}
      footer={saveButton}
      onHidden={() => setEditedName(undefined)}
    >
      <FormInput
        ref={inputRef}
        label={t('chat.group.name')}
        value={name}
        onChangeText={setEditedName}
        maxGraphemeCount={MAX_GROUP_NAME_LENGTH}
      />
    </Sheet>
  );
}
