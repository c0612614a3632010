import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/schema';
import type { SignalType } from '../../db/tables/posts';
import { SIGNAL_WEIGHTS } from './signalWeights';

export interface SignalBatch {
  userId: string;
  type: SignalType;
  postIds: string[];
}

/**
 * Runs `statement`, which returns the `post_id` of each signal that it inserted (`sign` 1) or deleted (`sign` -1),
 * and applies those signals to the totals. Totals are written in key order, so concurrent calls cannot deadlock.
 */
async function applySignalChange(
  db: Database,
  { userId, type }: SignalBatch,
  sign: 1 | -1,
  statement: RawBuilder<unknown>,
): Promise<void> {
  const weight = sign * SIGNAL_WEIGHTS[type];
  const notInterestedCount = type === 'not_interested' ? sign : 0;
  await sql`
    with changed_signals as (${statement}),
    changed_hashtag_affinities as (
      insert into hashtag_affinities (user_id, hashtag, signal_sum)
      select ${userId}, hashtag, count(*) * ${weight}::float8
      from changed_signals join post_hashtags using (post_id)
      group by hashtag order by hashtag
      on conflict (user_id, hashtag) do update set signal_sum = hashtag_affinities.signal_sum + excluded.signal_sum
    )
    insert into author_affinities (user_id, author_id, signal_sum, not_interested_count)
    select ${userId}, author_id, count(*) * ${weight}::float8, count(*) * ${notInterestedCount}
    from changed_signals join posts on posts.id = post_id
    group by author_id order by author_id
    on conflict (user_id, author_id) do update set
      signal_sum = author_affinities.signal_sum + excluded.signal_sum,
      not_interested_count = author_affinities.not_interested_count + excluded.not_interested_count
  `.execute(db);
}

export function insertSignals(db: Database, batch: SignalBatch, createdAt: Date): Promise<void> {
  const statement = sql`
    insert into feed_signals (user_id, type, post_id, created_at)
    select ${batch.userId}, ${batch.type}, unnest(${batch.postIds.toSorted()}::uuid[]), ${createdAt}
    on conflict do nothing
    returning post_id`;
  return applySignalChange(db, batch, 1, statement);
}

export function deleteSignals(db: Database, batch: SignalBatch): Promise<void> {
  const statement = sql`
    delete from feed_signals
    where user_id = ${batch.userId} and type = ${batch.type} and post_id = any(${batch.postIds}::uuid[])
    returning post_id`;
  return applySignalChange(db, batch, -1, statement);
}
