import { MINUTE_MS } from '@saanjh/contracts/durations';
import { describe, expect, it } from 'vitest';
import { fetchAllIds, insertTestPosts } from '../../dev/testing/bulkRows';
import { startTestBackend } from '../../dev/testing/testBackend';
import { fetchPostIds } from '../../dev/testing/testPosts';
import { createSearchVector } from './textSearch';

const backend = await startTestBackend();
const [author, viewer] = await Promise.all([backend.createUser(), backend.createUser()]);

/** Inserts `postCount` posts into `searchSegment`, and returns their ids, newest first. */
function insertPosts(searchSegment: number, text: string, postCount = 1): Promise<string[]> {
  return insertTestPosts(backend, postCount, (index) => ({
    authorId: author.id,
    searchSegment,
    searchVector: createSearchVector(text),
    createdAt: new Date(Date.now() - index * MINUTE_MS),
  }));
}

describe('a search of posts in several segments', async () => {
  const oldestIds = await insertPosts(0, 'monsoon', 3);
  const middleIds = await insertPosts(1, 'monsoons', 3);
  const newestIds = await insertPosts(11, 'monsoon', 3);

  it.each([1, 2, 3, 20])('returns every match once, newest first, in pages of %i', async (limit) => {
    expect(await fetchAllIds(viewer, `/search/posts?query=monsoon&limit=${limit}`)).toEqual([
      ...newestIds,
      ...middleIds,
      ...oldestIds,
    ]);
  });

  it('fills the page from older segments when the newest matches are hidden', async () => {
    const user = await backend.createUser();
    for (const id of newestIds) await user.put(`/posts/${id}/dismissal`, { type: 'hide' });

    expect(await fetchPostIds(user, '/search/posts?query=monsoon&limit=3')).toEqual(middleIds);
  });

  it('keeps the digits of a term apart from those of its segment', async () => {
    const expectedIds = await insertPosts(1, '1947');
    await insertPosts(11, '947');

    expect(await fetchPostIds(viewer, '/search/posts?query=1947')).toEqual(expectedIds);
  });

  it('requires a word that is too common for the index', async () => {
    await insertPosts(10, 'the', 50);
    await insertPosts(0, 'An aurora');
    const expectedIds = await insertPosts(0, 'The aurora');

    expect(await fetchPostIds(viewer, '/search/posts?query=the aurora')).toEqual(expectedIds);
  });
});
