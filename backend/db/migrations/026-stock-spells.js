import { sql } from 'kysely';

export const FILL_STOCK_SPELLS = sql`
  insert into stock_spells
  select company_id, product_id, warehouse_id,
    range_agg(daterange(date, case when held > 0 or next_date - date <= 7 then next_date else date + 1 end))
  from (
    select company_id, product_id, warehouse_id, date, sum(sum(qty_base)) over pool as held, lead(date) over pool as next_date
    from stock_moves group by 1, 2, 3, 4
    window pool as (partition by company_id, product_id, warehouse_id order by date)) daily
  group by 1, 2, 3`;

// Every day on which a warehouse held a product at any time, and perhaps some more.
export const up = (db) =>
  sql`
    create table stock_spells (
      company_id uuid not null,
      product_id uuid not null,
      warehouse_id uuid not null,
      days datemultirange not null,
      primary key (company_id, product_id, warehouse_id)
    ) with (fillfactor = 70);
    ${FILL_STOCK_SPELLS};
  `.execute(db);
