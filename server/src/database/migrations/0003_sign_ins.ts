export const signIns = `
create table passwords (
  user_id record_id primary key references users,
  hash text not null,
  -- Set on a temporary password.
  expires_at timestamptz
);

create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  user_id record_id not null references users
);
create index on sign_ins (user_id);

create table tokens (
  hash text collate "C" primary key,
  sign_in_id uuid not null references sign_ins on delete cascade,
  kind text not null check (kind in ('access', 'refresh')),
  -- The refresh token that was traded for this one.
  predecessor_hash text collate "C",
  expires_at timestamptz not null
);
create index on tokens (sign_in_id);

create table password_tries (
  email_hash text not null,
  address text not null,
  tries integer not null,
  expires_at timestamptz not null,
  primary key (email_hash, address)
);

create table activity (
  user_id record_id primary key references users,
  last_synced_at timestamptz not null
);
`;
