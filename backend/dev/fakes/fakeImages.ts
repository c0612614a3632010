import express, { type Express, type Response } from 'express';
import sharp from 'sharp';
import { drawLandscape } from '../illustrations';
import { recordAndApplyFault, type FakeState } from './fakeState';
import { parseMultipartBody } from './multipartBody';

const MONOCHROME_REQUEST = /black and white|monochrome|gr[ae]yscale|sketch/i;
const TINT_BLUR_SIGMA = 8;
const TINT_SIZE = { width: 64, height: 64 };

/** Tints `photo` with the colours of the landscape that `prompt` describes. */
async function tintPhoto(photo: Buffer, prompt: string): Promise<Buffer> {
  const image = sharp(photo);
  if (MONOCHROME_REQUEST.test(prompt)) return image.grayscale().toBuffer();
  const { width, height } = await image.metadata();
  const blurredLandscape = await sharp(await drawLandscape(prompt, TINT_SIZE))
    .blur(TINT_BLUR_SIGMA)
    .png()
    .toBuffer();
  const tint = await sharp(blurredLandscape).resize(width, height, { fit: 'fill' }).toBuffer();
  return image.composite([{ input: tint, blend: 'hard-light' }]).toBuffer();
}

/** The default is LocalAI's, which applies to edits too. */
function parseSize(size = '512x512'): { width: number; height: number } {
  const [width, height] = size.split('x');
  return { width: Number(width), height: Number(height) };
}

function sendImage(response: Response, image: Buffer): void {
  response.json({ created: Math.floor(Date.now() / 1000), data: [{ b64_json: image.toString('base64') }] });
}

/** Answers image requests in the OpenAI-compatible protocol with a landscape drawn from the prompt. */
export function createFakeImages(state: FakeState): Express {
  const app = express();
  const applyFault = recordAndApplyFault(state, 'images');

  app.post('/v1/images/generations', express.json(), applyFault, async (request, response) => {
    const { prompt, size } = request.body as { prompt: string; size?: string };
    sendImage(response, await drawLandscape(prompt, parseSize(size)));
  });

  app.post('/v1/images/edits', parseMultipartBody, applyFault, async (request, response) => {
    const { prompt, image, size } = request.body as { prompt: string; image: File; size?: string };
    const photo = await sharp(await image.arrayBuffer())
      .resize(parseSize(size))
      .toBuffer();
    sendImage(response, await tintPhoto(photo, prompt));
  });

  return app;
}
