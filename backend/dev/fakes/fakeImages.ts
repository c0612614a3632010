import express, { type Express, type RequestHandler } from 'express';
import { drawLandscape } from '../illustrations';
import { recordAndApplyFault, type FakeState } from './fakeState';
import { parseMultipartBody } from './multipartBody';

const respondWithLandscape: RequestHandler = async (request, response) => {
  const { prompt, size = '1024x1024' } = request.body as { prompt: string; size?: string };
  const [width, height] = size.split('x');
  const image = await drawLandscape(prompt, { width: Number(width), height: Number(height) });
  response.json({ created: Math.floor(Date.now() / 1000), data: [{ b64_json: image.toString('base64') }] });
};

/** Answers image requests in the OpenAI-compatible protocol with a landscape drawn from the prompt. */
export function createFakeImages(state: FakeState): Express {
  const app = express();
  app.post(
    '/v1/images/generations',
    express.json(),
    recordAndApplyFault(state, 'images'),
    respondWithLandscape,
  );
  app.post(
    '/v1/images/edits',
    parseMultipartBody,
    recordAndApplyFault(state, 'images'),
    respondWithLandscape,
  );
  return app;
}
