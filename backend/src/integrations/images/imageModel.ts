import { toFile, type OpenAI } from 'openai';
import sharp from 'sharp';
import { UpstreamError, ValidationError } from '../../errors';
import { createProtocolClient, waitForResponse, type ModelServer } from '../openAiProtocol';
import { runWithTimeout } from '../timeout';

const IMAGE_TIMEOUT_MS = 180_000;
const EDIT_LONG_SIDE_PIXELS = 1024;
// Diffusion models need each side to be a multiple of up to 64.
const SIDE_STEP_PIXELS = 64;

// stable-diffusion.cpp reads its own settings from this tag inside a prompt.
const SETTINGS_TAG = /sd_cpp_extra_args/i;

export interface ImageRequest {
  prompt: string;
  signal?: AbortSignal;
}

/** Returns encoded image bytes. A server failure is an `UpstreamError` with the code `images_unavailable`. */
export interface ImageModel {
  generateImage(request: ImageRequest & { size: '1024x1024' | '1536x1024' }): Promise<Buffer>;
  editImage(request: ImageRequest & { photo: Buffer }): Promise<Buffer>;
}

function sanitizePrompt(prompt: string): string {
  if (SETTINGS_TAG.test(prompt))
    throw new ValidationError('invalid_request', `prompt must not contain ${SETTINGS_TAG.source}`);
  // LocalAI reads the text after a vertical bar as a negative prompt.
  return prompt.replaceAll('|', ',');
}

/** Without `size`, LocalAI returns a 512-pixel square, and stable-diffusion.cpp works at the photo's full size. */
async function createEditInput(photo: Buffer): Promise<Pick<OpenAI.ImageEditParams, 'image' | 'size'>> {
  const original = await sharp(photo).metadata();
  const scale = EDIT_LONG_SIDE_PIXELS / Math.max(original.width, original.height);
  const scaleSide = (pixels: number): number =>
    Math.max(1, Math.round((pixels * scale) / SIDE_STEP_PIXELS)) * SIDE_STEP_PIXELS;
  const width = scaleSide(original.width);
  const height = scaleSide(original.height);
  const png = await sharp(photo).resize(width, height).png().toBuffer();
  return { image: await toFile(png, 'image.png', { type: 'image/png' }), size: `${width}x${height}` };
}

export function createImageModel(
  server: ModelServer,
  modelName: string | undefined,
  timeoutMs = IMAGE_TIMEOUT_MS,
): ImageModel {
  const client = createProtocolClient(server, timeoutMs);
  const sharedParameters = { model: modelName, response_format: 'b64_json' } as const;

  async function requestImage(
    request: ImageRequest,
    sendRequest: (prompt: string, signal: AbortSignal) => Promise<OpenAI.ImagesResponse>,
  ): Promise<Buffer> {
    const prompt = sanitizePrompt(request.prompt);
    try {
      const { data } = await runWithTimeout(timeoutMs, request.signal, (signal) =>
        waitForResponse(sendRequest(prompt, signal), signal),
      );
      const base64 = data?.[0]?.b64_json;
      if (!base64) throw new Error('response has no b64_json');
      return Buffer.from(base64, 'base64');
    } catch (cause) {
      request.signal?.throwIfAborted();
      throw new UpstreamError('images_unavailable', 'image server failed or timed out', { cause });
    }
  }

  return {
    generateImage: ({ size, ...request }) =>
      requestImage(request, (prompt, signal) =>
        client.images.generate({ ...sharedParameters, prompt, size }, { signal }),
      ),
    async editImage({ photo, ...request }) {
      const input = await createEditInput(photo);
      return requestImage(request, (prompt, signal) =>
        client.images.edit({ ...sharedParameters, ...input, prompt }, { signal }),
      );
    },
  };
}
