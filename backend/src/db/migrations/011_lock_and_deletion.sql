create table app_locks (
  user_id uuid primary key references users on delete cascade,
  pin_id uuid not null,
  -- Six digits are too few for a hash alone to protect, so it is encrypted under the user's data key.
  encrypted_pin_hash bytea not null,
  failed_attempt_count integer not null,
  retry_at timestamptz,
  reset_at timestamptz
);
create index on app_locks (reset_at) where reset_at is not null;

-- Deletions that have started. There is no foreign key, because a row outlives its user until the files are gone.
create table account_deletions (
  user_id uuid primary key,
  -- Until this time, a signed URL can still add a file.
  uploads_expire_at timestamptz not null
);
