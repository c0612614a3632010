-- The free space lets a counter update stay on its page, so that it rewrites no index entry.
create table posts (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('text', 'photo', 'poll', 'repost', 'quote')),
  state text not null default 'published' check (state in ('published', 'hidden_by_mod', 'deleted')),
  quoted_post_id uuid references posts on delete set null,
  created_at timestamptz not null,
  like_count integer not null default 0,
  comment_count integer not null default 0,
  repost_count integer not null default 0,
  ai_generated boolean not null default false,
  text text not null default '',
  search_vector tsvector not null default ''
) with (fillfactor = 90);
create index on posts (author_id, created_at, id) include (kind, state, quoted_post_id);
create index on posts (author_id, created_at, id) where kind = 'repost';
create index on posts (created_at, id) where state = 'published' and kind <> 'repost';
create index on posts (quoted_post_id) where quoted_post_id is not null;
create unique index on posts (author_id, quoted_post_id) where kind = 'repost';

create table post_photos (
  post_id uuid not null references posts on delete cascade,
  photo_index smallint not null,
  media_key uuid not null unique references media on delete cascade,
  primary key (post_id, photo_index)
);

create table polls (
  post_id uuid primary key references posts on delete cascade,
  options text[] not null,
  vote_counts integer[] not null,
  ends_at timestamptz not null
);

create table poll_votes (
  post_id uuid not null references polls on delete cascade,
  user_id uuid not null references users on delete cascade,
  option_index smallint not null,
  primary key (user_id, post_id)
);
create index on poll_votes (post_id, user_id);

create table post_reactions (
  user_id uuid not null references users on delete cascade,
  post_id uuid not null references posts on delete cascade,
  type text not null check (type in ('like', 'bookmark')),
  created_at timestamptz not null,
  primary key (post_id, user_id, type)
);
create index on post_reactions (user_id, type, created_at, post_id);

create table comments (
  id uuid primary key,
  post_id uuid not null references posts on delete cascade,
  author_id uuid not null references users on delete cascade,
  state text not null default 'published' check (state in ('published', 'hidden_by_mod', 'deleted')),
  text text not null,
  created_at timestamptz not null
);
create index on comments (post_id, created_at, id);
create index on comments (author_id, post_id);

-- The comments that a member has reported, and no longer receives.
create table comment_dismissals (
  comment_id uuid not null references comments on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (comment_id, user_id)
);
create index on comment_dismissals (user_id, comment_id);

create function update_like_count() returns trigger language plpgsql as $$
declare
  count_change integer := get_count_change(old.type = 'like', new.type = 'like');
begin
  update posts set like_count = like_count + count_change
  where id = coalesce(new.post_id, old.post_id) and count_change <> 0;
  return null;
end $$;
create trigger update_like_count after insert or delete on post_reactions
for each row execute function update_like_count();

create function update_comment_count() returns trigger language plpgsql as $$
declare
  count_change integer := get_count_change(old.state = 'published', new.state = 'published');
begin
  update posts set comment_count = comment_count + count_change
  where id = coalesce(new.post_id, old.post_id) and count_change <> 0;
  return null;
end $$;
create trigger update_comment_count after insert or delete or update of state on comments
for each row execute function update_comment_count();

create function update_repost_count() returns trigger language plpgsql as $$
declare
  count_change integer := get_count_change(old.state = 'published', new.state = 'published');
begin
  update posts set repost_count = repost_count + count_change
  where id = coalesce(new.quoted_post_id, old.quoted_post_id) and count_change <> 0;
  return null;
end $$;
create trigger update_repost_count after insert or delete or update of state on posts
for each row execute function update_repost_count();

create function update_vote_count() returns trigger language plpgsql as $$
declare
  array_index integer := coalesce(new.option_index, old.option_index) + 1;
begin
  update polls
  set vote_counts[array_index] = vote_counts[array_index] + get_count_change(tg_op = 'DELETE', tg_op = 'INSERT')
  where post_id = coalesce(new.post_id, old.post_id);
  return null;
end $$;
create trigger update_vote_count after insert or delete on poll_votes
for each row execute function update_vote_count();
