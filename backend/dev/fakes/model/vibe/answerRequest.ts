import { answerNoticeSchema, type AnswerNotice } from '@saanjh/contracts/vibe/messages';
import type { ChatMessage } from '../../../../src/integrations/model/chatModel';
import {
  CRISIS_STYLE,
  NOTICE_INSTRUCTIONS,
  SPOKEN_STYLE,
  type AnswerContext,
} from '../../../../src/services/vibe/prompts/answer.prompt';
import { MENTOR_STYLE } from '../../../../src/services/vibe/prompts/mentor.prompt';

const CONTEXT_AND_MESSAGE = /^<context>\n([^\n]*)\n<\/context>\n\n([\s\S]*)$/;

/** What the messages of an answering call ask for. */
export interface AnswerRequest {
  context: AnswerContext;
  message: string;
  earlierQuestions: string[];
  earlierAnswers: string[];
  notice: AnswerNotice | undefined;
  isMentor: boolean;
  isSpoken: boolean;
  isCrisis: boolean;
}

export function parseAnswerRequest(messages: ChatMessage[]): AnswerRequest {
  const instructions = messages[0]?.content ?? '';
  const history = messages.slice(1, -1);
  const [, contextJson = '', message = ''] = CONTEXT_AND_MESSAGE.exec(messages.at(-1)?.content ?? '') ?? [];
  const isSpoken = instructions.includes(SPOKEN_STYLE);
  return {
    context: JSON.parse(contextJson),
    message,
    earlierQuestions: history.filter(({ role }) => role === 'user').map(({ content }) => content),
    earlierAnswers: history.filter(({ role }) => role === 'assistant').map(({ content }) => content),
    notice: answerNoticeSchema.options.find((notice) => instructions.includes(NOTICE_INSTRUCTIONS[notice])),
    isMentor: instructions.includes(MENTOR_STYLE) && !isSpoken,
    isSpoken,
    isCrisis: instructions.includes(CRISIS_STYLE),
  };
}
