export const sync = `
-- Every write locks this row first and moves it last, so stamps are committed in order.
create table clock (
  only_row boolean primary key default true check (only_row),
  stamp bigint not null default 0,
  latest jsonb not null default '{}',
  epoch text not null default left(gen_random_uuid()::text, 8)
);
insert into clock default values;

-- Every version of every record, the present one included.
create table history (
  entity text collate "C" not null,
  record_id record_id not null,
  stamp bigint not null,
  at timestamptz not null,
  by_user_id record_id references users,
  event text not null,
  record json not null,
  signatures json,
  primary key (record_id, entity, stamp)
);

-- A record that has left an audience: deleted for good, or moved to another project.
create table tombstones (
  entity text collate "C" not null,
  stamp bigint not null,
  record_id record_id not null,
  cause text not null check (cause in ('deleted', 'moved')),
  project_id record_id references projects,
  audience_owner_id record_id references users,
  audience_project_id record_id references projects,
  primary key (entity, stamp)
);
create index on tombstones (record_id, entity);

-- A hash of each write's user, record and idempotency key, with where it left the clock.
create table replays (
  fingerprint text collate "C" primary key,
  stamp bigint not null,
  won_conflict boolean not null
);
`;
