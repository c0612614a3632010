import { z } from 'zod';
import { userSummarySchema } from '../account/users';
import { createPageSchema, idSchema, timestampSchema } from '../common';
import { errorCodeSchema } from '../errors';
import { languageCodeSchema } from '../languages';
import { vibeActionSchema } from './actions';
import { memorySchema } from './memories';
import { citationSchema, sourceImageSchema, sourceSchema } from './sources';

export const answerStateSchema = z.enum(['streaming', 'complete', 'stopped', 'blocked', 'failed']);
export type AnswerState = z.infer<typeof answerStateSchema>;

export const answerStageSchema = z.enum([
  'thinking',
  'searching',
  'reading',
  'drafting',
  'writing',
  'checking',
]);

/** Why an answer lacks the sources or the card that was asked for. Its text also says so, in the reply language. */
export const answerNoticeSchema = z.enum([
  'nothing_found',
  'search_unavailable',
  'pages_unreadable',
  'journal_access_off',
  'recipient_not_found',
  'too_many_recipients',
  'draft_needs_details',
  'confirmation_needs_tap',
]);
export type AnswerNotice = z.infer<typeof answerNoticeSchema>;

export const answerDetailsSchema = z.object({
  /** The language of the reply, for speech. Null until the turn is classified. */
  language: languageCodeSchema.nullable(),
  notice: answerNoticeSchema.nullable(),
  showsHelpline: z.boolean(),
  /** Such an answer cannot be shared or reported. */
  containsJournalContent: z.boolean(),
  /** Posts that earlier answers cited and this one may repeat. It is withheld once one of them is unreadable. */
  repeatedPostIds: z.array(idSchema).optional(),
  /** The result of a search for people. */
  people: z.array(userSummarySchema),
  /** What this turn added to memory. */
  savedMemories: z.array(memorySchema),
});

const messageFields = { id: idSchema, threadId: idSchema, content: z.string(), createdAt: timestampSchema };

const vibeQuestionSchema = z.object({ ...messageFields, role: z.literal('user') });
export type VibeQuestion = z.infer<typeof vibeQuestionSchema>;

/** `content` is markdown. In a report, each `##` heading starts a card. */
export const vibeAnswerSchema = answerDetailsSchema.extend({
  ...messageFields,
  role: z.literal('assistant'),
  questionId: idSchema,
  state: answerStateSchema,
  /** Meaningful only while `state` is `streaming`. */
  stage: answerStageSchema,
  errorCode: errorCodeSchema.nullable(),
  sources: z.array(sourceSchema),
  images: z.array(sourceImageSchema),
  citations: z.array(citationSchema),
  action: vibeActionSchema.nullable(),
});
export type VibeAnswer = z.infer<typeof vibeAnswerSchema>;

const vibeMessageSchema = z.discriminatedUnion('role', [vibeQuestionSchema, vibeAnswerSchema]);
export type VibeMessage = z.infer<typeof vibeMessageSchema>;

export const vibeMessagePageSchema = createPageSchema(vibeMessageSchema);

/** An answer before its first event. */
export function createEmptyAnswer(
  identity: Pick<VibeAnswer, 'id' | 'threadId' | 'questionId' | 'createdAt'>,
): VibeAnswer {
  return {
    ...identity,
    role: 'assistant',
    content: '',
    state: 'streaming',
    stage: 'thinking',
    errorCode: null,
    sources: [],
    images: [],
    citations: [],
    action: null,
    language: null,
    notice: null,
    showsHelpline: false,
    containsJournalContent: false,
    people: [],
    savedMemories: [],
  };
}
