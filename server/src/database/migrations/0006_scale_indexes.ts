export const scaleIndexes = `
-- A first pull finds the records outside the archive through these, without reading the archive.
create index on projects (closed_at);
create index on reports (stamp) where status <> 'submitted';
create index on expenses (stamp) where status <> 'approved';
create index on timesheets (stamp) where status not in ('customer_signed', 'void');

-- An erasure searches the history in stamp ranges.
create index on history (stamp);
`;
