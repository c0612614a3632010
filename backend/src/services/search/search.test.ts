import type { PersonResult } from '@saanjh/contracts/posts/search';
import { describe, expect, it } from 'vitest';
import { insertTestUsers } from '../../../dev/testing/bulkRows';
import { startTestBackend } from '../../../dev/testing/testBackend';
import {
  createTestFollower,
  createTestPost,
  createUniqueWord,
  fetchPostIds,
} from '../../../dev/testing/testPosts';
import type { TestUser } from '../../../dev/testing/testUser';
import { MAX_MATCH_COUNT, upsertUserSearchVector } from './peopleSearch.repository';

const backend = await startTestBackend();
const [author, viewer] = await Promise.all([backend.createUser(), backend.createUser()]);

async function searchHandles(user: TestUser, queryString: string): Promise<string[]> {
  const response = await user.get(encodeURI(`/search/people?${queryString}`));
  return response.body.items.map((person: PersonResult) => person.handle);
}

describe('GET /search/posts', () => {
  it.each([
    ['English', 'MARA', 'My first marathon'],
    ['Hindi', 'बारिश', 'बारिशों का मौसम'],
    ['Telugu', 'హైదరాబాద్', 'హైదరాబాద్\u200cలో వర్షం'],
    ['Tamil', 'சென்னை', 'சென்னையில் மழை'],
    ['Kannada', 'ಬೆಂಗಳೂರ', 'ಬೆಂಗಳೂರಿನಲ್ಲಿ ಮಳೆ'],
    ['Malayalam', 'കൊച്ചി', 'കൊച്ചിയിൽ മഴ'],
    ['Gujarati', 'અમદાવાદ', 'અમદાવાદમાં વરસાદ'],
    ['Bengali', 'কলকাতা', 'কলকাতায় বৃষ্টি'],
    ['Marathi', 'मुंबई', 'मुंबईत पाऊस'],
    ['Punjabi', 'ਪੰਜਾਬ', 'ਪੰਜਾਬੀ ਗੀਤ'],
    ['Odia', 'କଟକ', 'କଟକରେ ବର୍ଷା'],
    ['Assamese', 'গুৱাহাটী', 'গুৱাহাটীত বৰষুণ'],
    ['Sanskrit', 'सत्यम', 'सत्यमेव जयते'],
    ['Urdu', 'محبت', 'مُحَبَّتوں کا شہر'],
  ])('finds a word by its prefix in %s', async (_language, query, text) => {
    const post = await createTestPost(author, { text });

    expect(await fetchPostIds(viewer, `/search/posts?query=${query}`)).toEqual([post.id]);
  });

  it('distinguishes words that differ only in a vowel sign', async () => {
    await createTestPost(author, { text: 'दाल बनी' });

    expect(await fetchPostIds(viewer, '/search/posts?query=दिल')).toEqual([]);
  });

  it('requires every word of the query', async () => {
    const post = await createTestPost(author, { text: 'Filter coffee' });
    await createTestPost(author, { text: 'Cold coffee' });

    expect(await fetchPostIds(viewer, '/search/posts?query=coffee filter')).toEqual([post.id]);
  });

  it('pages newest first', async () => {
    const word = createUniqueWord();
    const olderPost = await createTestPost(author, { text: word });
    await createTestPost(author, { text: word });
    const { nextCursor } = (await viewer.get(`/search/posts?query=${word}&limit=1`)).body;

    expect(await fetchPostIds(viewer, `/search/posts?query=${word}&cursor=${nextCursor}`)).toEqual([
      olderPost.id,
    ]);
  });

  it.each(['', "' | !(:*", '\\', '🙏'])('returns no post for the query %j', async (query) => {
    expect(await fetchPostIds(viewer, `/search/posts?query=${query}`)).toEqual([]);
  });
});

describe('GET /search/people', () => {
  it.each(['ثن', '@sana_0', 'SAN'])('finds a person by the prefix %s', async (query) => {
    await backend.createUser({ handle: 'sana_01', displayName: 'ثنا' });

    expect(await searchHandles(viewer, `query=${query}`)).toEqual(['sana_01']);
  });

  it('finds a person by a changed display name', async () => {
    const user = await backend.createUser();
    await user.patch('/me', { displayName: 'கார்த்திக் ராஜா' });

    expect(await searchHandles(viewer, 'query=ராஜா')).toEqual([user.handle]);
  });

  it('orders the exact handle first and followed accounts second', async () => {
    await backend.createUser({ handle: 'priya' });
    await backend.createUser({ handle: 'priya_das' });
    const follower = await createTestFollower(backend, await backend.createUser({ handle: 'priya_menon' }));

    expect(await searchHandles(follower, 'query=priya')).toEqual(['priya', 'priya_menon', 'priya_das']);
  });

  it('continues from a cursor', async () => {
    await backend.createUser({ handle: 'ravi' });
    await backend.createUser({ handle: 'a_ravi' });
    const { nextCursor } = (await viewer.get('/search/people?query=ravi&limit=1')).body;

    expect(await searchHandles(viewer, `query=ravi&cursor=${nextCursor}`)).toEqual(['a_ravi']);
  });

  it('finds the exact handle and a followed account beyond the limit on matches', async () => {
    for (const userId of await insertTestUsers(backend, MAX_MATCH_COUNT))
      await upsertUserSearchVector(backend.context.db, userId, 'kumar');
    await backend.createUser({ handle: 'kumar' });
    const follower = await createTestFollower(backend, await backend.createUser({ handle: 'zoya_kumar' }));

    expect(await searchHandles(follower, 'query=kumar&limit=2')).toEqual(['kumar', 'zoya_kumar']);
  });

  it('lists followed accounts for an empty query', async () => {
    const follower = await createTestFollower(backend, author);

    expect(await searchHandles(follower, 'query=')).toEqual([author.handle]);
  });
});

describe('hashtags', () => {
  it('finds hashtags by prefix, most used first', async () => {
    await createTestPost(author, { text: '#பொங்கல் #பொங்கல்2027' });
    await createTestPost(author, { text: '#பொங்கல்2027' });

    const response = await viewer.get('/search/hashtags').query({ query: '#பொங்' });

    expect(response.body.items).toEqual([
      { name: 'பொங்கல்2027', postCount: 2 },
      { name: 'பொங்கல்', postCount: 1 },
    ]);
  });

  it('does not find the hashtag of a deleted post', async () => {
    const word = createUniqueWord();
    const post = await createTestPost(author, { text: `#${word}` });
    await author.delete(`/posts/${post.id}`);

    expect((await viewer.get(`/search/hashtags?query=${word}`)).body.items).toEqual([]);
  });

  it('lists the posts of a hashtag in any case', async () => {
    const post = await createTestPost(author, { text: 'Back from #Munnar' });

    expect(await fetchPostIds(viewer, '/hashtags/MUNNAR/posts')).toEqual([post.id]);
  });

  it('orders popular hashtags by their number of authors', async () => {
    for (const text of ['#ads', '#ads', '#ads', '#monsoon']) await createTestPost(author, { text });
    await createTestPost(viewer, { text: '#monsoon' });

    expect((await viewer.get('/hashtags')).body.items[0].name).toBe('monsoon');
  });
});
