import type { SourceImage } from '@saanjh/contracts/vibe/sources';
import sharp from 'sharp';
import type { Context } from '../../../context';
import { HttpError } from '../../../errors';
import {
  createUrlSigner,
  getDownloadUrlExpiry,
  type FileRequest,
  type UrlSigner,
} from '../../../integrations/storage/urlSigner';

export const IMAGE_PROXY_PATH = '/vibe/images';
const SIGNATURE_SCOPE = 'GET source image';
const MAX_IMAGE_DIMENSION = 800;
const MAX_INPUT_PIXEL_COUNT = 40_000_000;

function createProxySigner({ settings }: Context): UrlSigner {
  return createUrlSigner(settings.publicUrl.replace(/\/$/, '') + IMAGE_PROXY_PATH, settings.tokenSecret);
}

/** Points each image at the proxy, so that the phone contacts no other site. Only signed URLs are fetched. */
export function signImageUrls(context: Context, images: SourceImage[]): SourceImage[] {
  if (images.length === 0) return images;
  const signer = createProxySigner(context);
  return images.map((image) => {
    const encodedUrl = Buffer.from(image.url).toString('base64url');
    return { ...image, url: signer.createUrl(encodedUrl, SIGNATURE_SCOPE, getDownloadUrlExpiry()) };
  });
}

/** Returns the original URL of an image from `signImageUrls`. Throws 403 unless the signature is valid. */
export function verifyImageRequest(context: Context, request: FileRequest): string {
  const encodedUrl = createProxySigner(context).verifyRequest(request, SIGNATURE_SCOPE);
  return Buffer.from(encodedUrl, 'base64url').toString();
}

/** Encodes the image again, so that the phone never decodes bytes that another site chose. */
export async function fetchThumbnail(context: Context, url: string): Promise<Buffer> {
  try {
    const bytes = await context.integrations.pageFetcher.fetchImage(url);
    return await sharp(bytes, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, autoOrient: true })
      .resize(MAX_IMAGE_DIMENSION, MAX_IMAGE_DIMENSION, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch (cause) {
    throw new HttpError(404, 'not_found', 'source image could not be fetched or decoded', { cause });
  }
}
