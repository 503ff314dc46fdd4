import { sql } from 'kysely';
import { qtyText } from '../../../domain/decimal.js';
import { onOrder } from './onOrder.js';
import {
  inWarehouse,
  movedSince,
  ownMovesSince,
  pageOfProducts,
  readingAt,
  sumOverProducts,
} from './productPages.js';

const PRODUCTS_PER_STEP = 20_000;
const BANDS = { none: 'None', underHalf: 'Under half', overHalf: 'Half or more' };

/** SQL for the `qty` of product `p` in all warehouses. A warehouse only narrows the report to what has been `kept` there. */
const heldOfProduct = (reading, warehouseId) => sql`
  select sum(qty) - case when p.moved_since then (select sum(qty_base) from ${ownMovesSince(reading)} m) else 0 end as qty,
    bool_or(${inWarehouse(warehouseId)}) as kept
  from stock_pools where company_id = p.company_id and product_id = p.id`;

/** SQL: the stock `held` of product `p` is at or below its reorder level. */
const isLow = (warehouseId) => sql`p.type = 'goods' and not p.archived and p.reorder_level is not null
  and coalesce(held.qty, 0) <= p.reorder_level and ${warehouseId ? sql`held.kept` : sql`true`}`;

const countByBand = (context, reading, warehouseId) =>
  sumOverProducts(
    context,
    PRODUCTS_PER_STEP,
    (inStep) => sql`
      select count(*) filter (where coalesce(qty, 0) = 0) as none,
        count(*) filter (where qty > 0 and 2 * qty < reorder_level) as under_half,
        count(*) filter (where qty > 0 and 2 * qty >= reorder_level) as over_half
      from (
        select *, ${movedSince(context.company, reading)}
        from products where ${inStep('id')} and reorder_level is not null offset 0) p,
      lateral (${heldOfProduct(reading, warehouseId)}) held
      where ${isLow(warehouseId)}`,
  );

const countOf = (bands) => Object.values(bands).reduce((total, count) => total + Number(count), 0);

export const countLowStock = async (context) =>
  countOf(await countByBand(context, { upToSeq: context.company.lastMoveSeq }));

export async function readLowStock(context, { warehouseId, cursor, limit }) {
  const reading = await readingAt(context, cursor, Object.keys(BANDS));
  const bands = (reading.totals ??= await countByBand(context, reading, warehouseId));
  const rowOfProduct = sql`
    select ''::text as place, trim_scale(coalesce(qty, 0)) as qty_base, trim_scale(p.reorder_level) as reorder_level,
      trim_scale(p.reorder_level - coalesce(qty, 0)) as short_qty
    from (${heldOfProduct(reading, warehouseId)}) held where ${isLow(warehouseId)}`;
  const page = await pageOfProducts(context, reading, limit, rowOfProduct);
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
