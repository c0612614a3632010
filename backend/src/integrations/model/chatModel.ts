import type { OpenAI } from 'openai';
import type { z } from 'zod';
import { UpstreamError } from '../../errors';
import { createProtocolClient, waitForResponse, type ModelServer } from '../openAiProtocol';
import { escapeControlTokens } from './controlTokens';
import { convertToJsonSchema } from './jsonSchema';
import { removeReasoningText } from './reasoningText';

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface TextRequest {
  messages: ChatMessage[];
  maxOutputTokens: number;
  temperature?: number;
  /** Cancels the upstream request; the call then throws the signal's reason. */
  signal?: AbortSignal;
}

export interface ObjectRequest<Value> extends TextRequest {
  schemaName: string;
  schema: z.ZodType<Value>;
}

/** Thrown after the last text of a response that `maxOutputTokens` cut short. */
export class OutputLimitError extends UpstreamError {
  constructor(maxOutputTokens: number) {
    super('answer_interrupted', `output reached maxOutputTokens of ${maxOutputTokens}`);
  }
}

/** Every failure other than cancellation and `OutputLimitError` is an `UpstreamError` with the code `model_unavailable`. */
export interface ChatModel {
  /** The limit on input plus output. Callers must stay within it: some servers silently drop older messages. */
  contextTokenCount: number;
  streamText(request: TextRequest): AsyncGenerator<string>;
  generateObject<Value>(request: ObjectRequest<Value>): Promise<Value>;
}

export interface ChatModelSettings extends ModelServer {
  modelName: string;
  contextTokenCount: number;
  /** The longest wait for the next chunk of a response. */
  idleTimeoutMs: number;
  /** Ollama turns reasoning off only for a request with `none`, which vLLM rejects for some models. */
  reasoningEffort?: OpenAI.ReasoningEffort;
}

export function createChatModel(settings: ChatModelSettings): ChatModel {
  const client = createProtocolClient(settings, settings.idleTimeoutMs);

  async function* streamCompletion(
    request: TextRequest,
    jsonSchema?: { name: string; schema: Record<string, unknown> },
  ): AsyncGenerator<string> {
    const idleController = new AbortController();
    const idleTimer = setTimeout(() => idleController.abort(), settings.idleTimeoutMs);
    const signal = request.signal
      ? AbortSignal.any([request.signal, idleController.signal])
      : idleController.signal;
    let finishReason: string | null | undefined;
    try {
      const response = client.chat.completions.create(
        {
          model: settings.modelName,
          messages: request.messages.map(({ role, content }) => ({
            role,
            content: escapeControlTokens(content),
          })),
          max_tokens: request.maxOutputTokens,
          temperature: request.temperature,
          reasoning_effort: settings.reasoningEffort,
          response_format: jsonSchema && { type: 'json_schema', json_schema: jsonSchema },
          stream: true,
        },
        { signal },
      );
      let receivedText = '';
      let yieldedLength = 0;
      for await (const {
        choices: [choice],
      } of await waitForResponse(response, signal)) {
        idleTimer.refresh();
        finishReason ||= choice?.finish_reason;
        receivedText += choice?.delta.content ?? '';
        const newText = removeReasoningText(receivedText).slice(yieldedLength);
        yieldedLength += newText.length;
        if (newText) yield newText;
      }
      // The client ends its iteration silently when the connection closes or the signal aborts.
      if (!finishReason) throw new Error('stream ended without a finish_reason');
      // vLLM sends this, and no error frame, when its engine drops a request.
      if (finishReason === 'abort') throw new Error('stream ended with finish_reason abort');
      // A reasoning model can spend all of max_tokens before its first word.
      if (yieldedLength === 0) throw new Error('stream ended without any text');
    } catch (cause) {
      request.signal?.throwIfAborted();
      throw new UpstreamError('model_unavailable', 'model server failed or timed out', { cause });
    } finally {
      clearTimeout(idleTimer);
    }
    // Some servers pad a complete object with whitespace up to the limit, so only parsing can judge an object.
    if (finishReason === 'length' && !jsonSchema) throw new OutputLimitError(request.maxOutputTokens);
  }

  return {
    contextTokenCount: settings.contextTokenCount,
    streamText: (request) => streamCompletion(request),
    async generateObject({ schemaName, schema, ...request }) {
      const jsonSchema = { name: schemaName, schema: convertToJsonSchema(schema) };
      let json = '';
      for await (const text of streamCompletion({ temperature: 0, ...request }, jsonSchema)) json += text;
      try {
        return schema.parse(JSON.parse(json));
      } catch (cause) {
        throw new UpstreamError('model_unavailable', `model output does not match schema ${schemaName}`, {
          cause,
        });
      }
    },
  };
}
