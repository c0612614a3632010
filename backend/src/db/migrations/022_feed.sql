create table feed_signals (
  user_id uuid not null references users on delete cascade,
  post_id uuid not null references posts on delete cascade,
  type text not null check (type in ('view', 'like', 'comment', 'repost', 'hide', 'not_interested', 'report')),
  created_at timestamptz not null,
  primary key (user_id, type, post_id)
);
create index on feed_signals (post_id);

-- Running totals of feed_signals, so that ranking time does not grow with a member's history.
create table author_affinities (
  user_id uuid not null references users on delete cascade,
  author_id uuid not null references users on delete cascade,
  signal_sum numeric not null,
  not_interested_count integer not null,
  primary key (user_id, author_id)
);
create index on author_affinities (author_id);

create table hashtag_affinities (
  user_id uuid not null references users on delete cascade,
  hashtag text collate "C" not null,
  signal_sum numeric not null,
  primary key (user_id, hashtag)
);

-- The order of one refresh of a feed. Later pages read it, so that new signals move no row.
create table feed_snapshots (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  feed_name text not null check (feed_name in ('home', 'for_you')),
  post_ids uuid[] not null,
  is_complete boolean not null,
  ranked_at timestamptz not null
);
-- Random ids do not compress.
alter table feed_snapshots alter post_ids set storage external;
create index on feed_snapshots (user_id);
create index on feed_snapshots (ranked_at);
