// Which lines a count has, and what the books held on each when it opened.
import { sql } from 'kysely';
import { scopesOverlap, stockCount } from '../../../domain/counts/stockCount.js';
import { LIMITS } from '../../../domain/limits.js';
import { shelfProblem } from '../../../domain/masters/places.js';
import { conflictInField, invalidField } from '../../../domain/refusal.js';
import { companyKey, isAnyOf, rowsOf, tableOf } from '../../db/sql.js';
import { documentsWithStatus } from '../documents/rows.js';
import { takeNumber } from '../ledger/numbers.js';
import { relink } from '../records/links.js';
import { withNames } from '../records/names.js';
import { onRecord } from '../records/tables.js';
import { lineName, PLACE_COLUMNS } from './lines.js';

const TOO_MANY = `A count holds at most ${LIMITS.countLines} lines. Count some shelves or categories at a time.`;

const overlap = (message) => conflictInField('lines', 'count_overlap', message);

async function otherOpenCounts(context, count) {
  const open = await documentsWithStatus(context, stockCount.entity, 'open');
  return open.filter((other) => other.warehouseId === count.warehouseId && other.id !== count.id);
}

async function checkNoSharedLine(context, others, lines) {
  for (const other of others) {
    const [shared] = await rowsOf(
      context.db,
      sql`
        select taken.* from (${lines}) line, lateral (
          select product_id, shelf_id from count_lines
          where (company_id, count_id, product_id, shelf_id)
            = (${companyKey(context.company)}, ${other.id}, line.product_id, line.shelf_id) limit 1) taken
        limit 1`,
    );
    if (shared)
      throw overlap(`${other.number} is already counting ${lineName(await withNames(context, shared))}`);
  }
}

/** `lines` is a query for product, shelf and quantity. Gives how many there were; past the limit, it stores none. */
async function insertLines({ db, company }, count, lines) {
  const room = LIMITS.countLines - count.lineCount;
  const [{ total }] = await rowsOf(
    db,
    sql`
      with wanted as materialized (${lines} limit ${room + 1}),
      fitting as (select * from wanted where (select count(*) from wanted) <= ${room}),
      lines as (
        insert into count_lines (company_id, count_id, revision, product_id, shelf_id, system_qty)
        select ${company.id}, ${count.id}, ${count.version}, * from fitting),
      links as (
        insert into record_links (company_id, owner_entity, owner_id, target_id)
        select ${company.id}, ${stockCount.entity}, ${count.id}, shelf_id from fitting group by shelf_id
        on conflict do nothing)
      select count(*) as total from wanted`,
  );
  if (total > room) throw invalidField('lines', TOO_MANY);
  return total;
}

const inCategories = (company, categoryIds) => sql`
  (select category_id from products where company_id = b.company_id and id = b.product_id) = any(array(
    with recursive within(id) as (
      select unnest(${categoryIds}::uuid[])
      union select c.id from categories c join within on c.parent_id = within.id where c.company_id = ${companyKey(company)}
    )
    select id from within))`;

const stockInScope = (company, { warehouseId, shelfIds, categoryIds }) => sql`
  select product_id, shelf_id, qty from stock_balances b
  where company_id = ${companyKey(company)} and warehouse_id = ${warehouseId} and qty > 0
    and ${shelfIds.length ? isAnyOf('shelfId', shelfIds) : true}
    and ${categoryIds.length ? inCategories(company, categoryIds) : true}`;

export function checkShelf(count, shelf, field) {
  const problem = shelfProblem(shelf, count.warehouseId);
  if (problem) throw invalidField(field, problem);
}

export function prepareCount({ company, now }, count, { find }) {
  for (const shelfId of count.shelfIds) checkShelf(count, find('shelves', shelfId), 'shelfIds');
  return {
    ...count,
    frozenAt: now,
    frozenSeq: company.lastMoveSeq,
    timeZone: company.timeZone,
    countedLines: 0,
  };
}

/** Gives a count that has just been saved its number, and a line for all the stock in its scope. */
export async function freeze(context, count) {
  const others = await otherOpenCounts(context, count);
  const rival = others.find((other) => scopesOverlap(count, other));
  if (rival) throw overlap(`${rival.number} is already counting these goods. Finalize or cancel it first.`);
  const stock = stockInScope(context.company, count);
  await checkNoSharedLine(context, others, stock);
  const opened = {
    lineCount: await insertLines(context, count, stock),
    number: await takeNumber(context, stockCount, count.date),
  };
  await onRecord(context.db.updateTable('documents'), context.company, count.id).set(opened).execute();
  return { ...count, ...opened };
}

/** Adds lines for goods found off the list, each with what its shelf held at the freeze. */
export async function addFoundLines(context, count, places) {
  const { company } = context;
  const inWarehouse = sql`company_id = ${companyKey(company)} and warehouse_id = ${count.warehouseId}`;
  const found = sql`
    select product_id, shelf_id, coalesce(sum(qty), 0) as qty from (
      select place.*, true as is_found, (select qty from stock_balances
        where ${inWarehouse} and product_id = place.product_id and shelf_id = place.shelf_id)
      from ${tableOf('place', places, PLACE_COLUMNS)}
      union all
      select product_id, shelf_id, false, -qty_base from stock_moves where ${inWarehouse} and seq > ${count.frozenSeq}
    ) held group by product_id, shelf_id having bool_or(is_found)`;
  await checkNoSharedLine(context, await otherOpenCounts(context, count), found);
  await insertLines(context, count, found);
  const products = places.map(({ productId }) => ({ productId }));
  await relink(context, stockCount.entity, [{ id: count.id, after: products }]);
}
