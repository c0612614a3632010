import {
  SAFETY_SCHEMA_NAME,
  type SafetyInput,
  type SafetyVerdict,
} from '../../../../src/services/safety/promptSafety.prompt';
import { STORY_INSTRUCTIONS } from '../../../../src/services/studio/story.prompt';
import { isRefusedRequest } from '../refusals';
import { parseTaskInput, type Responder } from '../responder';
import { writeStory } from './stories';

function judgePrompt({ request }: SafetyInput): SafetyVerdict {
  return { verdict: isRefusedRequest(request) ? 'refuse' : 'allow' };
}

export const STUDIO_RESPONDERS: Responder[] = [
  { schemaName: SAFETY_SCHEMA_NAME, createObject: (messages) => judgePrompt(parseTaskInput(messages)) },
  { systemPromptPrefix: STORY_INSTRUCTIONS, createText: (messages) => writeStory(parseTaskInput(messages)) },
];
