import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '@saanjh/contracts/languages';
import type { Transcription, UtteranceContentType } from '@saanjh/contracts/vibe/transcription';
import { toFile } from 'openai';
import { z } from 'zod';
import { UpstreamError } from '../../errors';
import { createProtocolClient, waitForResponse, type ModelServer } from '../openAiProtocol';
import { runWithTimeout } from '../timeout';

const TRANSCRIPTION_TIMEOUT_MS = 15_000;

/** A server failure is an `UpstreamError` with the code `transcription_unavailable`. */
export interface Transcriber {
  transcribeAudio(audio: Buffer, contentType: UtteranceContentType): Promise<Transcription>;
}

const transcriptionResponseSchema = z.object({ text: z.string(), language: z.string().nullish() });

/** whisper.cpp names a language in English (`hindi`); vLLM and LocalAI give its code (`hi`). */
function findLanguageCode(serverLanguage: string): LanguageCode | null {
  const name = serverLanguage.toLowerCase();
  return (
    LANGUAGE_CODES.find((code) => [code, LANGUAGES[code].englishName.toLowerCase()].includes(name)) ?? null
  );
}

/** whisper.cpp ends each segment with a line break, inside a word too, and marks silence as `[BLANK_AUDIO]`. */
function normalizeTranscript(text: string): string {
  return text.replaceAll('\n', '').replaceAll('[BLANK_AUDIO]', '').trim();
}

export function createTranscriber(
  server: ModelServer,
  modelName: string,
  timeoutMs = TRANSCRIPTION_TIMEOUT_MS,
): Transcriber {
  const client = createProtocolClient(server, timeoutMs);
  return {
    async transcribeAudio(audio, contentType) {
      // Servers choose a decoder by the file extension.
      const file = await toFile(audio, contentType.replace('/', '.'), { type: contentType });
      const body = { file, model: modelName, response_format: 'verbose_json' } as const;
      try {
        const response = await runWithTimeout(timeoutMs, undefined, (signal) =>
          waitForResponse(client.audio.transcriptions.create(body, { signal }), signal),
        );
        const { text, language } = transcriptionResponseSchema.parse(response);
        return { text: normalizeTranscript(text), language: findLanguageCode(language ?? '') };
      } catch (cause) {
        throw new UpstreamError('transcription_unavailable', 'transcription server failed or timed out', {
          cause,
        });
      }
    },
  };
}
