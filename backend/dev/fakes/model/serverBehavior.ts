import type { ChatMessage } from '../../../src/integrations/model/chatModel';
import { estimateTokenCount } from '../../../src/integrations/model/tokenBudget';

const REASONING_TEXT = 'Let me think about this.';
const UNSUPPORTED_GRAMMAR = /"pattern":"[^"]*(?:\\|\(\?)|"maxLength":(?:[2-9]\d{3}|\d{5,})/;

/** The ways in which real model servers differ and fail. */
export interface ServerBehavior {
  server: 'llama.cpp' | 'vllm' | 'ollama';
  /** Where a reasoning model's thoughts appear. */
  reasoning?: 'field' | 'think_tag';
  /** Happens after the first chunk of a free-text answer. */
  streamFailure?: 'error_frame' | 'no_finish_reason' | 'abort' | 'length' | 'stall';
  contextTokenCount?: number;
}

export function encodeChunk(delta: object, finishReason: 'stop' | 'abort' | 'length' | null = null): string {
  const chunk = {
    object: 'chat.completion.chunk',
    choices: [{ index: 0, delta, finish_reason: finishReason }],
  };
  return `data: ${JSON.stringify(chunk)}\n\n`;
}

export const DONE_FRAME = 'data: [DONE]\n\n';

function exceedsContext({ contextTokenCount = Infinity }: ServerBehavior, messages: ChatMessage[]): boolean {
  return estimateTokenCount(messages.map(({ content }) => content).join('')) > contextTokenCount;
}

/** The message of the 400 response that this server gives the request, if any. */
export function findRequestError(
  behavior: ServerBehavior,
  messages: ChatMessage[],
  responseFormat: object = {},
): string | undefined {
  if (behavior.server !== 'vllm' && UNSUPPORTED_GRAMMAR.test(JSON.stringify(responseFormat))) {
    return 'Failed to parse grammar';
  }
  if (behavior.server !== 'ollama' && exceedsContext(behavior, messages))
    return 'The request exceeds the context size';
  return undefined;
}

/** Ollama drops the oldest messages after the system prompt, and reports nothing. */
export function dropOverflowingMessages(behavior: ServerBehavior, messages: ChatMessage[]): ChatMessage[] {
  if (messages.length <= 2 || !exceedsContext(behavior, messages)) return messages;
  return dropOverflowingMessages(behavior, messages.toSpliced(1, 1));
}

export function encodeReasoning({ server, reasoning }: ServerBehavior): string {
  if (reasoning === undefined) return '';
  if (reasoning === 'field')
    return encodeChunk({ [server === 'llama.cpp' ? 'reasoning_content' : 'reasoning']: REASONING_TEXT });
  return ['<th', `ink>${REASONING_TEXT}</th`, 'ink>\n\n'].map((content) => encodeChunk({ content })).join('');
}

/** llama.cpp quotes the model's output in its error frame and sends no `[DONE]` after it. */
export function encodeErrorFrame({ server }: ServerBehavior, output: string): string {
  const message = server === 'llama.cpp' ? `Failed to parse input: ${output}` : 'Engine failure';
  return `data: ${JSON.stringify({ error: { code: 500, message } })}\n\n${server === 'llama.cpp' ? '' : DONE_FRAME}`;
}
