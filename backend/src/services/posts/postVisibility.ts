import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isVisibleTo } from '../users/visibility';

/** The post is published and no block applies; or `viewerId` wrote it and has not deleted it. */
export function isPostReadable(viewerId: string, tableAlias = 'posts'): RawBuilder<SqlBool> {
  const post = sql.table(tableAlias);
  return sql<SqlBool>`(
    (${post}.state = 'published' or (${post}.state = 'hidden_by_mod' and ${post}.author_id = ${viewerId}))
    and ${isVisibleTo(viewerId, `${tableAlias}.authorId`)}
  )`;
}

/** The post is readable, and `viewerId` has not hidden it, reported it or marked it not interested. */
export function isPostVisible(viewerId: string, tableAlias = 'posts'): RawBuilder<SqlBool> {
  // With `not in` or `not exists`, the planner may read all of the viewer's dismissals instead of looking up one.
  return sql<SqlBool>`(
    ${isPostReadable(viewerId, tableAlias)}
    and (
      select true from feed_signals
      where user_id = ${viewerId} and post_id = ${sql.table(tableAlias)}.id and type in ('hide', 'not_interested', 'report')
      limit 1
    ) is null
  )`;
}

/** For a list that can hold reposts: the row of `posts` is visible, and so is the original of a repost. */
export function isPostOrRepostVisible(viewerId: string): RawBuilder<SqlBool> {
  return sql<SqlBool>`(
    ${isPostVisible(viewerId)}
    and (
      posts.kind <> 'repost'
      or (select ${isPostVisible(viewerId, 'original')} from posts original where original.id = posts.quoted_post_id)
    )
  )`;
}
