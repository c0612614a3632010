import type { Context } from '../../context';
import { createTaskMessages } from '../../integrations/model/taskMessages';
import {
  SAFETY_INSTRUCTIONS,
  SAFETY_SCHEMA_NAME,
  safetyVerdictSchema,
  type SafetyInput,
} from './promptSafety.prompt';

// The verdict is a few tokens, but a reasoning model thinks first.
const MAX_OUTPUT_TOKENS = 768;

/** Model servers signal no refusal of their own. This throws when the model is down, so no prompt passes unchecked. */
export async function isPromptAllowed(
  context: Context,
  input: SafetyInput,
  signal?: AbortSignal,
): Promise<boolean> {
  const { verdict } = await context.integrations.chatModel.generateObject({
    schemaName: SAFETY_SCHEMA_NAME,
    schema: safetyVerdictSchema,
    messages: createTaskMessages(SAFETY_INSTRUCTIONS, input),
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    signal,
  });
  return verdict === 'allow';
}
