import { sql } from 'kysely';
import { MASTER_COLUMNS } from '../masterTable.js';

export const up = (db) =>
  sql`
    create table price_lists (${MASTER_COLUMNS}, name text not null, items jsonb not null);

    alter table supplier_invoices
      add excess numeric generated always as (greatest(paid + returned - amount, 0)) stored;

    -- The credit that is left once all of a supplier's invoices are settled.
    create table supplier_credits (
      company_id uuid not null,
      supplier_id uuid not null,
      amount numeric not null check (amount >= 0),
      primary key (company_id, supplier_id),
      foreign key (company_id, supplier_id) references suppliers
    );

    create index open_invoices on supplier_invoices (company_id, supplier_id, date, seq) where balance > 0;
    create index credited_invoices on supplier_invoices (company_id, supplier_id, date, seq) where credited > 0;
    create index on supplier_invoices (company_id, date, seq);
  `.execute(db);
