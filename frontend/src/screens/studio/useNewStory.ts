import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { StoryPrompt } from '@saanjh/contracts/studio/stories';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import Trash from 'lucide-react-native/icons/trash';
import { saveStory } from '../../services/studio/stories';
import { useStoryStream, type StoryStream } from '../../services/studio/storyStream';
import { askConfirmation } from '../../store/dialogs';
import { showReportSheet } from '../../store/reportSheet';
import { showToast } from '../../store/toasts';
import { deleteStoryDraft } from './storyDraft';

export interface NewStoryOptions {
  storyId: string;
  prompt: StoryPrompt;
  onRestart(): void;
}

export interface NewStoryState extends StoryStream {
  isSaving: boolean;
  isSaved: boolean;
  saveToLibrary(): void;
  reportStory(): void;
  restartStory(): Promise<void>;
}

function confirmDiscard(): Promise<boolean> {
  return askConfirmation({
    icon: Trash,
    title: t('studio.story.discardTitle'),
    message: t('studio.story.lossMessage'),
    confirmLabel: t('common.discard'),
    isDestructive: true,
  });
}

/** Streams a story, and asks before unsaved text is lost by leaving the screen or by starting again. */
export function useNewStory({ storyId, prompt, onRestart }: NewStoryOptions): NewStoryState {
  const navigation = useNavigation();
  const stream = useStoryStream(prompt);
  const saveMutation = useMutation({
    mutationFn: () => saveStory(storyId, { prompt, text: stream.text }),
    onSuccess: deleteStoryDraft,
  });
  const hasUnsavedText = stream.text !== '' && !saveMutation.isSuccess;

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  function saveAndRun(onSuccess: () => void): void {
    if (saveMutation.isSuccess) onSuccess();
    else saveMutation.mutate(undefined, { onSuccess });
  }

  return {
    ...stream,
    isSaving: saveMutation.isPending,
    isSaved: saveMutation.isSuccess,
    saveToLibrary: () => saveAndRun(() => showToast(t('studio.story.saved'))),
    // The server keeps no unsaved story, so a report has to save it first.
    reportStory: () => saveAndRun(() => showReportSheet({ targetType: 'story', targetId: storyId })),
    async restartStory() {
      if (!hasUnsavedText || (await confirmDiscard())) onRestart();
    },
  };
}
