import { sql } from 'kysely';

const SOURCES = {
  stock_moves: (rows) => `
    select company_id, unnest(array[warehouse_id::text, shelf_id::text, source_type]), date
    from (select distinct company_id, date, warehouse_id, shelf_id, source_type from ${rows}) move`,
  journal_lines: (rows) => `
    select company_id, unnest(array[account_id::text, source_type]), date from ${rows} l,
    lateral (select date, source_type from journal_entries where (company_id, seq) = (l.company_id, l.entry_seq) limit 1) e`,
};

const noteDays = ([table, daysOf]) =>
  sql.raw(`
    insert into posting_days ${daysOf(table)} on conflict do nothing;
    create function note_days_of_${table}() returns trigger language plpgsql as $$
      begin insert into posting_days ${daysOf('added')} on conflict do nothing; return null; end
    $$;
    create trigger note_days after insert on ${table}
      referencing new table as added execute function note_days_of_${table}()`);

export const up = (db) =>
  sql`
    -- The days on which each warehouse, shelf, account and type of document was posted to, so that lists skip the rest.
    create table posting_days (
      company_id uuid not null,
      subject text collate "C" not null,
      date date not null,
      primary key (company_id, subject, date)
    );
    ${sql.join(Object.entries(SOURCES).map(noteDays), sql`;`)};

    -- A product's moves lie far apart in the table, so they are added up from the index alone.
    drop index stock_moves_company_id_product_id_date_seq_warehouse_id_idx;
    create index moves_of_product on stock_moves (company_id, product_id, date, seq, warehouse_id)
      include (shelf_id, kind, qty_base, value);
  `.execute(db);
