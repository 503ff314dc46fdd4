import { sql } from 'kysely';

const forgetAfter = (event, rows) =>
  sql.raw(`create trigger forget_low_stock_after_${event} after ${event} on products
    referencing ${rows} table as changed execute function forget_low_stock()`);

// How many products were low as of one move. Any change to the products starts a new edition, with no count yet.
export const up = (db) =>
  sql`
    create table low_stock_counts (
      company_id uuid primary key,
      edition bigint not null default 1,
      up_to_seq bigint,
      count int
    );

    create function forget_low_stock() returns trigger language plpgsql as $$
      begin
        insert into low_stock_counts as kept select distinct company_id from changed
        on conflict (company_id) do update set edition = kept.edition + 1, count = null;
        return null;
      end
    $$;
    ${forgetAfter('insert', 'new')};
    ${forgetAfter('update', 'new')};
    ${forgetAfter('delete', 'old')};
  `.execute(db);
