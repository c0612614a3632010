import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createFakeImages } from '../../../dev/fakes/fakeImages';
import { createFakeState } from '../../../dev/fakes/fakeState';
import { startTestServer } from '../../../dev/testing/testServer';
import { createImageModel } from './imageModel';

async function setUpImageModel() {
  const state = createFakeState();
  const { url } = await startTestServer(createFakeImages(state));
  return { model: createImageModel({ url: `${url}/v1`, apiKey: undefined }, undefined), state };
}

describe('image model client', () => {
  it.each([
    { width: 1536, height: 2048, expectedSize: { width: 768, height: 1024 } },
    { width: 2048, height: 1365, expectedSize: { width: 1024, height: 704 } },
    { width: 2048, height: 10, expectedSize: { width: 1024, height: 64 } },
  ])('edits a photo of $width by $height at $expectedSize', async ({ width, height, expectedSize }) => {
    const { model } = await setUpImageModel();
    const photo = await sharp({ create: { width, height, channels: 3, background: 'gray' } })
      .jpeg()
      .toBuffer();

    const editedPhoto = await model.editImage({ prompt: 'A sketch', photo });

    expect(await sharp(editedPhoto).metadata()).toMatchObject(expectedSize);
  });

  it('replaces the vertical bar, which starts a negative prompt in LocalAI', async () => {
    const { model, state } = await setUpImageModel();

    await model.generateImage({ prompt: 'A lake | a boat', size: '1024x1024' });

    expect(state.requests[0]?.body).toMatchObject({ prompt: 'A lake , a boat' });
  });
});
