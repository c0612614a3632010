create table follows (
  follower_id uuid not null references users on delete cascade,
  followee_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (follower_id, followee_id),
  check (follower_id <> followee_id)
);
create index on follows (follower_id, created_at, followee_id);
create index on follows (followee_id, created_at, follower_id);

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
