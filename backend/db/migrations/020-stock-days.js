import { sql } from 'kysely';

const addUp = (moves) => sql`
  insert into stock_days as d
  select company_id, date, warehouse_id, sum(greatest(value, 0)), sum(greatest(-value, 0))
  from ${sql.table(moves)} group by 1, 2, 3
  on conflict (company_id, date, warehouse_id) do update
    set in_value = d.in_value + excluded.in_value, out_value = d.out_value + excluded.out_value`;

// Each day's moves added up, so that a report's totals cost the same however many moves there are.
export const up = (db) =>
  sql`
    create table stock_days (
      company_id uuid not null,
      date date not null,
      warehouse_id uuid not null,
      in_value numeric not null,
      out_value numeric not null,
      primary key (company_id, date, warehouse_id)
    ) with (fillfactor = 50);
    ${addUp('stock_moves')};

    create function add_to_stock_days() returns trigger language plpgsql as $$
      begin ${addUp('new_moves')}; return null; end
    $$;
    create trigger add_to_stock_days after insert on stock_moves
      referencing new table as new_moves execute function add_to_stock_days();
  `.execute(db);
