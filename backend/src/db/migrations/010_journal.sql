-- Tables without a policy hold ids, owners, dates and schedules, which the 403 check and the scheduler need.

-- Every journal write locks this row and increments change_number, so a member's changes commit in that order.
create table journals (
  user_id uuid primary key references users on delete cascade,
  change_number bigint not null,
  erased_change_number bigint not null default 0,
  ai_enabled boolean not null,
  vibe_access_enabled boolean not null,
  has_seen_ai_notice boolean not null
);

-- The client id of each applied write. A row outlives its message as a tombstone, so a late retry changes nothing.
create table journal_write_ids (
  id uuid primary key,
  user_id uuid not null references users on delete cascade
);
create index on journal_write_ids (user_id);

create table journal_entries (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  local_date date not null,
  change_number bigint not null,
  has_messages boolean not null default false,
  has_mood boolean not null default false,
  unique (user_id, local_date)
);
create index on journal_entries (user_id, change_number);
-- Lets the streak read only an index.
create index on journal_entries (user_id, local_date) where has_messages;

create table journal_recap_weeks (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  week_start date not null,
  status text not null default 'none' check (status in ('none', 'writing', 'ready', 'failed')),
  -- Incremented when the week's text changes, so that a recap of older text is never stored.
  revision integer not null default 0,
  -- The recap is due at 06:00 on this day, in the time zone that the account has then.
  due_date date,
  attempt_count integer not null default 0,
  retry_at timestamptz,
  -- The first recap of a week sends a push; a rewritten one does not.
  is_announced boolean not null default false,
  change_number bigint not null default 0,
  unique (user_id, week_start)
);
create index on journal_recap_weeks (user_id, change_number);
create index on journal_recap_weeks (due_date) where due_date is not null;

-- Cover objects that no recap uses. A row stays until its object has been deleted.
create table journal_cover_purges (
  cover_key uuid primary key,
  user_id uuid not null references users on delete cascade,
  purge_at timestamptz not null
);
create index on journal_cover_purges (user_id);

-- Content tables.

create table journal_messages (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  entry_id uuid not null references journal_entries on delete cascade,
  -- Set on a companion reply.
  reply_to_id uuid references journal_messages on delete cascade,
  ciphertext bytea not null,
  written_at timestamptz not null,
  edited_at timestamptz
);
create index on journal_messages (user_id, entry_id);
create index on journal_messages (entry_id);
create unique index on journal_messages (reply_to_id) where reply_to_id is not null;

create table journal_reply_leases (
  message_id uuid primary key references journal_messages on delete cascade,
  expires_at timestamptz not null
);

create table journal_moods (
  entry_id uuid primary key references journal_entries on delete cascade,
  user_id uuid not null references users on delete cascade,
  -- Null after the mood was removed; chosen_at then keeps an older choice from restoring it.
  ciphertext bytea,
  chosen_at timestamptz not null
);
create index on journal_moods (user_id, entry_id);

create table journal_recaps (
  id uuid primary key references journal_recap_weeks on delete cascade,
  user_id uuid not null references users on delete cascade,
  revision integer not null,
  ciphertext bytea not null,
  cover_key uuid,
  created_at timestamptz not null
);
create index on journal_recaps (user_id, id);

create table journal_access_records (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  purpose text not null check (purpose in ('reply', 'recap', 'vibe')),
  local_dates text[] not null,
  created_at timestamptz not null
);
create index on journal_access_records (user_id, created_at, id);

do $$
declare
  table_name text;
begin
  foreach table_name in array array['journal_messages', 'journal_moods', 'journal_recaps', 'journal_access_records'] loop
    execute format('alter table %I enable row level security, force row level security', table_name);
    execute format(
      $policy$create policy owner_only on %I using (user_id = nullif(current_setting('app.user_id', true), '')::uuid)$policy$,
      table_name
    );
  end loop;
end $$;
