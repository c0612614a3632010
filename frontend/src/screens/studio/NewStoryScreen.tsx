import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { StoryPrompt } from '@saanjh/contracts/studio/stories';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Square from 'lucide-react-native/icons/square';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { InlineNotice } from '../../components/states/InlineNotice';
import { getErrorCodeMessage } from '../../i18n/errorMessages';
import type { ScreenProps } from '../../navigation/routes';
import { createId } from '../../services/ids';
import { saveStory } from '../../services/studio/stories';
import { useStoryStream } from '../../services/studio/storyStream';
import { askConfirmation, showMenu } from '../../store/dialogs';
import { showReportSheet } from '../../store/reportSheet';
import { showToast } from '../../store/toasts';
import { useTheme } from '../../theme/ThemeProvider';
import { ShareStoryButton, StoryActionBar } from './StoryActionBar';
import { deleteStoryDraft } from './storyDraft';
import { StoryFailure } from './StoryFailure';
import { StoryPage } from './StoryPage';

interface StoryAttemptProps {
  storyId: string;
  prompt: StoryPrompt;
  onRestart(): void;
}

function confirmDiscard(): Promise<boolean> {
  return askConfirmation({
    icon: Trash2,
    title: t('studio.story.discardTitle'),
    message: t('studio.story.lossMessage'),
    confirmLabel: t('common.discard'),
    isDestructive: true,
  });
}

function StoryAttempt({ storyId, prompt, onRestart }: StoryAttemptProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { text, isWriting, errorCode, stopWriting } = useStoryStream(prompt);
  const saveMutation = useMutation({
    mutationFn: () => saveStory(storyId, { prompt, text }),
    onSuccess: deleteStoryDraft,
  });
  const hasText = text !== '';
  const hasUnsavedText = hasText && !saveMutation.isSuccess;

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  async function restartStory(): Promise<void> {
    if (!hasUnsavedText || (await confirmDiscard())) onRestart();
  }

  // The server keeps no unsaved story, so a report has to save it first.
  function reportStory(): void {
    saveMutation.mutate(undefined, {
      onSuccess: () => showReportSheet({ targetType: 'story', targetId: storyId }),
    });
  }

  function showOptions(): void {
    showMenu({
      items: [
        { icon: RefreshCw, label: t('studio.story.writeAgain'), onSelect: restartStory },
        { icon: Flag, label: t('common.report'), onSelect: reportStory },
      ],
    });
  }

  function renderActions(): ReactNode {
    if (isWriting)
      return (
        <Button
          variant="secondary"
          icon={Square}
          label={t('studio.story.stop')}
          onPress={hasText ? stopWriting : navigation.goBack}
          style={tw`grow`}
        />
      );
    return (
      <>
        {errorCode && (
          <View style={tw`w-full`}>
            <InlineNotice message={getErrorCodeMessage(errorCode)}>
              <Button isCompact variant="outlined" label={t('common.retry')} onPress={restartStory} />
            </InlineNotice>
          </View>
        )}
        <ShareStoryButton text={text} />
        {saveMutation.isSuccess ? (
          <Button
            variant="subtle"
            icon={BookmarkCheck}
            label={t('studio.library.title')}
            onPress={() => navigation.navigate('StoryLibrary')}
            style={tw`min-w-1/3 grow`}
          />
        ) : (
          <Button
            icon={Bookmark}
            label={t('common.save')}
            isBusy={saveMutation.isPending}
            onPress={() =>
              saveMutation.mutate(undefined, { onSuccess: () => showToast(t('studio.story.saved')) })
            }
            style={tw`min-w-1/3 grow`}
          />
        )}
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('studio.title')}>
        {hasText && !isWriting && (
          <IconButton icon={Ellipsis} label={t('common.moreOptions')} onPress={showOptions} />
        )}
      </ScreenHeader>
      {errorCode && !hasText ? (
        <StoryFailure errorCode={errorCode} onRetry={onRestart} />
      ) : (
        <>
          <StoryPage prompt={prompt} text={text} isWriting={isWriting} />
          <StoryActionBar>{renderActions()}</StoryActionBar>
        </>
      )}
    </Screen>
  );
}

export function NewStoryScreen({ route }: ScreenProps<'NewStory'>): ReactNode {
  const [storyId, setStoryId] = useState(createId);
  return (
    <StoryAttempt
      key={storyId}
      storyId={storyId}
      prompt={route.params.prompt}
      onRestart={() => setStoryId(createId())}
    />
  );
}
