create table reports (
  id uuid primary key,
  reporter_id uuid not null references users on delete cascade,
  -- Null for AI output.
  author_id uuid references users on delete cascade,
  target_type text not null,
  target_id uuid not null,
  reason text not null,
  note text not null,
  -- The reported text, under the reporter's data key: its source may be encrypted too.
  text_ciphertext bytea not null,
  media_keys uuid[] not null,
  status text not null default 'open',
  moderator_id uuid references users on delete set null,
  resolved_at timestamptz,
  created_at timestamptz not null
);
create unique index on reports (target_id, target_type, reporter_id) where status = 'open';
create index on reports (status, created_at, id);
create index on reports (reporter_id);
create index on reports (author_id);
create index on reports (moderator_id);
