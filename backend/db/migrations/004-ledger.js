import { sql } from 'kysely';

// Moves, layers and journal rows have no foreign keys: checking one per row would cost more than the posting itself.
export const up = (db) =>
  sql`
    create table stock_pools (
      company_id uuid not null,
      product_id uuid not null,
      warehouse_id uuid not null,
      qty numeric not null,
      value numeric not null,
      last_date date,
      count_id uuid,
      counted_on date,
      counted_at timestamptz,
      primary key (company_id, product_id, warehouse_id),
      foreign key (company_id, product_id) references products,
      check (qty >= 0 and value >= 0 and (qty > 0 or value = 0))
    ) with (fillfactor = 50);

    create table stock_balances (
      company_id uuid not null,
      product_id uuid not null,
      warehouse_id uuid not null,
      shelf_id uuid not null,
      qty numeric not null check (qty >= 0),
      primary key (company_id, product_id, warehouse_id, shelf_id),
      foreign key (company_id, shelf_id) references shelves
    ) with (fillfactor = 50);

    create table stock_layers (
      company_id uuid not null,
      product_id uuid not null,
      warehouse_id uuid not null,
      date date not null,
      move_seq bigint not null,
      qty numeric not null check (qty > 0),
      primary key (company_id, product_id, warehouse_id, date, move_seq)
    );

    create table stock_moves (
      company_id uuid not null,
      seq bigint not null,
      product_id uuid not null,
      warehouse_id uuid not null,
      shelf_id uuid not null,
      source_id uuid not null,
      posted_at timestamptz not null,
      date date not null,
      kind text not null,
      source_type text not null,
      qty_base numeric not null,
      value numeric not null,
      layers json not null,
      primary key (company_id, seq)
    );
    create index on stock_moves (company_id, product_id, date, seq, warehouse_id);
    create index on stock_moves (company_id, date, seq);
    create index on stock_moves (company_id, source_id);

    create table accounts (
      company_id uuid not null references companies,
      id uuid not null,
      key text,
      code text not null,
      primary key (company_id, id),
      unique (company_id, key),
      unique (company_id, code) deferrable initially deferred
    );

    create table journal_entries (
      company_id uuid not null,
      seq bigint not null,
      id uuid not null,
      source_id uuid not null,
      posted_at timestamptz not null,
      date date not null,
      source_type text not null,
      memo text not null,
      primary key (company_id, seq),
      unique (company_id, id)
    );
    create index on journal_entries (company_id, date, seq);
    create index on journal_entries (company_id, source_id);

    create table journal_lines (
      company_id uuid not null,
      entry_seq bigint not null,
      position int not null,
      account_id uuid not null,
      debit numeric not null,
      credit numeric not null,
      primary key (company_id, entry_seq, position)
    );

    create table supplier_invoices (
      company_id uuid not null,
      id uuid not null,
      seq bigint generated always as identity,
      supplier_id uuid not null,
      receipt_id uuid not null,
      number text not null,
      date date not null,
      due_date date not null,
      amount numeric not null,
      paid numeric not null default 0,
      returned numeric not null default 0,
      credited numeric not null default 0,
      void boolean not null default false,
      balance numeric generated always as (
        case when void then 0 else greatest(amount - paid - returned - credited, 0) end
      ) stored,
      primary key (company_id, id),
      foreign key (company_id, supplier_id) references suppliers
    );
    create index on supplier_invoices (company_id, supplier_id, date, seq);

    create table reconciliations (company_id uuid primary key, result jsonb not null);

    create trigger posted_never_changes before update or delete or truncate on stock_moves
      execute function refuse_change();
    create trigger posted_never_changes before update or delete or truncate on journal_entries
      execute function refuse_change();
    create trigger posted_never_changes before update or delete or truncate on journal_lines
      execute function refuse_change();
    create trigger posted_never_changes
      before update of amount, supplier_id, receipt_id, date or delete or truncate on supplier_invoices
      execute function refuse_change();
  `.execute(db);
