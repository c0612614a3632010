-- A search segment is a run of consecutive rows whose terms are indexed separately. See db/segmentSearch.ts.
create function assign_search_segment(row_numbers regclass) returns integer language sql
return nextval(row_numbers) / 8192;

create function get_segment_terms(segment integer, terms tsvector) returns tsvector language sql immutable
return array_to_tsvector(array(select segment::text || ' ' || term from unnest(tsvector_to_array(terms)) as term));

create sequence post_numbers;
alter table posts add search_segment integer not null default assign_search_segment('post_numbers');
create index on posts (search_segment);
-- With a pending list, every search would also scan the newest unmerged entries.
create index on posts using gin (get_segment_terms(search_segment, search_vector)) with (fastupdate = off);

create table user_search_vectors (
  user_id uuid primary key references users on delete cascade,
  search_vector tsvector not null
);
create index on user_search_vectors using gin (search_vector) with (fastupdate = off);

-- Holds published posts only.
create table post_hashtags (
  post_id uuid not null references posts on delete cascade,
  hashtag text collate "C" not null,
  created_at timestamptz not null,
  author_id uuid not null references users on delete cascade,
  primary key (post_id, hashtag)
);
create index on post_hashtags (hashtag, created_at, post_id);
create index on post_hashtags (created_at);
create index on post_hashtags (author_id);

create table hashtags (
  name text collate "C" primary key,
  post_count integer not null
);

create function update_hashtag_post_count() returns trigger language plpgsql as $$
begin
  insert into hashtags (name, post_count)
  values (coalesce(new.hashtag, old.hashtag), get_count_change(tg_op = 'DELETE', tg_op = 'INSERT'))
  on conflict (name) do update set post_count = hashtags.post_count + excluded.post_count;
  return null;
end $$;
create trigger update_hashtag_post_count after insert or delete on post_hashtags
for each row execute function update_hashtag_post_count();
