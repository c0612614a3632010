import { ANSWER_INSTRUCTIONS } from '../../../../src/services/vibe/prompts/answer.prompt';
import { SUPPORT_SCHEMA_NAME } from '../../../../src/services/vibe/prompts/checkCitations.prompt';
import { CLASSIFICATION_SCHEMA_NAME } from '../../../../src/services/vibe/prompts/classifyTurn.prompt';
import { DRAFT_SCHEMA_NAME } from '../../../../src/services/vibe/prompts/draftAction.prompt';
import { MEMORY_SCHEMA_NAME } from '../../../../src/services/vibe/prompts/extractMemories.prompt';
import { QUERY_SCHEMA_NAME } from '../../../../src/services/vibe/prompts/writeQueries.prompt';
import { parseTaskInput, type Responder } from '../responder';
import { writeAnswer } from './answer';
import { parseAnswerRequest } from './answerRequest';
import { classifyMessage } from './classify';
import { writeModelDraft } from './drafts';
import { extractFacts } from './memories';
import { planSearch } from './queries';
import { judgeSupport } from './support';

export const VIBE_RESPONDERS: Responder[] = [
  {
    schemaName: CLASSIFICATION_SCHEMA_NAME,
    createObject: (messages) => classifyMessage(parseTaskInput(messages)),
  },
  { schemaName: QUERY_SCHEMA_NAME, createObject: (messages) => planSearch(parseTaskInput(messages)) },
  { schemaName: SUPPORT_SCHEMA_NAME, createObject: (messages) => judgeSupport(parseTaskInput(messages)) },
  { schemaName: MEMORY_SCHEMA_NAME, createObject: (messages) => extractFacts(parseTaskInput(messages)) },
  { schemaName: DRAFT_SCHEMA_NAME, createObject: (messages) => writeModelDraft(parseTaskInput(messages)) },
  {
    systemPromptPrefix: ANSWER_INSTRUCTIONS,
    createText: (messages) => writeAnswer(parseAnswerRequest(messages)),
  },
];
