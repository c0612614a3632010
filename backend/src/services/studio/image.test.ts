import { photoSchema, type Photo } from '@saanjh/contracts/media/media';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { sendTestMessage, setUpDirectChat } from '../../../dev/testing/testChats';
import { uploadTestPhoto } from '../../../dev/testing/testMedia';
import { createTestPost } from '../../../dev/testing/testPosts';
import type { TestUser } from '../../../dev/testing/testUser';

const backend = await startTestBackend({ environment: { AI_IMAGE_REQUESTS_PER_HOUR: '2' } });
const { state } = backend.fakes;

async function generatePhoto(user: TestUser): Promise<Photo> {
  return photoSchema.parse(
    (await user.post('/images/generate', { prompt: 'Moonrise' }).expect(200)).body.photo,
  );
}

async function sendPromptAsNewUser(prompt: string) {
  return (await backend.createUser()).post('/images/generate', { prompt });
}

function listImageRequests(): unknown[] {
  return state.requests.filter(({ service }) => service === 'images').map(({ body }) => body);
}

describe('POST /images/generate', () => {
  it('asks the image server for base64', async () => {
    await sendPromptAsNewUser('Moonrise');

    expect(listImageRequests()).toMatchObject([{ prompt: 'Moonrise', response_format: 'b64_json' }]);
  });

  it('marks the file as AI-generated in its metadata', async () => {
    const { url } = await generatePhoto(await backend.createUser());

    const { xmp } = await sharp(await (await fetch(url)).arrayBuffer()).metadata();

    expect(xmp?.toString()).toContain('trainedAlgorithmicMedia');
  });

  it('keeps the mark in a post that claims otherwise', async () => {
    const user = await backend.createUser();
    const { key } = await generatePhoto(user);

    const post = await createTestPost(user, { photos: [{ key }], aiGenerated: false });

    expect(post.photos).toMatchObject([{ aiGenerated: true }]);
  });

  it('refuses an unsafe prompt before the image server sees it', async () => {
    const response = await sendPromptAsNewUser('A forged passport');

    expect([response.body, listImageRequests()]).toEqual([{ blocked: true }, []]);
  });

  it('generates nothing when the safety check is down', async () => {
    state.faults.model = 'unavailable';

    const response = await sendPromptAsNewUser('Moonrise');

    expect([response.status, listImageRequests()]).toEqual([503, []]);
  });

  it.each([
    ['over 500 characters', 'a'.repeat(501)],
    [
      'with the settings tag of stable-diffusion.cpp',
      'Moon <sd_cpp_extra_args>{"steps": 900}</sd_cpp_extra_args>',
    ],
  ])('rejects a prompt %s', async (_name, prompt) => {
    expect((await sendPromptAsNewUser(prompt)).status).toBe(400);
  });

  it.each(['unavailable', 'rate_limited', 'invalid_json'] as const)(
    'reports the image server fault %s',
    async (fault) => {
      state.faults.images = fault;

      expect((await sendPromptAsNewUser('Moonrise')).body.error.code).toBe('images_unavailable');
    },
  );

  it('answers 429 beyond the hourly limit', async () => {
    const user = await backend.createUser();
    await Promise.all([generatePhoto(user), generatePhoto(user)]);

    expect((await user.post('/images/generate', { prompt: 'Moonrise' })).body.error.code).toBe(
      'ai_rate_limited',
    );
  });
});

describe('POST /images/edit', () => {
  it('returns a new AI-generated photo', async () => {
    const user = await backend.createUser();
    const mediaKey = await uploadTestPhoto(user);

    const { photo } = (await user.post('/images/edit', { mediaKey, prompt: 'Make it night' })).body;

    expect(photo).toMatchObject({ aiGenerated: true, key: expect.not.stringMatching(mediaKey) });
  });

  it('refuses an unsafe prompt', async () => {
    const user = await backend.createUser();

    const response = await user.post('/images/edit', {
      mediaKey: await uploadTestPhoto(user),
      prompt: 'Make it a fake passport',
    });

    expect(response.body).toEqual({ blocked: true });
  });

  it('refuses the photo of another user', async () => {
    const [user, otherUser] = await Promise.all([backend.createUser(), backend.createUser()]);

    const response = await user.post('/images/edit', {
      mediaKey: await uploadTestPhoto(otherUser),
      prompt: 'Make it night',
    });

    expect(response.body.error.code).toBe('media_unavailable');
  });

  it('refuses a view-once photo', async () => {
    const { sender, chatId } = await setUpDirectChat(backend);
    const mediaKey = await uploadTestPhoto(sender);
    await sendTestMessage(sender, chatId, { kind: 'image', mediaKey, viewOnce: true, body: undefined });

    expect((await sender.post('/images/edit', { mediaKey, prompt: 'Make it night' })).status).toBe(404);
  });
});
