create table feed_signals (
  user_id uuid not null references users on delete cascade,
  post_id uuid not null references posts on delete cascade,
  type text not null check (type in ('view', 'like', 'comment', 'repost', 'hide', 'not_interested', 'report')),
  created_at timestamptz not null,
  primary key (user_id, type, post_id)
);
create index on feed_signals (post_id);
create index on feed_signals (user_id, post_id) where type in ('hide', 'not_interested', 'report');

-- Running totals of feed_signals, so that ranking time does not grow with a member's history.
create table author_affinities (
  user_id uuid not null references users on delete cascade,
  author_id uuid not null references users on delete cascade,
  signal_sum double precision not null default 0,
  not_interested_count integer not null default 0,
  -- Copied from follows, so that each feed reads its authors from one index range.
  is_followed boolean not null default false,
  primary key (user_id, author_id)
);
create index on author_affinities (author_id, user_id);
create index on author_affinities (user_id, author_id) include (signal_sum, not_interested_count) where is_followed;
create index on author_affinities (user_id, signal_sum) where not is_followed;

create function update_is_followed() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    insert into author_affinities (user_id, author_id, is_followed) values (new.follower_id, new.followee_id, true)
    on conflict (user_id, author_id) do update set is_followed = true;
  else
    update author_affinities set is_followed = false where user_id = old.follower_id and author_id = old.followee_id;
  end if;
  return null;
end $$;
create trigger update_is_followed after insert or delete on follows
for each row execute function update_is_followed();

create table hashtag_affinities (
  user_id uuid not null references users on delete cascade,
  hashtag text collate "C" not null,
  signal_sum double precision not null,
  primary key (user_id, hashtag)
);
create index on hashtag_affinities (user_id, signal_sum) where signal_sum > 0;

-- The time of each author's newest post that is not deleted, or null when none is left.
create table latest_posts (
  author_id uuid primary key references users on delete cascade,
  created_at timestamptz
);

create function advance_latest_post() returns trigger language plpgsql as $$
begin
  insert into latest_posts (author_id, created_at) values (new.author_id, new.created_at)
  on conflict (author_id) do update set created_at = greatest(latest_posts.created_at, excluded.created_at);
  return null;
end $$;
create trigger advance_latest_post after insert on posts
for each row execute function advance_latest_post();

create function recompute_latest_post() returns trigger language plpgsql as $$
begin
  update latest_posts
  set created_at = (select max(created_at) from posts where author_id = old.author_id and state <> 'deleted')
  where author_id = old.author_id and created_at = old.created_at;
  return null;
end $$;
create trigger recompute_latest_post after delete or update of state on posts
for each row execute function recompute_latest_post();

-- The order of one refresh of a feed. Later pages read it, so that new signals move no row.
-- Unlogged, so that a refresh waits for no disk write. A crash empties it, which only expires the cursors.
create unlogged table feed_snapshots (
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
