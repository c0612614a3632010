import type { Page } from '@saanjh/contracts/common';
import { DAY_MS } from '@saanjh/contracts/durations';
import type { Post } from '@saanjh/contracts/posts/posts';
import type { Hashtag, PersonResult, SearchQuery } from '@saanjh/contracts/posts/search';
import { normalizeSearchText } from '@saanjh/contracts/searchText';
import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { createQueryOperands } from '../../db/textSearch';
import { getPostPage } from '../posts/postReading.service';
import { createUserSummary, type UserSummaryRow } from '../users/userSummaries';
import { listPopularHashtagRows, searchHashtagRows } from './hashtag.repository';
import { searchPersonRows, upsertUserSearchVector } from './peopleSearch.repository';
import { searchPostIds } from './postSearch.repository';

// A one-letter prefix matches most posts, but it usefully narrows a list of people.
const MIN_POST_PREFIX_LENGTH = 2;
const MIN_PERSON_PREFIX_LENGTH = 1;

const POPULAR_HASHTAG_COUNT = 12;
const POPULAR_HASHTAG_PERIOD_MS = 7 * DAY_MS;

export async function searchPosts(
  context: Context,
  viewerId: string,
  { query, ...pageQuery }: SearchQuery,
): Promise<Page<Post>> {
  const operands = createQueryOperands(query, MIN_POST_PREFIX_LENGTH);
  if (operands.length === 0) return { items: [], nextCursor: null };
  return getPostPage(context, viewerId, await searchPostIds(context.db, viewerId, operands, pageQuery));
}

/** Matches the words of handles and display names. An empty `query` lists the accounts that the viewer follows. */
export async function searchPeople(
  context: Context,
  viewerId: string,
  { query, ...pageQuery }: SearchQuery,
): Promise<Page<PersonResult>> {
  const exactHandle = query.replace(/^@/, '').toLowerCase();
  const operands = createQueryOperands(query, MIN_PERSON_PREFIX_LENGTH);
  if (operands.length === 0 && exactHandle !== '') return { items: [], nextCursor: null };

  const { items, nextCursor } = await searchPersonRows(
    context.db,
    viewerId,
    { operands, exactHandle },
    pageQuery,
  );
  return {
    items: items.map((row) => ({
      ...createUserSummary(context, row),
      bio: row.bio,
      isFollowing: row.isFollowing,
    })),
    nextCursor,
  };
}

export async function searchHashtags(
  context: Context,
  viewerId: string,
  { query, ...pageQuery }: SearchQuery,
): Promise<Page<Hashtag>> {
  const prefix = normalizeSearchText(query).replace(/[#\s]/g, '');
  return prefix === ''
    ? listPopularHashtags(context, viewerId)
    : searchHashtagRows(context.db, viewerId, prefix, pageQuery);
}

export async function listPopularHashtags(context: Context, viewerId: string): Promise<Page<Hashtag>> {
  const startTime = new Date(context.clock.getCurrentTime().getTime() - POPULAR_HASHTAG_PERIOD_MS);
  return {
    items: await listPopularHashtagRows(context.db, viewerId, startTime, POPULAR_HASHTAG_COUNT),
    nextCursor: null,
  };
}

/** Makes `user` searchable by its current handle and display name. */
export function indexPerson(db: Database, user: UserSummaryRow): Promise<void> {
  return upsertUserSearchVector(db, user.id, `${user.handle ?? ''} ${user.displayName}`);
}
