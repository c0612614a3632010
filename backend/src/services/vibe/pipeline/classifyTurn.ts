import { LANGUAGES, type LanguageCode } from '@saanjh/contracts/languages';
import { createTaskMessages } from '../../../integrations/model/taskMessages';
import {
  CLASSIFICATION_INSTRUCTIONS,
  CLASSIFICATION_SCHEMA_NAME,
  classificationSchema,
  type Classification,
  type ClassificationInput,
} from '../prompts/classifyTurn.prompt';
import { getRemainingTokenCount, getTokenBudget } from './contextBudget';
import { takeLatestExchanges } from './history';
import type { Turn } from './turn';

const MAX_EARLIER_MESSAGE_COUNT = 4;

export interface ClassifiedTurn extends Turn {
  classification: Classification;
  replyLanguage: ReplyLanguage;
}

export interface ReplyLanguage {
  language: LanguageCode;
  isRomanized: boolean;
}

/** As the prompts name it: `Hindi, in Latin script`. */
export function formatLanguage({ language, isRomanized }: ReplyLanguage): string {
  const { englishName, script } = LANGUAGES[language];
  return `${englishName}, in ${isRomanized ? 'Latin' : script} script`;
}

export async function classifyTurn(turn: Turn): Promise<ClassifiedTurn> {
  const { context, text, history, openDraft, chosenLanguage, signal } = turn;
  const questions = history
    .slice(-MAX_EARLIER_MESSAGE_COUNT)
    .map(({ question }) => ({ question, answer: '' }));
  const remainingTokenCount = getRemainingTokenCount(context, CLASSIFICATION_INSTRUCTIONS, text);
  const input: ClassificationInput = {
    earlierMessages: takeLatestExchanges(questions, remainingTokenCount).map(({ question }) => question),
    openDraftType: openDraft?.type ?? null,
    message: text,
  };
  const classification = await context.integrations.chatModel.generateObject({
    schemaName: CLASSIFICATION_SCHEMA_NAME,
    schema: classificationSchema,
    messages: createTaskMessages(CLASSIFICATION_INSTRUCTIONS, input),
    maxOutputTokens: getTokenBudget(context, 'output'),
    signal,
  });
  const replyLanguage = chosenLanguage ? { language: chosenLanguage, isRomanized: false } : classification;
  return { ...turn, classification, replyLanguage };
}
