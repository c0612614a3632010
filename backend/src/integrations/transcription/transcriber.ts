import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '@saanjh/contracts/languages';
import type { Transcription, UtteranceContentType } from '@saanjh/contracts/vibe/transcription';
import { toFile } from 'openai';
import { z } from 'zod';
import { UpstreamError } from '../../errors';
import { createProtocolClient, type ModelServer } from '../openAiProtocol';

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

export function createTranscriber(server: ModelServer, modelName: string): Transcriber {
  const client = createProtocolClient(server, TRANSCRIPTION_TIMEOUT_MS);
  return {
    async transcribeAudio(audio, contentType) {
      // Servers choose a decoder by the file extension.
      const file = await toFile(audio, contentType.replace('/', '.'), { type: contentType });
      try {
        const { text, language } = transcriptionResponseSchema.parse(
          await client.audio.transcriptions.create({
            file,
            model: modelName,
            response_format: 'verbose_json',
          }),
        );
        return { text: text.trim(), language: findLanguageCode(language ?? '') };
      } catch (cause) {
        throw new UpstreamError('transcription_unavailable', 'transcription server failed or timed out', {
          cause,
        });
      }
    },
  };
}
