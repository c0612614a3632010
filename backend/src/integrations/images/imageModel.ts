import { toFile, type OpenAI } from 'openai';
import { UpstreamError, ValidationError } from '../../errors';
import { createProtocolClient, type ModelServer } from '../openAiProtocol';

const IMAGE_TIMEOUT_MS = 180_000;

// stable-diffusion.cpp reads its own settings from this tag inside a prompt.
const SETTINGS_TAG = /sd_cpp_extra_args/i;

export interface ImageRequest {
  prompt: string;
  size: '1024x1024' | '1536x1024';
  signal?: AbortSignal;
}

/** Returns encoded image bytes. A server failure is an `UpstreamError` with the code `images_unavailable`. */
export interface ImageModel {
  generateImage(request: ImageRequest): Promise<Buffer>;
  editImage(request: Omit<ImageRequest, 'size'> & { png: Buffer }): Promise<Buffer>;
}

async function requestImage(
  { prompt, signal }: Omit<ImageRequest, 'size'>,
  sendRequest: () => Promise<OpenAI.ImagesResponse>,
): Promise<Buffer> {
  if (SETTINGS_TAG.test(prompt))
    throw new ValidationError('invalid_request', `prompt must not contain ${SETTINGS_TAG.source}`);
  try {
    const base64 = (await sendRequest()).data?.[0]?.b64_json;
    if (!base64) throw new Error('response has no b64_json');
    return Buffer.from(base64, 'base64');
  } catch (cause) {
    signal?.throwIfAborted();
    throw new UpstreamError('images_unavailable', 'image server failed or timed out', { cause });
  }
}

export function createImageModel(server: ModelServer, modelName: string | undefined): ImageModel {
  const client = createProtocolClient(server, IMAGE_TIMEOUT_MS);
  const sharedParameters = { model: modelName, response_format: 'b64_json' } as const;
  return {
    generateImage: ({ prompt, size, signal }) =>
      requestImage({ prompt, signal }, () =>
        client.images.generate({ ...sharedParameters, prompt, size }, { signal }),
      ),
    async editImage({ prompt, png, signal }) {
      const image = await toFile(png, 'image.png', { type: 'image/png' });
      return requestImage({ prompt, signal }, () =>
        client.images.edit({ ...sharedParameters, prompt, image }, { signal }),
      );
    },
  };
}
