import { z } from 'zod';
import { languageCodeSchema } from '../languages';

export const MAX_UTTERANCE_BYTES = 10 * 1024 * 1024;

/** The `Content-Type` values that `POST /vibe/transcriptions` accepts. The body is the audio file itself. */
export const utteranceContentTypeSchema = z.enum(['audio/wav', 'audio/mp4', 'audio/webm']);
export type UtteranceContentType = z.infer<typeof utteranceContentTypeSchema>;

export const transcriptionSchema = z.object({
  text: z.string(),
  /** Null when the server names no language, or one outside the app's 14. */
  language: languageCodeSchema.nullable(),
});
export type Transcription = z.infer<typeof transcriptionSchema>;
