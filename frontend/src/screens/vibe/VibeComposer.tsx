import { useNavigation } from '@react-navigation/native';
import { MAX_VIBE_MESSAGE_LENGTH } from '@saanjh/contracts/vibe/stream';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { COMPOSER_BUTTON_SIZE, ComposerBar } from '../../components/controls/ComposerBar';
import { IconButton } from '../../components/controls/IconButton';
import { useTextDraft } from '../../hooks/useDraft';
import { ensurePermission } from '../../services/permissions';
import { useCurrentThread } from '../../services/vibe/currentThread';
import { useIsAnswering } from '../../services/vibe/liveTurns';
import { QUESTION_DRAFT_NAME } from '../../services/vibe/questionDraft';
import { askDraftQuestion, stopAnswer } from '../../services/vibe/questions';
import { stopReadingAloud } from '../../services/voice/readAloud';
import { isOnline } from '../../store/deviceStatus';
import { showToast } from '../../store/toasts';
import { VibeImageButton } from './VibeImageButton';

export function VibeComposer({ inputRef }: { inputRef: Ref<TextInput> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useTextDraft(QUESTION_DRAFT_NAME);
  const threadId = useCurrentThread((thread) => thread.threadId);
  const isAnswering = useIsAnswering(threadId);

  function sendQuestion(question: string): void {
    stopReadingAloud();
    askDraftQuestion(question);
    Keyboard.dismiss();
  }

  async function openVoiceMode(): Promise<void> {
    if (!isOnline()) return showToast(t('common.needsInternet'));
    if (await ensurePermission('speech')) navigation.navigate('VoiceMode');
  }

  function renderActionButton(): ReactNode {
    const buttonProps = { variant: 'primary', size: COMPOSER_BUTTON_SIZE } as const;
    if (isAnswering)
      return (
        <IconButton {...buttonProps} icon={Square} isFilled label={t('vibe.stop')} onPress={stopAnswer} />
      );
    return (
      text.trim() === '' && (
        <IconButton {...buttonProps} icon={AudioLines} label={t('vibe.voice.open')} onPress={openVoiceMode} />
      )
    );
  }

  return (
    <ComposerBar
      ref={inputRef}
      placeholder={t('vibe.placeholder')}
      maxGraphemeCount={MAX_VIBE_MESSAGE_LENGTH}
      value={text}
      onChangeText={setText}
      onSend={sendQuestion}
      leadingButton={<VibeImageButton />}
      actionButton={renderActionButton()}
    />
  );
}
