import { sql } from 'kysely';
import { groupBy, indexBy } from '../../../domain/collections.js';
import { sum } from '../../../domain/decimal.js';
import { poolKey, StockPool } from '../../../domain/ledger/stockPool.js';
import { runPrepared } from '../../db/prepared.js';
import { companyKey, rowsOf, tableOf, unsizedTableOf } from '../../db/sql.js';

export const POOL_COLUMNS = { productId: 'uuid', warehouseId: 'uuid' };

const inPool = (alias, companyId) =>
  sql`(${sql.raw(`${alias}.company_id, ${alias}.product_id, ${alias}.warehouse_id`)})
    = (${companyId}, wanted.product_id, wanted.warehouse_id)`;

// Subqueries and laterals, not joins, so that each is an index lookup whatever the planner believes of the tables.
// Shelf codes and age layers are read only as far as goods that are leaving can reach.
const poolsQuery = (companyId, wanted) => sql`
  select json_agg(array[
      coalesce(pool.qty, 0)::text, coalesce(pool.value, 0)::text,
      pool.last_date::text, pool.count_id::text, pool.counted_on::text, home.id::text]) as pools,
    json_agg(array(
      select array[b.shelf_id::text, b.qty::text, case when wanted.qty_out > 0 and b.qty > 0 and b.qty < pool.qty
        then (select code from shelves where company_id = b.company_id and id = b.shelf_id) end]
      from stock_balances b where ${inPool('b', companyId)})) as shelves,
    json_agg(case when wanted.qty_out = 0 then '{}' else array(
      with recursive oldest(date, move_seq, qty, still_needed) as (
        select '-infinity'::date, 0::bigint, 0::numeric, wanted.qty_out
        union all
        select next.*, oldest.still_needed - next.qty from oldest, lateral (
          select l.date, l.move_seq, l.qty from stock_layers l
          where ${inPool('l', companyId)} and (l.date, l.move_seq) > (oldest.date, oldest.move_seq)
          order by l.date, l.move_seq limit 1) next
        where oldest.still_needed > 0
      )
      select array[date::text, move_seq::text, qty::text] from oldest where qty > 0) end) as layers,
    (select json_object_agg(id, general_shelf_id) from warehouses where company_id = ${companyId}) as general_shelves
  from ${unsizedTableOf('wanted', wanted, { ...POOL_COLUMNS, qtyOut: 'numeric' })}
  left join lateral (select * from stock_pools p where ${inPool('p', companyId)} limit 1) pool on true
  left join lateral (
    select id, warehouse_id from shelves where company_id = ${companyId}
      and id = (select default_shelf_id from products where company_id = ${companyId} and id = wanted.product_id)
    limit 1) home on home.warehouse_id = wanted.warehouse_id`;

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
  const leaving = groupBy([...outgoing, ...offShelves], poolKey);
  const wanted = [...indexBy(lines, poolKey)].map(([key, { productId, warehouseId }]) => ({
    key,
    productId,
    warehouseId,
    qtyOut: sum(leaving.get(key) ?? [], (line) => line.qty),
  }));
  const [found] = await runPrepared(context.db, poolsQuery(companyKey(context.company), wanted));
  const named = await namedLayers(context, lines);

  function poolOf({ key, productId, warehouseId }, index) {
    const [qty, value, lastDate, countId, countedOn, defaultShelfId] = found.pools[index];
    const homeShelfId = defaultShelfId ?? found.generalShelves[warehouseId];
    const shelves = found.shelves[index].map(([shelfId, held, code]) => ({ shelfId, qty: held, code }));
    const oldest = found.layers[index].map(([date, seq, left]) => ({
      date,
      moveSeq: Number(seq),
      qty: left,
    }));
    const layers = oldest.concat(named.get(key) ?? []);
    const facts = { productId, warehouseId, homeShelfId, lastDate, countId, countedOn };
    return [key, new StockPool(facts, { qty, value, shelves, layers })];
  }
  return new Map(wanted.map(poolOf));
}
