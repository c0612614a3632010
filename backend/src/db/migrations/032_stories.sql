create table stories (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  -- The prompt and the text.
  ciphertext bytea not null,
  created_at timestamptz not null
);
create index on stories (user_id, created_at, id);

alter table stories enable row level security, force row level security;
create policy owner_only on stories using (user_id = nullif(current_setting('app.user_id', true), '')::uuid);
