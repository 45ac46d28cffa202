export const erasedTerms = `
-- Digests of erased names, emails and vehicle registrations, used to redact writes that arrive late.
create table erased_terms (
  kind text not null check (kind in ('full_name', 'one_word_name', 'email', 'registration')),
  length integer not null,
  checksum integer not null,
  hash text not null,
  expires_at timestamptz not null
);
`;
