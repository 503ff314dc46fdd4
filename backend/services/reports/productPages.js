// The stock reports walk the products in short steps, so that other people post in between.
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { sql } from 'kysely';
import { companyKey, isAnyOf, rowsOf, textRowsOf } from '../../db/sql.js';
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

/** At the rate so far, the page would pass over a tenth of all products: as slow as sifting them all at once. */
function isSparse({ limit, productCount }, walked, found) {
  const passed = walked - found;
  return passed > productCount / 100 && passed * (limit - found) > (found * productCount) / 10;
}

/**
 * One page of rows, by product code. `rowsOfProduct` is SQL for the rows of product `p`: their `fields`, and a text
 * column `place` that tells them apart. `sift()` gives the ids of all the products that may have rows.
 */
export async function pageOfProducts({ db, company }, reading, rowsOfProduct, fields, sift) {
  const { limit } = reading;
  const shown = [...PRODUCT_FIELDS, ...fields];
  let sifted;
  const productsFrom = (sortKey) => sql`
    from products where company_id = ${companyKey(company)} and sort_key >= ${sortKey}
      and ${sifted ? isAnyOf('id', sifted) : sql`true`} order by sort_key`;
  const step = (sortKey, most) => sql`
    select p.sort_key, p.id as product_id, p.name as product_name, p.code as product_code,
      ${labelIn(company, 'units', 'code', 'p.baseUnitId')} as product_unit, found.*
    from (select *, ${movedSince(company, reading)} ${productsFrom(sortKey)} limit ${reading.stepSize}) p,
      lateral (${rowsOfProduct} offset 0) found
    where (p.sort_key, found.place collate "C") >= (${reading.sortKey}, ${reading.place})
    order by p.sort_key, found.place collate "C" limit ${most}`;

  const columns = sql.join([...shown, 'sortKey', 'place'].map((field) => sql.ref(field)));
  const rows = [];
  for (let from = reading, walked = 0; from; walked += reading.stepSize, await letOthersIn()) {
    if (isSparse(reading, walked, rows.length)) sifted ??= await sift?.();
    const found = sql`(${step(from.sortKey, limit + 1 - rows.length)}) rows`;
    rows.push(...(await textRowsOf(db, columns, found)));
    if (rows.length > limit) break;
    [from] = await rowsOf(
      db,
      sql`select sort_key ${productsFrom(from.sortKey)} offset ${reading.stepSize} limit 1`,
    );
  }
  const next = rows[limit]?.slice(shown.length);
  return {
    rows: rows.slice(0, limit).map((texts) => recordOf(shown, texts)),
    nextCursor: next ? cursorAt(reading, next) : null,
  };
}
