// Home is opened all day, so its count is carried forward over the moves since, not taken over every product again.
import { sql } from 'kysely';
import { companyKey, rowsOf } from '../../db/sql.js';
import { fromCompany } from '../records/tables.js';
import { countAllLowStock, IS_WATCHED } from './lowStock.js';
import { movesSince } from './reading.js';

const MOST_MOVES_CARRIED = 10_000;

async function carryForward({ db, company }, kept) {
  const ofProduct = (column) =>
    sql`company_id = ${companyKey(company)} and ${sql.ref(column)} = moved.product_id`;
  const [{ change }] = await rowsOf(
    db,
    sql`
      select count(*) filter (where qty - meanwhile <= reorder_level)
        - count(*) filter (where qty - since_kept <= reorder_level) as change
      from (
        select product_id, sum(qty_base) as since_kept,
          coalesce(sum(qty_base) filter (where seq > ${company.lastMoveSeq}), 0) as meanwhile
        from ${movesSince(company, kept)} m group by product_id) moved,
      lateral (select reorder_level from products where ${ofProduct('id')} and ${IS_WATCHED} limit 1) product,
      lateral (select sum(qty) as qty from stock_pools where ${ofProduct('productId')}) held`,
  );
  return kept.count + change;
}

export async function countLowStock(context) {
  const { db, company } = context;
  const kept = await fromCompany(context, 'lowStockCounts').selectAll().executeTakeFirst();
  const newMoves = kept?.count == null ? Infinity : company.lastMoveSeq - kept.upToSeq;
  if (newMoves <= 0) return kept.count;
  const count = await (newMoves > MOST_MOVES_CARRIED
    ? countAllLowStock(context)
    : carryForward(context, kept));
  // A row that is locked is about to start a new edition.
  await sql`
    update low_stock_counts set up_to_seq = ${company.lastMoveSeq}, count = ${count} where company_id = (
      select company_id from low_stock_counts where company_id = ${company.id} and edition = ${kept?.edition ?? 0}
      for update skip locked)`.execute(db);
  return count;
}
