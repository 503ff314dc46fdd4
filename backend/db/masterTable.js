import { sql } from 'kysely';

/** What every master list's table has. Released migrations use this, so it never changes. */
export const MASTER_COLUMNS = sql`
  company_id uuid not null references companies,
  id uuid not null,
  sort_key text collate "C" not null,
  search_text text not null,
  version int not null default 1,
  fingerprint text,
  created_at timestamptz not null default now(),
  primary key (company_id, id),
  unique (company_id, sort_key)
`;
