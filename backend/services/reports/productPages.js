// The stock reports walk the products in short steps, so that other people post in between. Every step and every
// page of one reading counts the same moves: those up to `upToSeq`, which travels in the cursor.
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { sql } from 'kysely';
import { readCursor, writeCursor } from '../../db/paging.js';
import { rowsOf } from '../../db/sql.js';

const PRODUCTS_PER_STEP = 5000;
const MOVES_PER_STEP = 40_000;

/** Where a reading stands: the moves that it counts, the row it goes on from, and how far one step may go. */
export async function readingAt({ db, company }, cursor) {
  const [{ moves, products }] = await rowsOf(
    db,
    sql`select last_move_seq as moves, (select count(*) from products where company_id = c.id) as products
      from companies c where id = ${company.id}`,
  );
  const [upToSeq, sortKey, place] = cursor ? readCursor(cursor, ['bigint', 'text', 'text']) : [moves, '', ''];
  const stepSize = Math.min(PRODUCTS_PER_STEP, Math.ceil((MOVES_PER_STEP * (products + 1)) / (moves + 1)));
  return { upToSeq, sortKey, place, stepSize };
}

export const inWarehouse = (warehouseId) => (warehouseId ? sql`warehouse_id = ${warehouseId}` : sql`true`);

/**
 * One page of rows, by product code. `rowsOfProduct` is SQL for the rows of product `p`, told apart by their text column
 * `place`. `p.moved_since` is true if the product has moves that the reading does not count.
 */
export async function pageOfProducts({ db, company }, reading, limit, rowsOfProduct) {
  const productsFrom = (sortKey) =>
    sql`from products where company_id = ${company.id} and sort_key >= ${sortKey} order by sort_key`;
  const step = (sortKey, most) => sql`
    select p.sort_key, p.id as product_id, p.name as product_name, p.code as product_code,
      (select code from units where company_id = p.company_id and id = p.base_unit_id) as product_unit, found.*
    from (
      select *,
        id in (select product_id from stock_moves where company_id = ${company.id} and seq > ${reading.upToSeq}) as moved_since
      ${productsFrom(sortKey)} limit ${reading.stepSize}) p,
    lateral (${rowsOfProduct} offset 0) found
    where (p.sort_key, found.place collate "C") >= (${reading.sortKey}, ${reading.place})
    order by p.sort_key, found.place collate "C" limit ${most}`;

  const rows = [];
  for (let from = reading; from; await letOthersIn()) {
    rows.push(...(await rowsOf(db, step(from.sortKey, limit + 1 - rows.length))));
    if (rows.length > limit) break;
    [from] = await rowsOf(
      db,
      sql`select sort_key ${productsFrom(from.sortKey)} offset ${reading.stepSize} limit 1`,
    );
  }
  const next = rows[limit];
  return {
    rows: rows.slice(0, limit).map(({ sortKey, place, ...row }) => row),
    nextCursor: next ? writeCursor([reading.upToSeq, next.sortKey, next.place]) : null,
  };
}
