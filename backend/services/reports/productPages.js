// The stock reports walk the products in short steps, so that other people post in between.
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { sql } from 'kysely';
import { companyKey, isAmong, isAnyOf, rowsOf, textRowsOf } from '../../db/sql.js';
import { labelIn } from '../records/names.js';
import { cursorAt, movedSince } from './reading.js';

export const inWarehouse = (warehouseId) => (warehouseId ? sql`warehouse_id = ${warehouseId}` : sql`true`);

/** Names the warehouse on each of a product's `rows`, and orders them by it. */
export const byWarehouse = (company, rows) => sql`
  select *, warehouse_name as place
  from (select *, ${labelIn(company, 'warehouses', 'name', 'warehouseId')} as warehouse_name from (${rows}) held offset 0) named`;

export const NO_ROWS = { rows: [], nextCursor: null };

const PRODUCT_FIELDS = ['productId', 'productName', 'productCode', 'productUnit'];

function recordOf(fields, texts) {
  const record = {};
  fields.forEach((field, index) => (record[field] = texts[index]));
  return record;
}

/** At the rate so far, the page would pass over a tenth of all products: as slow as listing the likely ones. */
function isSparse({ limit, productCount }, walked, found) {
  const passed = walked - found;
  return passed > productCount / 100 && passed * (limit - found) > (found * productCount) / 10;
}

/** A condition for each step's products. Once the `rows` found prove sparse, it keeps to the `likely` products. */
async function* stepsOf({ db, company }, reading, rows, likely) {
  const { stepSize } = reading;
  for (let from = reading, walked = 0; from; walked += stepSize) {
    const isAhead = sql`sort_key >= ${from.sortKey}`;
    const ahead = sql`products where company_id = ${companyKey(company)} and ${isAhead}`;
    if (likely && isSparse(reading, walked, rows.length)) {
      const ids = await textRowsOf(db, sql`id`, sql`${ahead} and ${isAmong('id', likely)} order by sort_key`);
      while (ids.length) yield isAnyOf('id', ids.splice(0, stepSize).flat());
      return;
    }
    yield isAhead;
    [from] = await rowsOf(
      db,
      sql`select sort_key from ${ahead} order by sort_key offset ${stepSize} limit 1`,
    );
  }
}

/**
 * One page of rows, by product code. `rowsOfProduct` is SQL for the rows of product `p`: their `fields`, and a text
 * column `place` that tells them apart. `likely` is SQL for the ids of all the products that may have rows.
 */
export async function pageOfProducts(context, reading, rowsOfProduct, fields, likely) {
  const { db, company } = context;
  const { limit } = reading;
  const shown = [...PRODUCT_FIELDS, ...fields];
  const step = (inStep, most) => sql`
    select p.sort_key, p.id as product_id, p.name as product_name, p.code as product_code,
      ${labelIn(company, 'units', 'code', 'p.baseUnitId')} as product_unit, found.*
    from (
      select *, ${movedSince(company, reading)} from products
      where company_id = ${companyKey(company)} and ${inStep} order by sort_key limit ${reading.stepSize}) p,
      lateral (${rowsOfProduct} offset 0) found
    where (p.sort_key, found.place collate "C") >= (${reading.sortKey}, ${reading.place})
    order by p.sort_key, found.place collate "C" limit ${most}`;

  const columns = sql.join([...shown, 'sortKey', 'place'].map((field) => sql.ref(field)));
  const rows = [];
  for await (const inStep of stepsOf(context, reading, rows, likely)) {
    rows.push(...(await textRowsOf(db, columns, sql`(${step(inStep, limit + 1 - rows.length)}) rows`)));
    if (rows.length > limit) break;
    await letOthersIn();
  }
  const next = rows[limit]?.slice(shown.length);
  return {
    rows: rows.slice(0, limit).map((texts) => recordOf(shown, texts)),
    nextCursor: next ? cursorAt(reading, next) : null,
  };
}
