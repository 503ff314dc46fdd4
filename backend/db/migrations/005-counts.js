import { sql } from 'kysely';

// A count's header is a document. A line's state is worked out from its entries and the moves, never stored.
export const up = (db) =>
  sql`
    create table count_lines (
      company_id uuid not null,
      count_id uuid not null,
      product_id uuid not null,
      shelf_id uuid not null,
      system_qty numeric not null,
      revision int not null,
      note text,
      unit_cost numeric,
      value numeric,
      shelved_qty numeric,
      primary key (company_id, count_id, product_id, shelf_id)
    );

    create table count_entries (
      company_id uuid not null,
      id uuid not null,
      seq bigint generated always as identity,
      count_id uuid not null,
      product_id uuid not null,
      shelf_id uuid not null,
      kind text not null,
      qty numeric check (qty >= 0),
      counted_by uuid not null,
      counted_at timestamptz not null,
      claimed_at timestamptz,
      received_at timestamptz not null,
      fingerprint text,
      primary key (company_id, id)
    );
    create index on count_entries (company_id, count_id, product_id, shelf_id);

    create trigger posted_never_changes before update of system_qty or delete or truncate on count_lines
      execute function refuse_change();
    create trigger posted_never_changes before update or delete or truncate on count_entries
      execute function refuse_change();
  `.execute(db);
