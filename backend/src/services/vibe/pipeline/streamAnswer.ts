import type { UserSummary } from '@saanjh/contracts/account/users';
import type { AnswerNotice } from '@saanjh/contracts/vibe/messages';
import { runInUserScope } from '../../../db/userScope';
import type { ChatMessage } from '../../../integrations/model/chatModel';
import { isRefusal } from '../../../integrations/model/refusal';
import { isVibeAccessAllowed, recordVibeAccess } from '../../journal/vibeAccess.service';
import { checkCitations } from '../citations/checkCitations';
import { selectMemories } from '../memory/turnMemories';
import { createAnswerInstructions, createAnswerRequest, type AnswerContext } from '../prompts/answer.prompt';
import { assertJournalSourcesUnchanged } from '../sources/journalSources';
import { createPromptSource, type SelectedSource } from '../sources/selectSources';
import { splitSentences } from '../sources/sentences';
import { insertJournalDays, listStoredIds } from '../threads/message.repository';
import { formatLanguage, type ClassifiedTurn } from './classifyTurn';
import { getRemainingTokenCount, getTokenBudget } from './contextBudget';
import { takeLatestExchanges, type StoredExchange } from './history';
import { findRepeatedPostIds } from './repeatedPosts';
import { formatLocalTime, type Turn } from './turn';

const SOURCED_TEMPERATURE = 0.3;
const CONVERSATION_TEMPERATURE = 0.7;

/** What the earlier steps found. All of it is absent in small talk. */
export interface AnswerMaterial {
  sources?: SelectedSource[];
  people?: UserSummary[];
  notice?: AnswerNotice;
  unknownNames?: string[];
  isCrisis?: boolean;
}

/** Answers that used the journal leave the model's context once consent is withdrawn, or they are deleted. */
async function getPermittedHistory({ context, account, history }: Turn): Promise<StoredExchange[]> {
  const unmarkedHistory = history.filter(({ journalDates }) => journalDates.length === 0);
  if (unmarkedHistory.length === history.length) return history;
  if (!(await isVibeAccessAllowed(context, account.id))) return unmarkedHistory;

  // `history` was read before the earlier model calls, during which journal text may have been deleted.
  const answerIds = history.map(({ answerId }) => answerId);
  const storedIds = await runInUserScope(context, account.id, (scope) => listStoredIds(scope, answerIds));
  return history.filter(({ answerId }) => storedIds.includes(answerId));
}

/** Runs before the model is called, so that the access record and the mark exist whatever happens next. */
async function recordJournalUse(
  turn: Turn,
  sources: SelectedSource[],
  history: StoredExchange[],
): Promise<void> {
  const { context, account, answerId } = turn;
  const sourceDates = sources.flatMap(({ source }) => (source.kind === 'journal' ? [source.localDate] : []));
  const localDates = [
    ...new Set([...sourceDates, ...history.flatMap(({ journalDates }) => journalDates)]),
  ].sort();
  if (localDates.length === 0) return;

  await runInUserScope(context, account.id, (scope) => insertJournalDays(scope, answerId, localDates));
  // From here on, an edit or deletion deletes this answer. An earlier one found no row of it.
  await assertJournalSourcesUnchanged(turn, sources);
  await recordVibeAccess(context, account.id, localDates);
  turn.sendEvent({ event: 'details', data: { containsJournalContent: true } });
}

async function createAnswerContext(turn: ClassifiedTurn, material: AnswerMaterial): Promise<AnswerContext> {
  return {
    localTime: formatLocalTime(turn),
    memberName: turn.account.displayName,
    memories: await selectMemories(turn),
    sources: material.sources?.map(createPromptSource),
    people: material.people?.map(({ displayName, handle }) => `${displayName} (@${handle})`),
    unknownNames: material.unknownNames,
    replyLanguage: formatLanguage(turn.replyLanguage),
  };
}

async function prepareMessages(turn: ClassifiedTurn, material: AnswerMaterial): Promise<ChatMessage[]> {
  const { sources = [], notice, isCrisis = false } = material;
  const { context, mode, isSpoken, text } = turn;
  const instructions = createAnswerInstructions({
    mode,
    isSpoken,
    isCrisis,
    notice,
    hasSources: sources.length > 0,
  });
  const request = createAnswerRequest(await createAnswerContext(turn, material), text);
  const history = takeLatestExchanges(
    await getPermittedHistory(turn),
    getRemainingTokenCount(context, instructions, request),
  );
  await recordJournalUse(turn, sources, history);
  return [
    { role: 'system', content: instructions },
    ...history.flatMap(({ question, answer }): ChatMessage[] => [
      { role: 'user', content: question },
      { role: 'assistant', content: answer },
    ]),
    { role: 'user', content: request },
  ];
}

/** Streams the answer and then checks its citations. This model call has no tools, so its text can cause no action. */
export async function streamAnswer(turn: ClassifiedTurn, material: AnswerMaterial = {}): Promise<void> {
  const { context, signal, sendEvent } = turn;
  const { sources = [], people, notice } = material;
  const messages = await prepareMessages(turn, material);
  if (notice) sendEvent({ event: 'details', data: { notice } });
  if (people) sendEvent({ event: 'details', data: { people } });
  if (sources.length > 0) {
    const images = sources.flatMap((source) => source.images);
    sendEvent({ event: 'sources', data: { sources: sources.map(({ source }) => source), images } });
  }

  sendEvent({ event: 'status', data: { stage: 'writing' } });
  const tokens = context.integrations.chatModel.streamText({
    messages,
    maxOutputTokens: getTokenBudget(context, 'output'),
    temperature: sources.length > 0 ? SOURCED_TEMPERATURE : CONVERSATION_TEMPERATURE,
    signal,
  });
  let content = '';
  try {
    for await (const text of tokens) {
      sendEvent({ event: 'token', data: { text, offset: content.length } });
      content += text;
    }
  } finally {
    const repeatedPostIds = findRepeatedPostIds(turn.history, { content, hasSources: sources.length > 0 });
    if (repeatedPostIds.length > 0) sendEvent({ event: 'details', data: { repeatedPostIds } });
    // A stopped or failed answer stays on the screen, so its citations are checked too.
    if (content && sources.length > 0) {
      sendEvent({ event: 'status', data: { stage: 'checking' } });
      sendEvent({ event: 'citations', data: { citations: await checkCitations(turn, content, sources) } });
    }
  }
  // A longer answer that opens with such wording goes on to offer something.
  const isRefused = isRefusal(content) && splitSentences(content).length === 1;
  if (isRefused && !notice && !material.isCrisis) sendEvent({ event: 'blocked', data: { blocked: true } });
}
