import { MAX_UTTERANCE_BYTES, utteranceContentTypeSchema } from '@saanjh/contracts/vibe/transcription';
import express, { type Router } from 'express';
import { z } from 'zod';
import type { Context } from '../../../context';
import { transcribeUtterance } from './transcription.service';

const CONTENT_TYPES = utteranceContentTypeSchema.options;

const utteranceSchema = z.object({
  contentType: utteranceContentTypeSchema,
  audio: z.instanceof(Buffer).refine((audio) => audio.length > 0, 'must not be empty'),
});

export function registerTranscriptionRoutes(router: Router, context: Context): void {
  const parseAudioBody = express.raw({ type: CONTENT_TYPES, limit: MAX_UTTERANCE_BYTES });

  router.post('/vibe/transcriptions', parseAudioBody, async (request, response) => {
    const utterance = utteranceSchema.parse({ contentType: request.is(CONTENT_TYPES), audio: request.body });
    response.json(await transcribeUtterance(context, request.userId, utterance));
  });
}
