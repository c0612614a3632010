create table vibe_actions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  thread_id uuid not null references vibe_threads on delete cascade,
  -- The message that asked for this draft or for its latest revision. The card appears in its answer.
  question_id uuid not null unique references vibe_messages on delete cascade,
  type text not null check (type in ('post', 'poll', 'message', 'multi_send', 'letter', 'image')),
  state text not null check (state in ('drafted', 'confirmed', 'executed', 'cancelled', 'failed')),
  revision integer not null,
  ciphertext bytea not null,
  error_code text,
  media_key uuid references media on delete set null,
  -- In real time. An action that is still confirmed after this time was interrupted, and counts as failed.
  lease_expires_at timestamptz
);
create index on vibe_actions (user_id);
create index on vibe_actions (thread_id);
create index on vibe_actions (media_key) where media_key is not null;

-- One row for each member who matches a name in the draft. The names themselves are in the ciphertext.
create table vibe_action_recipients (
  action_id uuid not null references vibe_actions on delete cascade,
  user_id uuid not null references users on delete cascade,
  name_index integer not null,
  position integer not null,
  recipient_id uuid not null references users on delete cascade,
  is_selected boolean not null,
  -- Set once the message has gone to this recipient.
  conversation_id uuid,
  error_code text,
  primary key (action_id, name_index, position)
);
create index on vibe_action_recipients (user_id);
create index on vibe_action_recipients (recipient_id);

alter table vibe_actions enable row level security, force row level security;
create policy owner_only on vibe_actions using (user_id = nullif(current_setting('app.user_id', true), '')::uuid);

alter table vibe_action_recipients enable row level security, force row level security;
create policy owner_only on vibe_action_recipients using (user_id = nullif(current_setting('app.user_id', true), '')::uuid);
