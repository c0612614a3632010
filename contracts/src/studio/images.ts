import { z } from 'zod';
import { mediaKeySchema, photoSchema } from '../media/media';
import { createTextSchema } from '../text';

export const MAX_IMAGE_PROMPT_LENGTH = 500;

export const imagePromptSchema = createTextSchema(MAX_IMAGE_PROMPT_LENGTH).min(1);

export const imageGenerationRequestSchema = z.object({ prompt: imagePromptSchema });
export type ImageGenerationRequest = z.infer<typeof imageGenerationRequestSchema>;

/** `mediaKey` names a photo that the member uploaded, or an earlier result. */
export const imageEditRequestSchema = imageGenerationRequestSchema.extend({ mediaKey: mediaKeySchema });
export type ImageEditRequest = z.infer<typeof imageEditRequestSchema>;

/** `photo.key` attaches to a post, message or status like the key of an upload. */
export const imageResultSchema = z.discriminatedUnion('blocked', [
  z.object({ blocked: z.literal(true) }),
  z.object({ blocked: z.literal(false), photo: photoSchema }),
]);
export type ImageResult = z.infer<typeof imageResultSchema>;
