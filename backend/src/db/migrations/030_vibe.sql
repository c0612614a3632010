create table vibe_threads (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  mode text not null check (mode in ('friend', 'mentor')),
  title_ciphertext bytea not null,
  updated_at timestamptz not null
);
create index on vibe_threads (user_id, updated_at, id);

create table vibe_messages (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  thread_id uuid not null references vibe_threads on delete cascade,
  -- A question has an even position and its answer the next one, which a retried answer takes over.
  position integer not null,
  ciphertext bytea not null,
  created_at timestamptz not null,
  -- The remaining columns apply to answers.
  question_id uuid unique references vibe_messages on delete cascade,
  state text check (state in ('streaming', 'complete', 'stopped', 'blocked', 'failed')),
  -- In real time. The process that writes the answer renews it, so an expired lease means that it has crashed.
  lease_expires_at timestamptz,
  is_stop_requested boolean not null default false,
  unique (thread_id, position),
  check ((question_id is null) = (state is null))
);
create index on vibe_messages (user_id, thread_id, position);

-- The journal days whose text was in an answer's context, directly or through an earlier answer.
create table vibe_answer_journal_days (
  answer_id uuid not null references vibe_messages on delete cascade,
  user_id uuid not null references users on delete cascade,
  local_date date not null,
  primary key (answer_id, local_date)
);
create index on vibe_answer_journal_days (user_id, local_date);

create table vibe_answer_people (
  answer_id uuid not null references vibe_messages on delete cascade,
  user_id uuid not null references users on delete cascade,
  person_id uuid not null references users on delete cascade,
  position integer not null,
  primary key (answer_id, position)
);
create index on vibe_answer_people (user_id);
create index on vibe_answer_people (person_id);

create table memories (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  -- The answer that shows "Saved to memory". It holds no copy of the text, so deleting the memory removes it there.
  answer_id uuid references vibe_messages on delete set null,
  ciphertext bytea not null,
  created_at timestamptz not null
);
create index on memories (user_id, created_at, id);
create index on memories (answer_id);

do $$
declare
  table_name text;
begin
  foreach table_name in array array['vibe_threads', 'vibe_messages', 'vibe_answer_journal_days', 'vibe_answer_people', 'memories'] loop
    execute format('alter table %I enable row level security, force row level security', table_name);
    execute format(
      $policy$create policy owner_only on %I using (user_id = nullif(current_setting('app.user_id', true), '')::uuid)$policy$,
      table_name
    );
  end loop;
end $$;
