create sequence community_numbers;
create table communities (
  id uuid primary key,
  name text not null,
  description text not null,
  owner_id uuid references users on delete set null,
  created_at timestamptz not null,
  search_vector tsvector not null,
  search_segment integer not null default assign_search_segment('community_numbers'),
  member_count integer not null default 0,
  pending_request_count integer not null default 0
);
create index on communities (owner_id);
create index on communities (created_at, id);
create index on communities (search_segment);
create index on communities using gin (get_segment_terms(search_segment, search_vector)) with (fastupdate = off);

create table community_members (
  community_id uuid not null references communities on delete cascade,
  user_id uuid not null references users on delete cascade,
  role text not null,
  status text not null,
  status_changed_at timestamptz not null,
  primary key (community_id, user_id),
  check (role = 'member' or status = 'approved')
);
create index on community_members (user_id, community_id);
create index on community_members (community_id) where role = 'admin';
-- The order of the member list.
create index on community_members (
  community_id, status, array_position(array['admin', 'moderator', 'member'], role), status_changed_at, user_id
);

create function update_community_counts() returns trigger language plpgsql as $$
begin
  update communities set
    member_count = member_count + get_count_change(old.status = 'approved', new.status = 'approved'),
    pending_request_count = pending_request_count + get_count_change(old.status = 'pending', new.status = 'pending')
  where id = coalesce(new.community_id, old.community_id);
  return null;
end $$;
create trigger update_community_counts after insert or delete or update of status on community_members
for each row execute function update_community_counts();
