// Unique rules are deferrable so that they are checked once a whole statement has run: one statement
// stores many writes, and a later one may take the code or the day that an earlier one gave up.
export const records = `
create domain record_id as text collate "C" check (length(value) between 1 and 64);

create table users (
  id record_id primary key,
  stamp bigint not null,
  version integer not null check (version > 0),
  updated_at timestamptz not null,
  name text not null,
  email text unique deferrable,
  role text not null check (role in ('engineer', 'manager', 'admin', 'none')),
  active boolean not null,
  created_at timestamptz not null,
  must_change_password boolean not null,
  constraint users_erased_are_inactive check (email is not null or not active)
);
create index on users (stamp);

create domain project_status as text
  check (value in ('planned', 'active', 'on_hold', 'completed', 'cancelled'));

create table projects (
  id record_id primary key,
  stamp bigint not null,
  version integer not null check (version > 0),
  updated_at timestamptz not null,
  code text not null,
  -- Lower-cased by the server, since lower() depends on the database's locale.
  folded_code text not null unique deferrable,
  name text not null,
  client text not null,
  site text not null,
  location text not null,
  start_date date not null,
  end_date date,
  status project_status not null,
  created_by record_id not null references users,
  closed_at timestamptz,
  closed_version integer,
  constraint projects_end_follows_start check (end_date >= start_date),
  constraint projects_closing_is_dated
    check ((closed_at is not null) = (status in ('completed', 'cancelled')))
);
create index on projects (stamp);

create table assignments (
  project_id record_id not null references projects,
  user_id record_id not null references users,
  position integer not null,
  primary key (project_id, user_id) deferrable
);
create index on assignments (user_id, project_id);

create table status_changes (
  id record_id primary key,
  stamp bigint not null,
  version integer not null check (version > 0),
  updated_at timestamptz not null,
  project_id record_id not null references projects,
  "from" project_status not null,
  "to" project_status not null,
  by_user_id record_id not null references users,
  at timestamptz not null
);
create index on status_changes (stamp);
create index on status_changes (project_id, stamp);

create table reports (
  id record_id primary key,
  stamp bigint not null,
  version integer not null check (version > 0),
  updated_at timestamptz not null,
  project_id record_id not null references projects,
  project_code text not null,
  author_id record_id not null references users,
  date date not null,
  description text not null,
  work_summary text not null,
  recommendations text not null,
  hours numeric(4, 2) not null check (hours between 0 and 24),
  conditions text,
  status text not null check (status in ('draft', 'submitted', 'reopened')),
  submitted_at timestamptz,
  arrived_late boolean not null,
  constraint reports_one_a_day unique (author_id, project_id, date) deferrable
);
create index on reports (stamp);
create index on reports (project_id, stamp);

create table expenses (
  id record_id primary key,
  stamp bigint not null,
  version integer not null check (version > 0),
  updated_at timestamptz not null,
  project_id record_id not null references projects,
  project_code text not null,
  user_id record_id not null references users,
  date date not null,
  category text not null
    check (category in ('travel', 'materials', 'accommodation', 'meals', 'fuel', 'other')),
  amount numeric not null check (amount > 0 and amount <= 100000),
  currency text not null check (length(currency) = 3),
  description text not null,
  paid_with text not null check (paid_with in ('own', 'credit_card', 'petrol_card')),
  receipt_keys text[] not null,
  status text not null check (status in ('draft', 'submitted', 'approved', 'rejected')),
  submitted_at timestamptz,
  reviewer_id record_id references users,
  reject_reason text,
  arrived_late boolean not null,
  constraint expenses_reviewed_by_another check (reviewer_id <> user_id),
  constraint expenses_rejection_has_reason check ((status = 'rejected') = (reject_reason is not null))
);
create index on expenses (stamp);
create index on expenses (project_id, stamp);
create index on expenses (user_id, stamp);

create table card_applications (
  id record_id primary key,
  stamp bigint not null,
  version integer not null check (version > 0),
  updated_at timestamptz not null,
  user_id record_id not null references users,
  type text not null check (type in ('credit', 'petrol')),
  requested_limit numeric not null check (requested_limit > 0),
  justification text not null,
  project_id record_id references projects,
  vehicle_reg text,
  status text not null
    check (status in ('submitted', 'under_review', 'approved', 'rejected', 'issued', 'cancelled')),
  last4 text check (last4 ~ '^[0-9]{4}$'),
  admin_note text,
  constraint card_applications_one_open exclude (user_id with =, type with =)
    where (status in ('submitted', 'under_review', 'approved')) deferrable
);
create index on card_applications (stamp);
create index on card_applications (user_id, stamp);

create table timesheets (
  id record_id primary key,
  stamp bigint not null,
  version integer not null check (version > 0),
  updated_at timestamptz not null,
  project_id record_id not null references projects,
  owner_id record_id not null references users,
  -- The heading and entries are the document's own copies, hashed and signed as a whole.
  heading json not null,
  entries json not null,
  client_reference text,
  period_start date not null,
  period_end date not null,
  work_summary text not null,
  total_hours numeric(7, 2) not null,
  content_hash text not null,
  revision integer not null check (revision > 0),
  status text not null
    check (status in ('draft', 'prepared', 'approved', 'customer_signed', 'void')),
  status_reason text,
  pdf_key text,
  report_ids text[] not null,
  json_length integer not null,
  constraint timesheets_end_follows_start check (period_end >= period_start),
  constraint timesheets_pdf_is_final check (pdf_key is null or status = 'customer_signed')
);
create index on timesheets (stamp);
create index on timesheets (project_id, stamp);
create index on timesheets using gin (report_ids);

create table signatures (
  id record_id primary key,
  stamp bigint not null,
  version integer not null check (version > 0),
  updated_at timestamptz not null,
  timesheet_id record_id not null references timesheets,
  project_id record_id not null references projects,
  revision integer not null,
  content_hash text not null,
  role text not null check (role in ('prepared_by', 'approved_by', 'customer')),
  signer_name text not null,
  signer_title text,
  signer_user_id record_id references users,
  captured_by_id record_id not null references users,
  image_key text not null,
  signed_at timestamptz not null,
  constraint signatures_one_a_role unique (timesheet_id, role) deferrable,
  constraint signatures_customer_has_no_account check ((role = 'customer') = (signer_user_id is null))
);
create index on signatures (stamp);
create index on signatures (project_id, stamp);

create table deletion_requests (
  id record_id primary key,
  stamp bigint not null,
  version integer not null check (version > 0),
  updated_at timestamptz not null,
  user_id record_id not null unique references users,
  requested_at timestamptz not null,
  status text not null check (status in ('open', 'done'))
);
create index on deletion_requests (stamp);
`;
