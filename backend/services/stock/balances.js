import { sql } from 'kysely';
import { amountText, Decimal, qtyText, share, unitCostText } from '../../../domain/decimal.js';
import { pageOf, readCursor } from '../../db/paging.js';
import { filtered, isAnyOf, rowsIfFew } from '../../db/sql.js';
import { matchesWords } from '../records/search.js';
import { fromCompany } from '../records/tables.js';

const FEW_PRODUCTS = 2000;
const ORDER = { keys: { 'p.sortKey': 'text', 'b.warehouseId': 'uuid', 'b.shelfKey': 'text' } };

const shelfRowsOfProduct = (warehouseId) => sql`(
  select b.warehouse_id, b.shelf_id, b.qty, s.code as shelf_code, s.sort_key as shelf_key,
    pool.qty as pool_qty, pool.value as pool_value,
    sum(b.qty) over (partition by b.warehouse_id order by s.sort_key) as qty_up_to_here
  from stock_balances b,
    lateral (select * from shelves where company_id = b.company_id and id = b.shelf_id limit 1) s,
    lateral (select * from stock_pools
      where (company_id, product_id, warehouse_id) = (b.company_id, b.product_id, b.warehouse_id) limit 1) pool
  where b.company_id = p.company_id and b.product_id = p.id and b.qty > 0
    and ${warehouseId ? sql`b.warehouse_id = ${warehouseId}` : sql`true`})`;

/** Rounding the running total, not each shelf, makes a product's shelves add up to its value. */
function balanceOf({ qty, poolQty, poolValue, qtyUpToHere, shelfKey, ...place }, decimals) {
  const valueOf = (part) => share(poolValue, part, poolQty, decimals);
  return {
    ...place,
    qtyBase: qtyText(qty),
    avgCost: unitCostText(poolValue, poolQty, decimals),
    value: amountText(valueOf(qtyUpToHere).minus(valueOf(Decimal(qtyUpToHere).minus(qty))), decimals),
  };
}

/** The products in a warehouse or on a shelf, if they are too few to be found by going through all of them. */
async function fewProductsIn(context, { warehouseId, shelfId }) {
  if (!warehouseId && !shelfId) return null;
  const held = filtered(fromCompany(context, 'stockBalances').select('productId').where('qty', '>', 0), [
    ['warehouseId', '=', warehouseId],
    ['shelfId', '=', shelfId],
  ]);
  return (await rowsIfFew(held, FEW_PRODUCTS))?.map(({ productId }) => productId);
}

/** Shelves that hold stock, by product code and then shelf. */
export async function listBalances(context, query) {
  const { productId, warehouseId, shelfId, q, cursor } = query;
  const productIds = productId ? [productId] : await fewProductsIn(context, query);
  const balances = fromCompany(context, 'products as p')
    .crossJoinLateral(shelfRowsOfProduct(warehouseId).as('b'))
    .select('p.id as productId')
    .selectAll('b')
    .$if(Boolean(productIds), (rows) => rows.where(isAnyOf('p.id', productIds)))
    .$if(Boolean(shelfId), (rows) => rows.where('b.shelfId', '=', shelfId))
    .$if(Boolean(q), (rows) => rows.where(matchesWords('p.searchText', q)))
    // Lets the index skip the products of earlier pages.
    .$if(Boolean(cursor), (rows) =>
      rows.where('p.sortKey', '>=', readCursor(cursor, Object.values(ORDER.keys))[0]),
    );
  const { items, nextCursor } = await pageOf(balances, ORDER, query);
  return { items: items.map((row) => balanceOf(row, context.company.currencyDecimals)), nextCursor };
}
