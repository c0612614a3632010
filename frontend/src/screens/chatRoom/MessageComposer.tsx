import type { Conversation } from '@saanjh/contracts/chat/conversations';
import { MAX_MESSAGE_LENGTH } from '@saanjh/contracts/chat/messages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ComposerBar } from '../../components/controls/ComposerBar';
import { useDraft } from '../../hooks/useDraft';
import { useMessageDraft } from '../../hooks/useMessageDraft';
import { enqueueMessage, voiceDraftSchema } from '../../services/chat/messageOutbox';
import { sendTyping } from '../../services/chat/typing';
import { getVoiceDraftName, useRecordingStore } from '../../services/chat/voiceRecording';
import { AttachButton } from './AttachButton';
import { RecordButton } from './RecordButton';
import { RecordingBar } from './RecordingBar';
import { VoiceDraftBar } from './VoiceDraftBar';

const optionalVoiceDraftSchema = voiceDraftSchema.nullable();

export function MessageComposer({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useMessageDraft(conversation.id);
  const [voiceDraft, setVoiceDraft] = useDraft(
    getVoiceDraftName(conversation.id),
    optionalVoiceDraftSchema,
    null,
  );
  const [isHeld, setIsHeld] = useState(false);
  const isRecording = useRecordingStore(({ recording }) => recording?.conversationId === conversation.id);

  function changeText(newText: string): void {
    setText(newText);
    if (newText !== '') sendTyping(conversation.id);
  }

  function sendText(body: string): void {
    enqueueMessage(conversation.id, { kind: 'text', body });
    setText('');
  }

  if (voiceDraft && !isHeld) {
    return (
      <VoiceDraftBar
        conversationId={conversation.id}
        draft={voiceDraft}
        onClear={() => setVoiceDraft(null)}
      />
    );
  }

  const recordButton = (
    <RecordButton
      conversationId={conversation.id}
      isRecording={isRecording}
      isHeld={isHeld}
      onHoldChange={setIsHeld}
    />
  );
  return (
    <ComposerBar
      placeholder={t('chat.room.placeholder')}
      value={text}
      maxGraphemeCount={MAX_MESSAGE_LENGTH}
      onChangeText={changeText}
      onSend={sendText}
      leadingButton={<AttachButton conversation={conversation} />}
      actionButton={(text === '' || isRecording) && recordButton}
      fieldOverlay={isRecording && <RecordingBar isHeld={isHeld} />}
    />
  );
}
