create table follows (
  follower_id uuid not null references users on delete cascade,
  followee_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (follower_id, followee_id),
  check (follower_id <> followee_id)
);
create index on follows (follower_id, created_at, followee_id);
create index on follows (followee_id, created_at, follower_id);

create table follow_counts (
  user_id uuid primary key references users on delete cascade,
  follower_count integer not null,
  following_count integer not null
);

-- Triggers keep the counters, because an account deletion removes rows by cascade, past every service.
-- `old` is null in an insert and `new` is null in a delete.
create function get_count_change(was_counted boolean, is_counted boolean) returns integer
language sql immutable
return (is_counted is true)::integer - (was_counted is true)::integer;

-- Reading `users` skips an account that is being deleted. The order prevents a deadlock between two follows.
create function update_follow_counts() returns trigger language plpgsql as $$
declare
  follow follows := coalesce(new, old);
  count_change integer := get_count_change(tg_op = 'DELETE', tg_op = 'INSERT');
begin
  insert into follow_counts (user_id, follower_count, following_count)
  select id, count_change * (id = follow.followee_id)::integer, count_change * (id = follow.follower_id)::integer
  from users where id in (follow.follower_id, follow.followee_id) order by id
  on conflict (user_id) do update set
    follower_count = follow_counts.follower_count + excluded.follower_count,
    following_count = follow_counts.following_count + excluded.following_count;
  return null;
end $$;
create trigger update_follow_counts after insert or delete on follows
for each row execute function update_follow_counts();

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocker_id, created_at, blocked_id);
create index on blocks (blocked_id, blocker_id);

-- A block works in both directions.
create view blocked_pairs (user_id, other_user_id) as
  select blocker_id, blocked_id from blocks union all select blocked_id, blocker_id from blocks;
