-- A letter becomes a row of messages, under the same id, only at delivery. Its chat is opened then too, so no
-- chat query can reveal it early.
create table letters (
  id uuid primary key,
  sender_id uuid not null references users on delete cascade,
  recipient_id uuid not null references users on delete cascade,
  body text not null,
  deliver_at timestamptz not null,
  state text not null,
  created_at timestamptz not null
);
create index on letters (sender_id, deliver_at, id);
create index on letters (recipient_id);
create index on letters (deliver_at) where state = 'queued';
