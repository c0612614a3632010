import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { HelplineCard } from '../../../components/HelplineCard';
import { InlineNotice } from '../../../components/states/InlineNotice';
import { useThreadTurns } from '../../../services/vibe/useThreadTurns';
import { getMissingVoiceMessage } from '../../../services/voice/readAloud';
import { useVoiceState } from '../../../services/voice/voiceState';
import { ActionCard } from '../actions/ActionCard';
import { AnswerProblem } from '../AnswerProblem';
import { AnswerText } from '../AnswerText';
import { SourceChips } from '../sources/SourceChips';

/** The parts of the latest spoken answer that must be read or tapped: a draft is never confirmed by voice. */
export function VoiceAnswer({ threadId }: { threadId: string }): ReactNode {
  const answerId = useVoiceState((state) => state.answerId);
  const isUnspoken = useVoiceState((state) => state.isAnswerUnspoken);
  const { turns } = useThreadTurns(threadId);
  const turn = turns.at(-1);
  if (!turn?.answer || turn.answer.id !== answerId) return null;
  const { answer } = turn;
  // After a spoken "yes", the card that awaits the tap belongs to an earlier turn.
  const cardTurns = answer.notice === 'confirmation_needs_tap' ? turns : [turn];
  const action = cardTurns.flatMap((cardTurn) => cardTurn.answer?.action ?? []).at(-1);

  return (
    <>
      {isUnspoken && answer.language && (
        <InlineNotice tone="primary" icon={VolumeX} message={getMissingVoiceMessage(answer.language)} />
      )}
      {isUnspoken && <AnswerText answer={answer} />}
      {action && answer.state !== 'streaming' && <ActionCard threadId={threadId} action={action} />}
      {answer.showsHelpline && <HelplineCard />}
      <SourceChips sources={answer.sources} />
      <AnswerProblem turn={{ ...turn, answer }} />
    </>
  );
}
