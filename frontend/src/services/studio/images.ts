import { MINUTE_MS } from '@saanjh/contracts/durations';
import type { Photo } from '@saanjh/contracts/media/media';
import { imageResultSchema } from '@saanjh/contracts/studio/images';
import type { LocalPhoto } from '../../platform/files';
import { callApi } from '../api/apiClient';
import { RequestError } from '../api/requestError';
import { uploadFile } from '../media/uploads';

// Longer than the backend waits for the safety check and the image server together.
const IMAGE_TIMEOUT_MS = 5 * MINUTE_MS;

export interface ImageRequest {
  prompt: string;
  /** The photo to edit. Null creates an image from `prompt` alone. */
  sourcePhoto: LocalPhoto | null;
}

/** Rejects with the code `prompt_blocked` when the safety check refuses. */
export async function createAiImage(
  { prompt, sourcePhoto }: ImageRequest,
  signal: AbortSignal,
): Promise<Photo> {
  const request = sourcePhoto
    ? { url: '/images/edit', data: { prompt, mediaKey: await uploadFile(sourcePhoto) } }
    : { url: '/images/generate', data: { prompt } };
  const result = await callApi(
    { ...request, method: 'post', timeout: IMAGE_TIMEOUT_MS, signal },
    imageResultSchema,
  );
  if (result.blocked) throw new RequestError('prompt_blocked', 200);
  return result.photo;
}
