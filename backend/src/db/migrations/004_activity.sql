create table activities (
  id uuid primary key,
  recipient_id uuid not null references users on delete cascade,
  actor_id uuid references users on delete cascade,
  kind text not null,
  target_id uuid not null,
  target_type text,
  post_id uuid,
  is_read boolean not null default false,
  -- An undone like or follow keeps its row, so that repeating it does not notify again.
  is_withdrawn boolean not null default false,
  created_at timestamptz not null,
  unique nulls not distinct (target_id, kind, actor_id, recipient_id)
);
create index on activities (recipient_id, created_at, id);
create index on activities (recipient_id, created_at) where not is_read;
create index on activities (actor_id);
create index on activities (post_id);
