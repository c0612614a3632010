import { draftAction } from '../actions/draftAction';
import { saveTurnMemories } from '../memory/turnMemories';
import { findPeople, retrieveFeedSources } from '../sources/feedSources';
import { retrieveJournalSources } from '../sources/journalSources';
import { retrieveWebSources } from '../sources/webSources';
import { classifyTurn, type ClassifiedTurn } from './classifyTurn';
import { streamAnswer } from './streamAnswer';
import type { Turn } from './turn';

const WITHHELD_MESSAGE = '(The message is withheld. It suggests that the member is in crisis.)';

async function respondToIntent(turn: ClassifiedTurn): Promise<void> {
  const { intent } = turn.classification;
  const { openDraft } = turn;
  switch (intent) {
    case 'conversation':
      return streamAnswer(turn, turn.pastedUrls.length > 0 ? await retrieveWebSources(turn) : {});
    case 'web':
      return streamAnswer(turn, await retrieveWebSources(turn));
    case 'feed':
      return streamAnswer(turn, await retrieveFeedSources(turn));
    case 'people':
      return streamAnswer(turn, await findPeople(turn));
    case 'journal':
      return streamAnswer(turn, await retrieveJournalSources(turn));
    case 'approve_draft':
      return streamAnswer(turn, openDraft && { notice: 'confirmation_needs_tap' });
    case 'revise_draft':
      return openDraft ? draftAction(turn, openDraft.type, openDraft) : streamAnswer(turn);
    default:
      return draftAction(turn, intent);
  }
}

/** The pipeline: classify the message, gather what its intent needs, and answer or draft. */
export async function answerTurn(newTurn: Turn): Promise<void> {
  const { hasCrisisWording, sendEvent } = newTurn;
  sendEvent({ event: 'status', data: { stage: 'thinking' } });
  // Sent first, so that the helpline appears even when the model is down.
  if (hasCrisisWording) sendEvent({ event: 'details', data: { showsHelpline: true } });

  const turn = await classifyTurn(newTurn);
  const { safety, hasPersonalFact } = turn.classification;
  const isCrisis = hasCrisisWording || safety === 'crisis';
  sendEvent({ event: 'details', data: { language: turn.replyLanguage.language, showsHelpline: isCrisis } });

  // Someone in crisis always gets a reply, but a refused request still never reaches the answering call.
  if (isCrisis)
    return streamAnswer(safety === 'refuse' ? { ...turn, text: WITHHELD_MESSAGE } : turn, { isCrisis });
  if (safety === 'refuse') return sendEvent({ event: 'blocked', data: { blocked: true } });

  await respondToIntent(turn);
  if (hasPersonalFact && turn.account.memoryEnabled) await saveTurnMemories(turn);
}
