import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { Hashtag } from '@saanjh/contracts/posts/search';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { createPage, decodeCursor } from '../../db/pagination';
import type { Database } from '../../db/schema';
import { isPostVisible } from '../posts/postVisibility';

const POPULARITY_SAMPLE_SIZE = 500;

const positionSchema = z.tuple([z.int(), z.string()]);

function hasVisiblePost(viewerId: string): RawBuilder<SqlBool> {
  return sql`(
    select true from post_hashtags join posts on posts.id = post_id
    where hashtag = hashtags.name and ${isPostVisible(viewerId)} limit 1
  )`;
}

/** Most used first. A hashtag is member text, so it is listed only when the viewer can see a post that has it. */
export async function searchHashtagRows(
  db: Database,
  viewerId: string,
  prefix: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Hashtag>> {
  const position = cursor ? decodeCursor(cursor, positionSchema) : undefined;
  const isAfterCursor = position ? sql`(-post_count, name) > (${-position[0]}, ${position[1]})` : sql`true`;
  // Sorting in a subquery limits the visibility check to the rows of one page.
  const { rows } = await sql<Hashtag>`
    select name, post_count from (
      select name, post_count from hashtags
      where starts_with(name, ${prefix}) and ${isAfterCursor}
      order by post_count desc, name offset 0
    ) hashtags
    where ${hasVisiblePost(viewerId)}
    order by post_count desc, name
    limit ${limit + 1}
  `.execute(db);
  return createPage(rows, limit, (row) => [row.postCount, row.name]);
}

/** Orders the latest uses after `startTime` by their number of distinct authors, which one account cannot raise. */
export async function listPopularHashtagRows(
  db: Database,
  viewerId: string,
  startTime: Date,
  limit: number,
): Promise<Hashtag[]> {
  const { rows } = await sql<Hashtag>`
    select name, post_count from (
      select hashtag, count(distinct author_id) as author_count from (
        select hashtag, (select author_id from posts where id = post_id and ${isPostVisible(viewerId)})
        from post_hashtags
        where created_at > ${startTime}
        order by created_at desc limit ${POPULARITY_SAMPLE_SIZE}
      ) latest_uses
      where author_id is not null
      group by hashtag order by author_count desc, hashtag limit ${limit}
    ) popular_hashtags
    join hashtags on name = hashtag
    order by author_count desc, name
  `.execute(db);
  return rows;
}
