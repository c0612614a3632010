create table communities (
  id uuid primary key,
  name text not null,
  description text not null,
  owner_id uuid references users on delete set null,
  created_at timestamptz not null,
  search_vector tsvector not null
);
create index on communities (owner_id);
create index on communities (created_at, id);
create index on communities using gin (search_vector) with (fastupdate = off);

create table community_members (
  community_id uuid not null references communities on delete cascade,
  user_id uuid not null references users on delete cascade,
  role text not null,
  status text not null,
  status_changed_at timestamptz not null,
  primary key (community_id, user_id),
  check (role = 'member' or status = 'approved')
);
create index on community_members (user_id);
create index on community_members (community_id) where role = 'admin';
-- The order of the member list.
create index on community_members (
  community_id, status, array_position(array['admin', 'moderator', 'member'], role), status_changed_at, user_id
);
