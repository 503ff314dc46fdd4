import { sql } from 'kysely';
import { groupBy } from '../../../domain/collections.js';
import { sum } from '../../../domain/decimal.js';
import { poolKey, StockPool } from '../../../domain/ledger/stockPool.js';
import { rowsOf, tableOf } from '../../db/sql.js';

export const POOL_COLUMNS = { productId: 'uuid', warehouseId: 'uuid' };

const inPool = (alias, companyId) =>
  sql`(${sql.raw(`${alias}.company_id, ${alias}.product_id, ${alias}.warehouse_id`)})
    = (${companyId}, wanted.product_id, wanted.warehouse_id)`;

// Subqueries and laterals, not joins, so that each is an index lookup whatever the planner believes of the tables.
const poolsQuery = (companyId, wanted) => sql`
  select wanted.product_id, wanted.warehouse_id, coalesce(pool.qty, 0) as qty, coalesce(pool.value, 0) as value,
    pool.last_date, pool.count_id, pool.counted_on,
    coalesce(
      (select (select s.id from shelves s where s.company_id = p.company_id and s.id = p.default_shelf_id
          and s.warehouse_id is not distinct from wanted.warehouse_id)
        from products p where p.company_id = ${companyId} and p.id = wanted.product_id),
      (select general_shelf_id from warehouses where company_id = ${companyId} and id = wanted.warehouse_id)
    ) as home_shelf_id,
    (select coalesce(json_agg(json_build_object('shelfId', b.shelf_id, 'qty', b.qty::text, 'code',
        (select code from shelves where company_id = b.company_id and id = b.shelf_id))), '[]')
      from stock_balances b where ${inPool('b', companyId)}) as shelves,
    case when wanted.qty_out > 0 then (
      with recursive oldest(date, move_seq, qty, still_needed) as (
        select '-infinity'::date, 0::bigint, 0::numeric, wanted.qty_out
        union all
        select next.*, oldest.still_needed - next.qty from oldest, lateral (
          select l.date, l.move_seq, l.qty from stock_layers l
          where ${inPool('l', companyId)} and (l.date, l.move_seq) > (oldest.date, oldest.move_seq)
          order by l.date, l.move_seq limit 1) next
        where oldest.still_needed > 0
      )
      select json_agg(json_build_object('date', date, 'moveSeq', move_seq, 'qty', qty::text)) from oldest where qty > 0
    ) end as layers
  from ${tableOf('wanted', wanted, { ...POOL_COLUMNS, qtyOut: 'numeric' })}
  left join lateral (select * from stock_pools p where ${inPool('p', companyId)} limit 1) pool on true`;

/** The layers that a reversal names, which need not be among the oldest. */
async function namedLayers({ db, company }, lines) {
  const named = lines.flatMap(({ productId, warehouseId, ownLayers, restoredLayers }) =>
    (ownLayers ?? restoredLayers ?? []).map((layer) => ({ ...layer, productId, warehouseId })),
  );
  if (!named.length) return new Map();
  const layers = await rowsOf(
    db,
    sql`
      select wanted.*, layer.qty from ${tableOf('wanted', named, { ...POOL_COLUMNS, date: 'date', moveSeq: 'bigint' })},
      lateral (select qty from stock_layers l
        where ${inPool('l', company.id)} and l.date = wanted.date and l.move_seq = wanted.move_seq limit 1) layer`,
  );
  return groupBy(layers, poolKey);
}

/** The pools that a request touches, by `poolKey`, each with only the age layers that it can reach. */
export async function loadPools(context, { outgoing, offShelves, ontoShelves, incoming }) {
  const lines = [...outgoing, ...offShelves, ...ontoShelves, ...incoming];
  if (!lines.length) return new Map();
  const leaving = groupBy(outgoing, poolKey);
  const wanted = [...groupBy(lines, poolKey)].map(([key, [{ productId, warehouseId }]]) => ({
    productId,
    warehouseId,
    qtyOut: sum(leaving.get(key) ?? [], (line) => line.qty),
  }));
  const rows = await rowsOf(context.db, poolsQuery(context.company.id, wanted));
  const named = await namedLayers(context, lines);
  return new Map(
    rows.map((row) => {
      const key = poolKey(row);
      return [key, new StockPool({ ...row, layers: [...(row.layers ?? []), ...(named.get(key) ?? [])] })];
    }),
  );
}
