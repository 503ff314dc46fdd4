// Every step and every page of one reading of a stock report counts the same moves: those up to `upToSeq`.
import { sql } from 'kysely';
import { readCursor, writeCursor } from '../../db/paging.js';
import { companyKey, rowsOf } from '../../db/sql.js';

export const PRODUCTS_PER_STEP = 5000;
const MOVES_PER_STEP = 20_000;

/** How many products there are, and how many of them can have their moves read without holding others up. */
export async function stepsOverProducts({ db, company }) {
  const [{ count }] = await rowsOf(
    db,
    sql`select count(*) from products where company_id = ${companyKey(company)}`,
  );
  const fitting = Math.ceil((MOVES_PER_STEP * (count + 1)) / (company.lastMoveSeq + 1));
  return { productCount: count, stepSize: Math.min(PRODUCTS_PER_STEP, fitting) };
}

/**
 * Where a reading stands: the moves that it counts, the row it goes on from, and how far one step may go. The totals
 * named in `carried` are costly, so they too travel in the cursor.
 */
export async function readingAt(context, { cursor, limit }, carried = []) {
  const [upToSeq, sortKey, place, ...figures] = cursor
    ? readCursor(cursor, ['bigint', 'text', 'text', ...carried.map(() => 'numeric')])
    : [context.company.lastMoveSeq, '', ''];
  const totals = cursor && Object.fromEntries(carried.map((name, index) => [name, figures[index]]));
  return { upToSeq, sortKey, place, totals, ...(await stepsOverProducts(context)), limit };
}

export const cursorAt = ({ upToSeq, totals }, [sortKey, place]) =>
  writeCursor([upToSeq, sortKey, place, ...Object.values(totals ?? {})]);

/** SQL for the moves that a reading does not count. */
export const movesSince = (company, { upToSeq }) =>
  sql`(select * from stock_moves where company_id = ${companyKey(company)} and seq > ${upToSeq} offset 0)`;

/** A column for products: whether the product has any such move. */
export const movedSince = (company, reading) =>
  sql`id in (select product_id from ${movesSince(company, reading)} m) as moved_since`;

/** Those of product `p`. Adding 0 keeps the planner on that product's index. */
export const ownMovesSince = ({ upToSeq }) => sql`(
  select * from stock_moves where p.moved_since and company_id = p.company_id and product_id = p.id and seq + 0 > ${upToSeq})`;
