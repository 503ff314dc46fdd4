// The stock reports walk the products in short steps, so that other people post in between. Every step and every
// page of one reading counts the same moves: those up to `upToSeq`, which travels in the cursor.
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { sql } from 'kysely';
import { sum } from '../../../domain/decimal.js';
import { readCursor, writeCursor } from '../../db/paging.js';
import { companyKey, rowsOf } from '../../db/sql.js';

const PRODUCTS_PER_STEP = 5000;
const MOVES_PER_STEP = 40_000;

/**
 * Where a reading stands: the moves that it counts, the row it goes on from, and how far one step may go. The totals
 * named in `carried` are costly, so they too travel in the cursor.
 */
export async function readingAt({ db, company }, cursor, carried = []) {
  const [upToSeq, sortKey, place, ...figures] = cursor
    ? readCursor(cursor, ['bigint', 'text', 'text', ...carried.map(() => 'numeric')])
    : [company.lastMoveSeq, '', ''];
  const totals = cursor && Object.fromEntries(carried.map((name, index) => [name, figures[index]]));
  const [{ count }] = await rowsOf(
    db,
    sql`select count(*) from products where company_id = ${companyKey(company)}`,
  );
  const stepSize = Math.min(
    PRODUCTS_PER_STEP,
    Math.ceil((MOVES_PER_STEP * (count + 1)) / (company.lastMoveSeq + 1)),
  );
  return { upToSeq, sortKey, place, totals, stepSize };
}

export const inWarehouse = (warehouseId) => (warehouseId ? sql`warehouse_id = ${warehouseId}` : sql`true`);

/** SQL for a label from a short list, which is read once and not row by row. */
const labelIn = (company, table, label, idColumn) => sql`(
  select jsonb_object_agg(id, ${sql.ref(label)}) from ${sql.table(table)} where company_id = ${companyKey(company)}
) ->> ${sql.ref(idColumn)}::text`;

/** Names the warehouse on each of a product's `rows`, and orders them by it. */
export const byWarehouse = (company, rows) => sql`
  select *, warehouse_name as place
  from (select *, ${labelIn(company, 'warehouses', 'name', 'warehouseId')} as warehouse_name from (${rows}) held offset 0) named`;

/** SQL for the moves that a reading does not count. */
export const movesSince = (company, { upToSeq }) =>
  sql`(select * from stock_moves where company_id = ${companyKey(company)} and seq > ${upToSeq} offset 0)`;

/** A column for products: whether the product has any such move. */
const movedSince = (company, reading) =>
  sql`id in (select product_id from ${movesSince(company, reading)} m) as moved_since`;

/** Those of product `p`. Adding 0 keeps the planner on that product's index. */
export const ownMovesSince = ({ upToSeq }) => sql`(
  select * from stock_moves where p.moved_since and company_id = p.company_id and product_id = p.id and seq + 0 > ${upToSeq})`;

export const NO_ROWS = { rows: [], nextCursor: null };

/**
 * One page of rows, by product code. `rowsOfProduct` is SQL for the rows of product `p`, told apart by their text column
 * `place`.
 */
export async function pageOfProducts({ db, company }, reading, limit, rowsOfProduct) {
  const productsFrom = (sortKey) =>
    sql`from products where company_id = ${companyKey(company)} and sort_key >= ${sortKey} order by sort_key`;
  const step = (sortKey, most) => sql`
    select p.sort_key, p.id as product_id, p.name as product_name, p.code as product_code,
      ${labelIn(company, 'units', 'code', 'p.baseUnitId')} as product_unit, found.*
    from (
      select *, ${movedSince(company, reading)}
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
    nextCursor: next
      ? writeCursor([reading.upToSeq, next.sortKey, next.place, ...Object.values(reading.totals ?? {})])
      : null,
  };
}

/** Adds up the one row that `totalsOf(inStep)` selects in each step. `inStep(column)` is SQL for that step's products. */
export async function sumOverProducts({ db, company }, stepSize, totalsOf) {
  const parts = [];
  for (let first = '00000000-0000-0000-0000-000000000000'; first; await letOthersIn()) {
    const [next] = await rowsOf(
      db,
      sql`select id from products where company_id = ${companyKey(company)} and id >= ${first}
        order by id offset ${stepSize} limit 1`,
    );
    const inStep = (column) => sql`company_id = ${companyKey(company)} and ${sql.ref(column)} >= ${first}
      and ${next ? sql`${sql.ref(column)} < ${next.id}` : sql`true`}`;
    parts.push(...(await rowsOf(db, totalsOf(inStep))));
    first = next?.id;
  }
  return Object.fromEntries(
    Object.keys(parts[0]).map((name) => [name, sum(parts, (part) => String(part[name] ?? 0)).toString()]),
  );
}
