import {
  MAX_POLL_DURATION_DAYS,
  MAX_POLL_OPTION_COUNT,
  MAX_POLL_OPTION_LENGTH,
  MIN_POLL_DURATION_DAYS,
} from '@saanjh/contracts/posts/posts';
import { truncateGraphemes } from '@saanjh/contracts/text';
import {
  ACTION_CONTENT_SCHEMAS,
  MAX_ACTION_TEXT_LENGTHS,
  type ActionType,
} from '@saanjh/contracts/vibe/actions';
import { createTaskMessages } from '../../../integrations/model/taskMessages';
import { truncateToTokenCount } from '../../../integrations/model/tokenBudget';
import { formatLanguage, type ClassifiedTurn } from '../pipeline/classifyTurn';
import { getRemainingTokenCount, getTokenBudget } from '../pipeline/contextBudget';
import { takeLatestExchanges, withholdJournalAnswers } from '../pipeline/history';
import { formatLocalTime, type Turn } from '../pipeline/turn';
import {
  DRAFT_INSTRUCTIONS,
  DRAFT_SCHEMA_NAME,
  modelDraftSchema,
  type DraftInput,
  type ModelDraft,
} from '../prompts/draftAction.prompt';
import { resolveDeliveryTime } from './deliveryTime';
import { parseDraft, type Draft } from './storedAction';

const MAX_EARLIER_EXCHANGE_COUNT = 3;

export interface DraftRequest {
  type: ActionType;
  recipientNames: string[];
  currentDraft: Draft | undefined;
}

function describeDraft({ context }: Turn, draft: Draft): DraftInput['currentDraft'] {
  const text = draft.type === 'image' ? draft.content.prompt : draft.content.text;
  return {
    text: truncateToTokenCount(text, getTokenBudget(context, 'output')),
    options: draft.type === 'poll' ? draft.content.options : undefined,
  };
}

/** The model sees neither memories nor answers that used the journal, because a draft is meant for other people. */
function requestDraft(
  turn: ClassifiedTurn,
  { type, recipientNames, currentDraft }: DraftRequest,
): Promise<ModelDraft> {
  const { context, text, history, signal } = turn;
  const baseInput = {
    type,
    localTime: formatLocalTime(turn),
    replyLanguage: formatLanguage(turn.replyLanguage),
    recipientNames,
    currentDraft: currentDraft ? describeDraft(turn, currentDraft) : null,
  };
  const earlierExchanges = takeLatestExchanges(
    withholdJournalAnswers(history.slice(-MAX_EARLIER_EXCHANGE_COUNT)),
    getRemainingTokenCount(context, DRAFT_INSTRUCTIONS, baseInput, text),
  );
  return context.integrations.chatModel.generateObject({
    schemaName: DRAFT_SCHEMA_NAME,
    schema: modelDraftSchema,
    messages: createTaskMessages(DRAFT_INSTRUCTIONS, {
      ...baseInput,
      earlierExchanges,
      message: text,
    } satisfies DraftInput),
    maxOutputTokens: getTokenBudget(context, 'output'),
    signal,
  });
}

/** The fields of every type of action, brought within their limits. */
function normalizeFields(
  { context, account }: Turn,
  { type, currentDraft }: DraftRequest,
  modelDraft: ModelDraft,
): object {
  const text = truncateGraphemes(modelDraft.text.trim(), MAX_ACTION_TEXT_LENGTHS[type]);
  const options = modelDraft.options.map((option) =>
    truncateGraphemes(option.trim(), MAX_POLL_OPTION_LENGTH).trim(),
  );
  const currentDurationDays =
    currentDraft?.type === 'poll' ? currentDraft.content.durationDays : MIN_POLL_DURATION_DAYS;
  const deliverAt = resolveDeliveryTime(modelDraft, {
    now: context.clock.getCurrentTime(),
    timeZone: account.timeZone,
    currentDeliverAt: currentDraft?.type === 'letter' ? new Date(currentDraft.content.deliverAt) : undefined,
  });
  return {
    text,
    prompt: text,
    options: [...new Set(options)].filter(Boolean).slice(0, MAX_POLL_OPTION_COUNT),
    durationDays: Math.min(modelDraft.durationDays || currentDurationDays, MAX_POLL_DURATION_DAYS),
    deliverAt: deliverAt.toJSON(),
  };
}

/** Returns undefined when the member has not said enough for a valid draft. */
export async function writeDraft(
  turn: ClassifiedTurn,
  request: DraftRequest,
): Promise<{ draft: Draft; note: string } | undefined> {
  const modelDraft = await requestDraft(turn, request);
  const fields = normalizeFields(turn, request, modelDraft);
  if (!ACTION_CONTENT_SCHEMAS[request.type].safeParse(fields).success) return undefined;
  return { draft: parseDraft(request.type, fields), note: modelDraft.note };
}
