import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@saanjh/contracts/durations';
import { MAX_ACTIVE_STATUS_COUNT, type Status } from '@saanjh/contracts/social/statuses';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { createTestFollower } from '../../../dev/testing/testPosts';
import { createTestPhotoStatus, createTestStatus } from '../../../dev/testing/testStatuses';
import type { TestUser } from '../../../dev/testing/testUser';

const backend = await startTestBackend();

async function createAuthorAndFollower(): Promise<{ author: TestUser; follower: TestUser }> {
  const author = await backend.createUser();
  return { author, follower: await createTestFollower(backend, author) };
}

async function listStatuses(viewer: TestUser): Promise<Status[]> {
  return (await viewer.get('/statuses')).body.items;
}

async function listHighlights(viewer: TestUser, author: TestUser): Promise<Status[]> {
  return (await viewer.get(`/users/${author.id}/highlights`)).body.items;
}

describe('a page of GET /statuses', () => {
  it('holds whole rings, and the caller’s own only when it is the first', async () => {
    const { author: earlierAuthor, follower: viewer } = await createAuthorAndFollower();
    const laterAuthor = await backend.createUser();
    await viewer.put(`/users/${laterAuthor.id}/follow`).expect(204);
    for (const author of [viewer, laterAuthor, earlierAuthor, laterAuthor]) await createTestStatus(author);

    const firstPage = (await viewer.get('/statuses?limit=1')).body;
    const secondPage = (await viewer.get(`/statuses?limit=1&cursor=${firstPage.nextCursor}`)).body;

    expect([firstPage, secondPage].map(({ items }) => items.map(({ author }: Status) => author.id))).toEqual([
      [laterAuthor.id, laterAuthor.id, viewer.id],
      [earlierAuthor.id],
    ]);
  });
});

describe('POST /statuses', () => {
  it('stores one status when the same request arrives twice at once', async () => {
    const author = await backend.createUser();
    const id = randomUUID();

    await Promise.all([createTestStatus(author, { id }), createTestStatus(author, { id })]);

    expect(await listStatuses(author)).toHaveLength(1);
  });

  it('refuses the id of another member’s status', async () => {
    const { author, follower } = await createAuthorAndFollower();
    const { id } = await createTestStatus(author);

    expect((await follower.post('/statuses', { id, kind: 'text', text: 'Mine' })).status).toBe(409);
  });

  it.each([
    ['a duration outside the list', { durationHours: 2 }],
    ['blank text', { text: '  ' }],
    ['281 graphemes', { text: 'a'.repeat(281) }],
    ['a photo status without a photo', { kind: 'photo' }],
  ])('rejects %s', async (_description, overrides) => {
    const author = await backend.createUser();

    const response = await author.post('/statuses', {
      id: randomUUID(),
      kind: 'text',
      text: 'Hello',
      ...overrides,
    });

    expect(response.status).toBe(400);
  });

  it('limits the number of unexpired statuses', async () => {
    const author = await backend.createUser();
    await Promise.all(Array.from({ length: MAX_ACTIVE_STATUS_COUNT }, () => createTestStatus(author)));

    const response = await author.post('/statuses', { id: randomUUID(), kind: 'text', text: 'One more' });

    expect(response.body.error.code).toBe('too_many_statuses');
  });
});

describe('GET /statuses', () => {
  it('returns a status to a follower', async () => {
    const { author, follower } = await createAuthorAndFollower();
    const { id } = await createTestStatus(author);

    expect(await listStatuses(follower)).toMatchObject([{ id, isViewed: false }]);
  });

  it('returns nothing to a member who does not follow the author', async () => {
    await createTestStatus(await backend.createUser());

    expect(await listStatuses(await backend.createUser())).toEqual([]);
  });

  it('omits a 1-hour status after 61 minutes', async () => {
    const { author, follower } = await createAuthorAndFollower();
    await createTestStatus(author, { durationHours: 1 });

    await backend.advanceTime(61 * MINUTE_MS);

    expect(await listStatuses(follower)).toEqual([]);
  });

  it('gives the view count to the author only', async () => {
    const { author, follower } = await createAuthorAndFollower();
    const { id } = await createTestStatus(author);

    for (const viewer of [follower, follower, author]) await viewer.put(`/statuses/${id}/view`);

    expect(await listStatuses(author)).toMatchObject([{ viewCount: 1 }]);
    expect(await listStatuses(follower)).toMatchObject([{ viewCount: null, isViewed: true }]);
  });
});

describe('Highlights', () => {
  it('leaves the rings at expiry and stays on the profile', async () => {
    const { author, follower } = await createAuthorAndFollower();
    const { id } = await createTestStatus(author, { durationHours: 1 });
    await author.put(`/statuses/${id}/highlight`, { title: 'Walks' });

    await backend.advanceTime(61 * MINUTE_MS);

    expect(await listStatuses(follower)).toEqual([]);
    expect(await listHighlights(follower, author)).toMatchObject([{ id, highlightTitle: 'Walks' }]);
  });

  it('refuses an expired status', async () => {
    const author = await backend.createUser();
    const { id } = await createTestStatus(author, { durationHours: 1 });
    await backend.advanceTime(HOUR_MS);

    expect((await author.put(`/statuses/${id}/highlight`)).body.error.code).toBe('status_expired');
  });

  it('refuses the status of another member', async () => {
    const { author, follower } = await createAuthorAndFollower();
    const { id } = await createTestStatus(author);

    expect((await follower.put(`/statuses/${id}/highlight`)).status).toBe(404);
  });

  it('returns 403 to a blocked member', async () => {
    const { author, follower } = await createAuthorAndFollower();
    await createTestStatus(author, { highlighted: true });

    await author.put(`/users/${follower.id}/block`);

    expect((await follower.get(`/users/${author.id}/highlights`)).status).toBe(403);
  });
});

describe('status media', () => {
  it.each([
    { highlighted: false, hoursAfterExpiry: 23, expectedStatus: 200 },
    { highlighted: false, hoursAfterExpiry: 24, expectedStatus: 404 },
    { highlighted: true, hoursAfterExpiry: 1000, expectedStatus: 200 },
  ])(
    'answers $expectedStatus $hoursAfterExpiry hours after expiry when highlighted is $highlighted',
    async ({ highlighted, hoursAfterExpiry, expectedStatus }) => {
      const { photo } = await createTestPhotoStatus(await backend.createUser(), {
        durationHours: 1,
        highlighted,
      });

      await backend.advanceTime((1 + hoursAfterExpiry) * HOUR_MS);

      expect((await fetch(photo.url)).status).toBe(expectedStatus);
    },
  );
});

describe('DELETE /statuses/{id}', () => {
  it('keeps the status of another member', async () => {
    const { author, follower } = await createAuthorAndFollower();
    const { id } = await createTestStatus(author);

    await follower.delete(`/statuses/${id}`);

    expect(await listStatuses(author)).toHaveLength(1);
  });
});
