import { sql } from 'kysely';

export const up = (db) =>
  sql`
    create function refuse_change() returns trigger language plpgsql as $$
      begin raise exception 'Posted rows in % never change', tg_table_name; end
    $$;

    create table documents (
      company_id uuid not null references companies,
      id uuid not null,
      seq bigint generated always as identity,
      entity text collate "C" not null,
      number text,
      status text collate "C" not null,
      date date not null,
      details jsonb not null,
      lines json,
      line_count int not null,
      results jsonb not null default '{}',
      line_results json,
      history jsonb not null default '[]',
      reversal_of_id uuid,
      reversed_by_id uuid,
      version int not null default 1,
      fingerprint text,
      created_by uuid not null,
      created_at timestamptz not null,
      posted_by uuid,
      posted_at timestamptz,
      primary key (company_id, id)
    );
    create index on documents (company_id, entity, date, seq);
    create index on documents (company_id, entity, status, date, seq);

    create trigger posted_never_changes
      before update of date, details, lines, line_count, posted_by, posted_at, number or delete on documents
      for each row when (old.posted_at is not null) execute function refuse_change();

    create table counters (
      company_id uuid not null references companies,
      doc_type text not null,
      year int not null,
      next int not null,
      primary key (company_id, doc_type, year)
    );
  `.execute(db);
