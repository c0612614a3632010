import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { MAX_UPLOAD_BYTES } from '@saanjh/contracts/media/media';
import { describe, expect, it } from 'vitest';
import { drawLandscape } from '../../../dev/illustrations';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { uploadTestFile, uploadTestPhoto, uploadTestVoiceNote } from '../../../dev/testing/testMedia';
import { createTestPhotoStatus } from '../../../dev/testing/testStatuses';
import type { TestUser } from '../../../dev/testing/testUser';
import { listStoredKeys } from '../../../dev/testing/userData';
import {
  attachMedia,
  createServerPhoto,
  getPhotosByKey,
  getVoiceNotesByKey,
  prepareMedia,
  readMediaFile,
} from './media.service';
import { deleteMedia } from './mediaPurge.service';
import { createUploadUrl, MAX_UNATTACHED_MEDIA_COUNT, UNATTACHED_MEDIA_LIFETIME_MS } from './upload.service';

const backend = await startTestBackend();
const { context } = backend;

const UPLOAD_REQUEST = { contentType: 'image/jpeg', byteLength: 100 } as const;
const MEDIA_UNAVAILABLE = { code: 'media_unavailable' };

async function attachPhoto(user: TestUser, key: string, isPrivate = false): Promise<void> {
  await prepareMedia(context, user.id, 'photo', [key]);
  await attachMedia(context.db, {
    userId: user.id,
    recordId: randomUUID(),
    attachments: [{ key }],
    isPrivate,
  });
}

describe('POST /media/upload-url', () => {
  it.each([{ contentType: 'image/svg+xml' }, { byteLength: MAX_UPLOAD_BYTES + 1 }])(
    'rejects %j',
    async (overrides) => {
      const user = await backend.createUser();

      expect((await user.post('/media/upload-url', { ...UPLOAD_REQUEST, ...overrides })).status).toBe(400);
    },
  );

  it('refuses the id of another member’s upload', async () => {
    const [owner, otherUser] = await Promise.all([backend.createUser(), backend.createUser()]);
    const id = await uploadTestPhoto(owner);

    expect((await otherUser.post('/media/upload-url', { ...UPLOAD_REQUEST, id })).status).toBe(409);
  });

  it('gives no URL for an upload that was already processed', async () => {
    const user = await backend.createUser();
    const { photo } = await createTestPhotoStatus(user);

    expect((await user.post('/media/upload-url', { ...UPLOAD_REQUEST, id: photo.key })).body.url).toBeNull();
  });

  it('limits the number of unattached uploads', async () => {
    const user = await backend.createUser();
    await Promise.all(
      Array.from({ length: MAX_UNATTACHED_MEDIA_COUNT }, () =>
        createUploadUrl(context, user.id, UPLOAD_REQUEST),
      ),
    );

    expect((await user.post('/media/upload-url', UPLOAD_REQUEST)).status).toBe(429);
  });
});

describe('attaching a photo', () => {
  it('returns its size, placeholder and alt text', async () => {
    const user = await backend.createUser();
    const attachment = { key: await uploadTestPhoto(user), altText: 'Hills at dusk' };

    const { photo } = await createTestPhotoStatus(user, { photo: attachment });

    expect(photo).toMatchObject({
      ...attachment,
      width: 400,
      height: 300,
      thumbhash: expect.stringMatching(/.{20}/),
    });
  });

  it('deletes the bytes as uploaded', async () => {
    const user = await backend.createUser();

    await attachPhoto(user, await uploadTestPhoto(user));

    expect((await listStoredKeys(backend, user.id)).filter((key) => !key.endsWith('.jpg'))).toEqual([]);
  });

  it('refuses the upload of another member', async () => {
    const [owner, otherUser] = await Promise.all([backend.createUser(), backend.createUser()]);

    await expect(attachPhoto(otherUser, await uploadTestPhoto(owner))).rejects.toMatchObject(
      MEDIA_UNAVAILABLE,
    );
  });

  it('refuses a key whose bytes were never uploaded', async () => {
    const user = await backend.createUser();
    const { key } = await createUploadUrl(context, user.id, UPLOAD_REQUEST);

    await expect(attachPhoto(user, key)).rejects.toMatchObject(MEDIA_UNAVAILABLE);
  });

  it('refuses a voice note', async () => {
    const user = await backend.createUser();

    await expect(attachPhoto(user, await uploadTestVoiceNote(user))).rejects.toMatchObject(MEDIA_UNAVAILABLE);
  });

  it('refuses a photo that another record uses', async () => {
    const user = await backend.createUser();
    const { photo } = await createTestPhotoStatus(user);

    await expect(attachPhoto(user, photo.key)).rejects.toMatchObject(MEDIA_UNAVAILABLE);
  });

  it('gives a private photo no URL', async () => {
    const user = await backend.createUser();
    const key = await uploadTestPhoto(user);

    await attachPhoto(user, key, true);

    expect(await getPhotosByKey(context, [key])).toEqual(new Map());
  });

  it('keeps the AI mark of an image that was downloaded and uploaded again', async () => {
    const user = await backend.createUser();
    const aiPhoto = await createServerPhoto(context, user.id, {
      bytes: await drawLandscape('dusk'),
      aiGenerated: true,
    });
    const { bytes, contentType } = await readMediaFile(context, aiPhoto.key);

    const { photo } = await createTestPhotoStatus(user, {
      photo: { key: await uploadTestFile(user, bytes, contentType) },
    });

    expect(photo.aiGenerated).toBe(true);
  });
});

describe('preparing a voice note', () => {
  it('reads the duration from the file', async () => {
    const user = await backend.createUser();
    const key = await uploadTestVoiceNote(user);

    await prepareMedia(context, user.id, 'voice', [key]);

    expect((await getVoiceNotesByKey(context, [key])).get(key)?.durationMs).toBeCloseTo(6000, -3);
  });

  it.each([
    ['voice_note_invalid', () => drawLandscape('dusk')],
    [
      'voice_note_too_long',
      () => readFile(new URL('../../../dev/fixtures/silence310Seconds.m4a', import.meta.url)),
    ],
  ])('throws %s', async (code, createBytes) => {
    const user = await backend.createUser();
    const key = await uploadTestFile(user, await createBytes(), 'audio/mp4');

    await expect(prepareMedia(context, user.id, 'voice', [key])).rejects.toMatchObject({ code });
  });
});

describe('purging', () => {
  it('deletes an upload that no record attached within a day', async () => {
    const user = await backend.createUser();
    await uploadTestPhoto(user);

    await backend.advanceTime(UNATTACHED_MEDIA_LIFETIME_MS);

    expect(await listStoredKeys(backend, user.id)).toEqual([]);
  });

  it('keeps the file and thumbnail of an attached photo', async () => {
    const user = await backend.createUser();
    await attachPhoto(user, await uploadTestPhoto(user));

    await backend.advanceTime(UNATTACHED_MEDIA_LIFETIME_MS);

    expect(await listStoredKeys(backend, user.id)).toHaveLength(2);
  });

  it('deletes every object of a photo on request', async () => {
    const user = await backend.createUser();
    const { photo } = await createTestPhotoStatus(user);

    await deleteMedia(context, [photo.key]);

    expect(await listStoredKeys(backend, user.id)).toEqual([]);
  });
});
