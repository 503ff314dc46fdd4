// Past stock is worked out backwards from what is held now, since the recent past is what people ask for.
import { sql } from 'kysely';
import { companyKey, rowsOf } from '../../db/sql.js';
import { inWarehouse } from './productPages.js';
import { movesSince } from './reading.js';

/** The value that came in and went out on each day up to `to`. */
export const valueByDay = ({ db, company }, reading, { warehouseId, to = 'infinity' }) =>
  rowsOf(
    db,
    sql`select date, sum(in_value) as in_value, sum(out_value) as out_value, sum(in_value - out_value) as value
      from (
        select date, warehouse_id, in_value, out_value from stock_days where company_id = ${companyKey(company)}
        union all
        select date, warehouse_id, least(-value, 0), least(value, 0) from ${movesSince(company, reading)} m) days
      where date <= ${to}::date and ${inWarehouse(warehouseId)} group by date`,
  );

/**
 * SQL for product `p` in each warehouse: the `qty` and `value` held as the day `from` began, and the `in_qty`,
 * `out_qty`, `in_value` and `out_value` from then to the end of `to`.
 */
export function stockOfProduct({ upToSeq }, { warehouseId, from, to }) {
  const moved = (kind, column) => sql`sum(abs(${sql.ref(column)})) filter (
    where kind = ${sql.lit(kind)} and seq <= ${upToSeq} and date <= ${to ?? 'infinity'}::date)`;
  const ownMoves = sql`from stock_moves where company_id = p.company_id and product_id = p.id`;
  const sumsSince = sql`
    select sum(qty_base) as qty, sum(value) as value,
      ${moved('in', 'qtyBase')} as in_qty, ${moved('out', 'qtyBase')} as out_qty,
      ${moved('in', 'value')} as in_value, ${moved('out', 'value')} as out_value
    ${ownMoves} and warehouse_id = pool.warehouse_id
      and date >= case when p.moved_since then '-infinity' else ${from}::date end
      and (date >= ${from}::date or seq > ${upToSeq})`;
  return sql`
    select pool.warehouse_id, pool.qty - coalesce(since.qty, 0) as qty, pool.value - coalesce(since.value, 0) as value,
      coalesce(in_qty, 0) as in_qty, coalesce(out_qty, 0) as out_qty,
      coalesce(in_value, 0) as in_value, coalesce(out_value, 0) as out_value
    from stock_pools pool left join lateral (
      select * from (${sumsSince} offset 0) sums where p.moved_since or pool.last_date >= ${from}::date offset 0
    ) since on true
    where pool.company_id = p.company_id and pool.product_id = p.id and ${inWarehouse(warehouseId)}
      and ${to ? sql`(pool.last_date <= ${to} or (select min(date) ${ownMoves}) <= ${to})` : sql`true`}`;
}

/** SQL for the ids of the products that, as the reading sees it, may have been in stock between `from` and `to`. */
export const productsStocked = ({ company }, reading, { warehouseId, from = null, to = null }) => sql`(
  select product_id from stock_spells
  where company_id = ${companyKey(company)} and ${inWarehouse(warehouseId)} and days && daterange(${from}, ${to}, '[]')
  union all select product_id from ${movesSince(company, reading)} m)`;
