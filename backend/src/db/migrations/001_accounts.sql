create table users (
  id uuid primary key,
  provider_id text not null,
  provider_subject text not null,
  handle text collate "C" unique,
  display_name text not null,
  bio text not null default '',
  -- A key of the media table.
  avatar_key uuid,
  app_language text not null default 'en',
  vibe_language text,
  theme_id text not null default 'system',
  memory_enabled boolean not null default false,
  time_zone text not null default 'Asia/Kolkata',
  disabled_push_kinds text[] not null default '{}',
  created_at timestamptz not null,
  unique (provider_id, provider_subject)
);

create table user_keys (
  user_id uuid primary key references users on delete cascade,
  master_key_id text not null,
  wrapped_key bytea not null
);
create index on user_keys (master_key_id);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table refresh_tokens (
  token_hash bytea primary key,
  session_id uuid not null references sessions on delete cascade,
  parent_hash bytea,
  superseded_at timestamptz
);
create index on refresh_tokens (session_id, superseded_at);
create index on refresh_tokens (superseded_at);

-- Keyed by session, so that signing out removes the device token.
create table devices (
  session_id uuid primary key references sessions on delete cascade,
  user_id uuid not null references users on delete cascade,
  token text not null
);
create index on devices (user_id);

-- The columns that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
