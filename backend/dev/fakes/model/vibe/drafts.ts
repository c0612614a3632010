import type { DraftInput, ModelDraft } from '../../../../src/services/vibe/prompts/draftAction.prompt';
import { capitalizeFirstLetter } from '../../language/sentenceCase';
import { parseActionRequest } from './actionRequests';
import { NO_DELIVERY_TIME, parseDeliveryTime } from './dates';
import { formatAsLetter, removeConnector, resolveSubject, reviseText, writeBodyText } from './draftText';
import { getPhrases } from './phrases/phrasebook';

const POLL_DURATION = /,? ?(?:\b(?:for|lasting|open for) )?\b(\d+)[- ]days?\b/i;
const POLL_OPENING = /^(?:asking|about|on|for|to ask)\b(?: whether| if)?\s*/i;
const OPTION_SEPARATOR = /,? (?:or|vs\.?|versus|and|या|ya) |, ?/i;
const QUESTION_AND_OPTIONS = /^(.+?)(?:[?:]\s*(?:with )?(?:options:? )?|,? with (?:the )?options:? )(.+)$/i;

type DraftContent = Pick<ModelDraft, 'text' | 'options'>;

function writePoll(body: string): DraftContent {
  const request = removeConnector(body.replace(POLL_DURATION, ''))
    .replace(POLL_OPENING, '')
    .replace(/[.?]+$/, '');
  if (!request) return { text: '', options: [] };
  const [, question = request, optionList = request] = QUESTION_AND_OPTIONS.exec(request) ?? [];
  const options = optionList
    .replace(/^.*\b(?:prefer|better|between),? /i, '')
    .split(OPTION_SEPARATOR)
    .map(capitalizeFirstLetter);
  return {
    text: `${capitalizeFirstLetter(question)}?`,
    options: options.length > 1 ? options : ['Yes', 'No'],
  };
}

function writeNewContent(input: DraftInput): DraftContent {
  const body = parseActionRequest(input.message, input.earlierExchanges.at(-1)?.question)?.body ?? '';
  if (input.type === 'poll') return writePoll(resolveSubject(body, input));
  if (input.type === 'image')
    return { text: capitalizeFirstLetter(resolveSubject(body, input)), options: [] };
  const text = writeBodyText(body, input);
  return {
    text: input.type === 'letter' ? formatAsLetter(text, input.recipientNames[0]) : text,
    options: [],
  };
}

function reviseContent(
  { text, options }: NonNullable<DraftInput['currentDraft']>,
  instruction: string,
): DraftContent {
  const newOption = /\badd (?:an option(?: for)? )?(.+?)(?: as an option)?\W*$/i.exec(instruction)?.[1];
  if (options && newOption) return { text, options: [...options, capitalizeFirstLetter(newOption)] };
  return { text: reviseText(text, instruction), options: options ?? [] };
}

export function writeModelDraft(input: DraftInput): ModelDraft {
  const { type, message, currentDraft, localTime, replyLanguage } = input;
  return {
    ...(currentDraft ? reviseContent(currentDraft, message) : writeNewContent(input)),
    ...(type === 'letter' ? parseDeliveryTime(message, localTime) : NO_DELIVERY_TIME),
    durationDays: (type === 'poll' && Number(POLL_DURATION.exec(message)?.[1])) || null,
    note: getPhrases(replyLanguage).draftReady,
  };
}
