create table conversations (
  id uuid primary key,
  type text not null,
  name text,
  community_id uuid references communities on delete cascade,
  -- The members of a direct chat, in ascending order. They are equal in a member's chat with themselves.
  first_user_id uuid references users on delete cascade,
  second_user_id uuid references users on delete cascade,
  last_sequence_number integer not null default 0,
  -- Counts changes to messages that were already sent.
  revision integer not null default 0,
  -- The last revision that deleted message rows. A copy older than it cannot be updated from changes.
  reset_revision integer not null default 0,
  -- Not indexed: every message updates it, and an index would prevent heap-only updates.
  last_activity_at timestamptz not null,
  created_at timestamptz not null,
  unique (first_user_id, second_user_id),
  check (first_user_id <= second_user_id)
) with (fillfactor = 70);
create index on conversations (second_user_id);
create index on conversations (community_id);

create table conversation_members (
  conversation_id uuid not null references conversations on delete cascade,
  user_id uuid not null references users on delete cascade,
  role text not null,
  is_muted boolean not null default false,
  -- The member can read only the messages after this one.
  history_start_sequence_number integer not null default 0,
  delivered_sequence_number integer not null default 0,
  read_sequence_number integer not null default 0,
  joined_at timestamptz not null,
  primary key (conversation_id, user_id)
) with (fillfactor = 70);
create index on conversation_members (user_id, conversation_id);

-- The thresholds delay statistics until an index scan is cheapest. A statement that was prepared while the table was
-- known to be tiny would keep its sequential scan through a burst of messages.
create table messages (
  id uuid primary key,
  conversation_id uuid not null references conversations on delete cascade,
  sequence_number integer not null,
  sender_id uuid not null references users on delete cascade,
  kind text not null,
  body text,
  media_key uuid references media on delete set null,
  waveform smallint[],
  view_once_state text,
  written_at timestamptz,
  deleted_by text,
  -- The conversation's revision at this message's last change.
  revision integer,
  created_at timestamptz not null,
  unique (conversation_id, sequence_number)
) with (autovacuum_analyze_threshold = 1000, autovacuum_vacuum_threshold = 1000);
create index on messages (sender_id);
create index on messages (media_key) where media_key is not null;
create index on messages (conversation_id, revision) where revision is not null;
create index on messages (created_at) where view_once_state = 'unopened';

create table view_once_recipients (
  message_id uuid not null references messages on delete cascade,
  user_id uuid not null references users on delete cascade,
  view_id uuid,
  opened_at timestamptz,
  is_closed boolean not null default false,
  primary key (message_id, user_id)
);
create index on view_once_recipients (user_id, message_id);
