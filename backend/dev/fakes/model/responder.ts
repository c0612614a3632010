import type { ChatMessage } from '../../../src/integrations/model/chatModel';

/**
 * The fake model's rules for one prompt. A responder works from `messages` alone, and is selected by the name of
 * the requested JSON schema or, for free text, by how the system prompt starts.
 */
export type Responder =
  | { schemaName: string; createObject(messages: ChatMessage[]): unknown }
  | { systemPromptPrefix: string; createText(messages: ChatMessage[]): string };

/** Reads the input of messages that `createTaskMessages` built. */
export function parseTaskInput<Input>(messages: ChatMessage[]): Input {
  return JSON.parse(messages.at(-1)?.content ?? '');
}
