// The rows that change, read at one moment, with the last move and entry that this moment includes.
import { sql } from 'kysely';
import { inSnapshot, rowsOf } from '../../db/sql.js';

const totalsQuery = (companyId) => sql`
  select last_move_seq, last_entry_seq,
    (select coalesce(sum(balance), 0) from supplier_invoices where company_id = c.id and balance > 0)
      - (select coalesce(sum(amount), 0) from supplier_credits where company_id = c.id) as owed,
    (select coalesce(-sum((select sum(value) from stock_moves where company_id = c.id and source_id = d.id)), 0)
      from documents d
      where company_id = c.id and reversed_by_id is null and reversal_of_id is null
        and (entity, status) in (('transfers', 'in_transit'), ('canvas-loads', 'loaded'))) as travelling
  from companies c where id = ${companyId}`;

const numbersQuery = (companyId) => sql`
  select coalesce(c.doc_type, d.entity) as entity, coalesce(c.year, d.year) as year, coalesce(c.next - 1, 0) as taken,
    coalesce(d.used, 0) as used, coalesce(d.different, 0) as different, coalesce(d.highest, 0) as highest
  from (select * from counters where company_id = ${companyId}) c
  full join (
    select entity, split_part(number, '-', 2)::int as year, count(*) as used,
      count(distinct split_part(number, '-', 3)::int) as different, max(split_part(number, '-', 3)::int) as highest
    from documents where company_id = ${companyId} and number is not null group by 1, 2
  ) d on d.entity = c.doc_type and d.year = c.year`;

const queriesFor = (companyId) => ({
  totals: totalsQuery(companyId),
  numbers: numbersQuery(companyId),
  pools: sql`select product_id, warehouse_id, qty, value from stock_pools where company_id = ${companyId}`,
  shelves: sql`select product_id, warehouse_id, shelf_id, qty from stock_balances where company_id = ${companyId}`,
  days: sql`
    select date, sum(in_value - out_value) as value from stock_days where company_id = ${companyId} group by date`,
  layers: sql`
    select product_id, warehouse_id, sum(qty) as qty, min(qty) as least from stock_layers
    where company_id = ${companyId} group by product_id, warehouse_id`,
});

export const takeSnapshot = ({ db, company }) =>
  inSnapshot(db, async (transaction) => {
    const read = {};
    for (const [name, query] of Object.entries(queriesFor(company.id)))
      read[name] = await rowsOf(transaction, query);
    const { totals, ...lists } = read;
    return { ...totals[0], ...lists };
  });
