import type { ChatMessage } from './chatModel';

/** `input` goes as JSON, so that no text inside it can pose as another field or as an instruction. */
export function createTaskMessages(instructions: string, input: object): ChatMessage[] {
  return [
    { role: 'system', content: instructions },
    { role: 'user', content: JSON.stringify(input) },
  ];
}
