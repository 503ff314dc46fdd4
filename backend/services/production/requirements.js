import { needsOf, withShortage } from '../../../domain/production/materials.js';
import { isAnyOf } from '../../db/sql.js';
import { readRecord } from '../masters/records.js';
import { fromCompany } from '../records/tables.js';
import { recipes } from './recipes.js';

/** An order follows its recipe until it is released, and its own copy from then on. */
export async function recipeOf(context, order) {
  const { components, outputQty } = order.components
    ? order
    : await readRecord(context, recipes, order.recipeId);
  return { components, outputQty };
}

/** `{productId, needed, available, shortage}` for each component, against the stock in the order's warehouse. */
export async function requirementsOf(context, order) {
  const needs = needsOf(await recipeOf(context, order), order.plannedQty);
  const productIds = needs.map((need) => need.productId);
  const pools = await fromCompany(context, 'stockPools')
    .select(['productId', 'qty'])
    .where(isAnyOf('productId', productIds))
    .where('warehouseId', '=', order.warehouseId)
    .execute();
  const held = new Map(pools.map(({ productId, qty }) => [productId, qty]));
  return needs.map((need) => withShortage(need, held.get(need.productId) ?? '0'));
}
