import type { ImageEditRequest, ImageGenerationRequest, ImageResult } from '@saanjh/contracts/studio/images';
import type { Context } from '../../context';
import { NotFoundError, UpstreamError, ValidationError } from '../../errors';
import { consumeAiQuota } from '../aiQuota/aiQuota.service';
import { createServerPhoto, getPhotosByKey, prepareMedia, readMediaFile } from '../media/media.service';
import { isPromptAllowed } from '../safety/promptSafety.service';

async function storeGeneratedImage(context: Context, userId: string, bytes: Buffer): Promise<ImageResult> {
  try {
    return { blocked: false, photo: await createServerPhoto(context, userId, { bytes, aiGenerated: true }) };
  } catch (cause) {
    if (!(cause instanceof ValidationError)) throw cause;
    throw new UpstreamError('images_unavailable', 'image server returned bytes that are not an image', {
      cause,
    });
  }
}

async function readOwnPhoto(context: Context, userId: string, mediaKey: string): Promise<Buffer> {
  await prepareMedia(context, userId, 'photo', [mediaKey]);
  // A view-once photo is absent here, and must not come back as an edit.
  if (!(await getPhotosByKey(context, [mediaKey])).has(mediaKey)) throw new NotFoundError('photo', mediaKey);
  return (await readMediaFile(context, mediaKey)).bytes;
}

export async function generateImage(
  context: Context,
  userId: string,
  { prompt }: ImageGenerationRequest,
  signal?: AbortSignal,
): Promise<ImageResult> {
  await consumeAiQuota(context, userId, 'image');
  if (!(await isPromptAllowed(context, { purpose: 'image', request: prompt }, signal)))
    return { blocked: true };

  const bytes = await context.integrations.imageModel.generateImage({ prompt, size: '1024x1024', signal });
  return storeGeneratedImage(context, userId, bytes);
}

/** The result is a new photo; the original does not change. */
export async function editImage(
  context: Context,
  userId: string,
  { prompt, mediaKey }: ImageEditRequest,
  signal: AbortSignal,
): Promise<ImageResult> {
  await consumeAiQuota(context, userId, 'image');
  const photo = await readOwnPhoto(context, userId, mediaKey);
  if (!(await isPromptAllowed(context, { purpose: 'photo_edit', request: prompt }, signal)))
    return { blocked: true };

  const bytes = await context.integrations.imageModel.editImage({ prompt, photo, signal });
  return storeGeneratedImage(context, userId, bytes);
}
