export const media = `
create table media (
  key text primary key check (key ~ '^[0-9a-f]{64}[.](jpg|png|pdf)$'),
  size integer not null check (size > 0),
  thumbnail bytea
);

-- In pieces, so that neither an upload nor a download holds a whole file in memory.
create table media_chunks (
  key text not null references media on delete cascade,
  start integer not null,
  bytes bytea not null,
  primary key (key, start)
);
-- These formats are compressed already.
alter table media_chunks alter bytes set storage external;

create table uploads (
  key text not null references media on delete cascade,
  user_id record_id not null references users,
  uploaded_at timestamptz not null,
  -- One more for each upload, and one fewer for each record that then takes the file.
  awaited_records integer not null check (awaited_records >= 0),
  primary key (key, user_id)
);

-- The files that a record refers to, in its present version or in its history.
create table attachments (
  entity text collate "C" not null,
  record_id record_id not null,
  key text not null references media,
  audience_owner_id record_id references users,
  audience_project_id record_id references projects,
  -- When an edit took the file off a draft.
  dropped_at timestamptz,
  primary key (record_id, entity, key)
);
create index on attachments (key);
`;
