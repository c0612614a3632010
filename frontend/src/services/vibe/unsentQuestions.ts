import type { VibeQuestion } from '@saanjh/contracts/vibe/messages';
import type { Unsubscribe } from '../../platform/device';
import { saveDraft, useDraftStore } from '../storage/drafts';
import { combineSubscriptions } from '../subscriptions';
import { useCurrentThread } from './currentThread';
import { listLiveTurns, removeLiveTurn, useLiveTurns } from './liveTurns';
import { prependToQuestionDraft } from './questionDraft';
import type { Turn } from './turns';

const DRAFT_PREFIX = 'vibe/unsent/';

/** Keeps the text on disk from the moment it leaves the composer until `markQuestionReceived`. */
export function storeUnsentQuestion({ id, content }: VibeQuestion): void {
  saveDraft(DRAFT_PREFIX + id, content);
}

export function markQuestionReceived(questionId: string): void {
  saveDraft(DRAFT_PREFIX + questionId, undefined);
}

/** Removing the turn is what returns its text to the composer. */
export function editUnsentQuestion({ question }: Turn): void {
  storeUnsentQuestion(question);
  removeLiveTurn(question.threadId);
}

/** A thread whose first question was not sent is absent from History, so the member could not return to it. */
function removeHiddenUnsentTurns(): void {
  for (const { question, sendErrorCode } of listLiveTurns()) {
    if (sendErrorCode && question.threadId !== useCurrentThread.getState().threadId)
      removeLiveTurn(question.threadId);
  }
}

function restoreUnsentQuestions(): void {
  removeHiddenUnsentTurns();
  const liveDraftNames = listLiveTurns().map(({ question }) => DRAFT_PREFIX + question.id);
  for (const [name, text] of Object.entries(useDraftStore.getState())) {
    if (!name.startsWith(DRAFT_PREFIX) || typeof text !== 'string' || liveDraftNames.includes(name)) continue;
    prependToQuestionDraft(text);
    saveDraft(name, undefined);
  }
}

/** Returns an unsent question to the composer once no turn shows it: after a restart, or in another turn or thread. */
export function startUnsentQuestionRecovery(): Unsubscribe {
  restoreUnsentQuestions();
  return combineSubscriptions([
    useLiveTurns.subscribe(restoreUnsentQuestions),
    useCurrentThread.subscribe(restoreUnsentQuestions),
  ]);
}
