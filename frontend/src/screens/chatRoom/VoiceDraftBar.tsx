import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COMPOSER_BUTTON_SIZE } from '../../components/controls/ComposerBar';
import { IconButton } from '../../components/controls/IconButton';
import { createLocalVoiceNote, enqueueMessage, type VoiceDraft } from '../../services/chat/messageOutbox';
import { stopVoiceNote } from '../../services/chat/voicePlayback';
import { discardLocalFile } from '../../services/media/localFiles';
import { useTheme } from '../../theme/ThemeProvider';
import { VoiceNotePlayer } from './VoiceNotePlayer';

interface VoiceDraftBarProps {
  conversationId: string;
  draft: VoiceDraft;
  onClear(): void;
}

/** A recording that was stopped, interrupted or reached the length limit, and waits to be sent. */
export function VoiceDraftBar({ conversationId, draft, onClear }: VoiceDraftBarProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();

  function sendDraft(): void {
    stopVoiceNote();
    enqueueMessage(conversationId, { kind: 'voice', ...draft });
    onClear();
  }

  function discardDraft(): void {
    stopVoiceNote();
    discardLocalFile(draft.recording);
    onClear();
  }

  return (
    <View style={tw`flex-row items-center gap-2 px-4 py-2`}>
      <View style={tw`outlined min-h-12 flex-1 flex-row items-center rounded-field bg-surface px-0.5`}>
        <View style={tw`flex-1`}>
          <VoiceNotePlayer voiceNote={createLocalVoiceNote(draft.recording)} waveform={draft.waveform} />
        </View>
        <IconButton icon={Trash} variant="plain" label={t('common.discard')} onPress={discardDraft} />
      </View>
      <IconButton
        icon={ArrowUp}
        variant="primary"
        size={COMPOSER_BUTTON_SIZE}
        label={t('common.send')}
        onPress={sendDraft}
      />
    </View>
  );
}
