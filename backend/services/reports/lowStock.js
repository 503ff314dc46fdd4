import { sql } from 'kysely';
import { qtyText } from '../../../domain/decimal.js';
import { onOrder } from './onOrder.js';
import { inWarehouse, NO_ROWS, pageOfProducts } from './productPages.js';
import { sumOverProducts } from './productSteps.js';
import { movesSince, ownMovesSince, readingAt } from './reading.js';

const PRODUCTS_PER_STEP = 50_000;
const FIELDS = ['qtyBase', 'reorderLevel', 'shortQty'];
const BANDS = { none: 'None', underHalf: '1–49%', overHalf: '50–100%' };

// A product that is watched is low when its `qty` in all warehouses is at or below its level. A warehouse only
// narrows the report to the products that have been `kept` there.
export const IS_WATCHED = sql`type = 'goods' and not archived and reorder_level is not null`;
const isLow = (warehouseId) => sql`qty <= reorder_level and ${warehouseId ? sql`kept` : sql`true`}`;
const heldColumns = (warehouseId) =>
  sql`coalesce(sum(qty), 0) as qty, bool_or(${inWarehouse(warehouseId)}) as kept`;

const stockLess = (moves, isWanted) => sql`(
  select product_id, warehouse_id, qty from stock_pools where ${isWanted}
  union all select product_id, null, -qty_base from ${moves} m where ${isWanted}) stock`;

const countByBand = (context, reading, warehouseId) =>
  sumOverProducts(
    context,
    PRODUCTS_PER_STEP,
    (inStep) => sql`
      select count(*) filter (where qty = 0) as none,
        count(*) filter (where qty > 0 and 2 * qty < reorder_level) as under_half,
        count(*) filter (where qty > 0 and 2 * qty >= reorder_level) as over_half
      from (
        select max(reorder_level) as reorder_level, ${heldColumns(warehouseId)} from (
          select *, null::numeric as reorder_level
          from ${stockLess(movesSince(context.company, reading), inStep('productId'))}
          union all select id, null, null, reorder_level from products where ${inStep('id')} and ${IS_WATCHED}) parts
        group by product_id) held
      where ${isLow(warehouseId)}`,
  );

const rowOfProduct = (reading, warehouseId) => sql`
  select ''::text as place, trim_scale(qty) as qty_base, trim_scale(reorder_level) as reorder_level,
    trim_scale(reorder_level - qty) as short_qty
  from (
    select ${heldColumns(warehouseId)}
    from ${stockLess(ownMovesSince(reading), sql`company_id = p.company_id and product_id = p.id`)}) held
  where ${IS_WATCHED} and ${isLow(warehouseId)}`;

const countOf = (bands) => Object.values(bands).reduce((total, count) => total + Number(count), 0);

export const countAllLowStock = async (context) =>
  countOf(await countByBand(context, { upToSeq: context.company.lastMoveSeq }));

export async function readLowStock(context, { warehouseId, ...paging }) {
  const reading = await readingAt(context, paging, Object.keys(BANDS));
  const bands = (reading.totals ??= await countByBand(context, reading, warehouseId));
  const page = countOf(bands)
    ? await pageOfProducts(context, reading, rowOfProduct(reading, warehouseId), FIELDS)
    : NO_ROWS;
  const awaited = await onOrder(
    context,
    page.rows.map((row) => row.productId),
  );
  return {
    ...page,
    rows: page.rows.map((row) => ({ ...row, onOrderQty: qtyText(awaited.get(row.productId)) })),
    totals: { products: countOf(bands), outOfStock: Number(bands.none) },
    charts: { productsByBand: Object.entries(BANDS).map(([band, label]) => ({ label, value: bands[band] })) },
  };
}
