import { MAX_THREAD_TITLE_LENGTH, threadUpdateSchema, type VibeThread } from '@saanjh/contracts/vibe/threads';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { FormInput } from '../../../components/controls/FormInput';
import { Sheet } from '../../../components/overlays/Sheet';
import { renameThread } from '../../../services/vibe/threadMutations';

export function RenameThreadSheet({ thread, onHidden }: { thread: VibeThread; onHidden(): void }): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [isVisible, setIsVisible] = useState(true);
  const [title, setTitle] = useState(thread.title);
  const renameMutation = useMutation({
    mutationFn: () => renameThread(thread.id, title),
    onSuccess: () => setIsVisible(false),
  });
  const isValid = threadUpdateSchema.safeParse({ title }).success;

  return (
    <Sheet
      title={t('vibe.history.rename')}
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onShown={() => inputRef.current?.focus()}
      onHidden={onHidden}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!isValid}
          isBusy={renameMutation.isPending}
          onPress={() => renameMutation.mutate()}
        />
      }
    >
      <FormInput
        ref={inputRef}
        selectTextOnFocus
        returnKeyType="done"
        label={t('vibe.history.nameLabel')}
        maxGraphemeCount={MAX_THREAD_TITLE_LENGTH}
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={() => isValid && renameMutation.mutate()}
      />
    </Sheet>
  );
}
