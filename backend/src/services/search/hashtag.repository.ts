import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { Hashtag } from '@saanjh/contracts/posts/search';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { createPage, decodeCursor } from '../../db/pagination';
import type { Database } from '../../db/schema';
import { isPostVisible } from '../posts/postVisibility';
import { isVisibleTo } from '../users/visibility';

const POPULARITY_SAMPLE_SIZE = 500;

// A prefix is matched as a range, because a prepared `starts_with` cannot use the index.
const LAST_CODE_POINT = '\u{10ffff}';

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
      where name between ${prefix} and ${prefix + LAST_CODE_POINT} and ${isAfterCursor}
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
    select name, (select post_count from hashtags counts where counts.name = hashtags.name) from (
      select hashtag as name, count(*) as author_count from (
        select distinct hashtag, author_id from (
          select hashtag, author_id from post_hashtags
          where created_at > ${startTime}
          order by created_at desc limit ${sql.lit(POPULARITY_SAMPLE_SIZE)}
        ) latest_uses
        where ${isVisibleTo(viewerId, 'authorId')}
      ) distinct_uses
      group by hashtag order by author_count desc, name offset 0
    ) hashtags
    where ${hasVisiblePost(viewerId)}
    order by author_count desc, name
    limit ${sql.lit(limit)}
  `.execute(db);
  return rows;
}
