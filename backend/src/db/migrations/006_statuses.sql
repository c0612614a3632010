create table statuses (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  kind text not null,
  text text not null,
  attribution text not null,
  background text not null,
  media_key uuid references media on delete cascade,
  highlighted boolean not null,
  highlight_title text not null,
  expires_at timestamptz not null,
  created_at timestamptz not null,
  -- The author's own view is not counted.
  view_count integer not null default 0
);
create index on statuses (author_id, expires_at);
create index on statuses (author_id, created_at, id) where highlighted;
create index on statuses (expires_at) where not highlighted;
create index on statuses (media_key);

create table status_views (
  status_id uuid not null references statuses on delete cascade,
  viewer_id uuid not null references users on delete cascade,
  -- A status that the viewer reported is hidden from them.
  is_reported boolean not null,
  primary key (status_id, viewer_id)
);
create index on status_views (viewer_id, status_id);

create function update_status_view_count() returns trigger language plpgsql as $$
begin
  update statuses set view_count = view_count + get_count_change(tg_op = 'DELETE', tg_op = 'INSERT')
  where id = coalesce(new.status_id, old.status_id) and author_id <> coalesce(new.viewer_id, old.viewer_id);
  return null;
end $$;
create trigger update_status_view_count after insert or delete on status_views
for each row execute function update_status_view_count();
