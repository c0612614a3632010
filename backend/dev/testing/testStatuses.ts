import { randomUUID } from 'node:crypto';
import { photoSchema, type Photo } from '@saanjh/contracts/media/media';
import { statusSchema, type NewStatusInput, type Status } from '@saanjh/contracts/social/statuses';
import { uploadTestPhoto } from './testMedia';
import type { TestUser } from './testUser';

export async function createTestStatus(
  author: TestUser,
  overrides: Partial<NewStatusInput> = {},
): Promise<Status> {
  const newStatus = { id: randomUUID(), kind: 'text', text: 'Evening walk', ...overrides };
  return statusSchema.parse((await author.post('/statuses', newStatus).expect(200)).body);
}

export async function createTestPhotoStatus(
  author: TestUser,
  overrides: Partial<NewStatusInput> = {},
): Promise<Status & { photo: Photo }> {
  const photo = overrides.photo ?? { key: await uploadTestPhoto(author) };
  const status = await createTestStatus(author, { kind: 'photo', photo, ...overrides });
  return { ...status, photo: photoSchema.parse(status.photo) };
}
