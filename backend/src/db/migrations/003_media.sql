create table media (
  key uuid primary key,
  owner_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('photo', 'voice')),
  is_processed boolean not null default false,
  -- The post, message, status or other record that uses the media; null until it is attached.
  record_id uuid,
  is_private boolean not null default false,
  ai_generated boolean not null default false,
  width integer not null default 0,
  height integer not null default 0,
  thumbhash text not null default '',
  alt_text text not null default '',
  duration_ms integer not null default 0,
  -- Null while a record keeps the media.
  purge_at timestamptz,
  created_at timestamptz not null
);
create index on media (owner_id, record_id);
create index on media (purge_at) where purge_at is not null;
