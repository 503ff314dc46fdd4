import { sql } from 'kysely';
import { sumOverProducts } from '../reports/productSteps.js';
import { movesSince, stepsOverProducts } from '../reports/reading.js';

/** Each kind of row adds to, or takes from, totals that must come to zero for every shelf and every pool. */
const gapsIn = (inStep) => sql`
  select count(*) filter (where shelf_gap <> 0) as shelves_off, sum(pool_gap) as pool_gap, sum(value_gap) as value_gap,
    sum(layer_gap) as layer_gap, sum(unsound) as unsound
  from (
    select product_id, warehouse_id, sum(shelf_gap) as shelf_gap, sum(pool_gap) as pool_gap, sum(value_gap) as value_gap,
      sum(layer_gap) as layer_gap, count(*) filter (where is_unsound) as unsound
    from (
      select product_id, warehouse_id, shelf_id, -sum(qty_base), -sum(qty_base), -sum(value), 0, false
        from stock_moves where ${inStep} group by 1, 2, 3
      union all select product_id, warehouse_id, shelf_id, qty, 0, 0, 0, qty < 0 from stock_balances where ${inStep}
      union all select product_id, warehouse_id, null, 0, 0, 0, -qty, qty < 0 from stock_layers where ${inStep}
      union all select product_id, warehouse_id, null, 0, qty, value, qty, qty < 0 or value < 0 or qty = 0 and value > 0
        from stock_pools where ${inStep}
    ) part(product_id, warehouse_id, shelf_id, shelf_gap, pool_gap, value_gap, layer_gap, is_unsound)
    group by product_id, warehouse_id, shelf_id) shelf
  group by product_id, warehouse_id`;

/** Holds balances and layers against the moves, some products at a time. Gives the faults, and the value at `upToSeq`. */
export async function auditStock(context, upToSeq) {
  const { stepSize } = await stepsOverProducts(context);
  return sumOverProducts(context, stepSize, (inRange) => {
    const inStep = inRange('productId');
    return sql`
      select sum(shelves_off) + count(*) filter (where pool_gap <> 0 or value_gap <> 0) as balances_off,
        count(*) filter (where layer_gap <> 0) as layers_off, sum(unsound) as unsound,
        (select sum(value) from stock_pools where ${inStep})
          - (select coalesce(sum(value), 0) from ${movesSince(context.company, { upToSeq })} m where ${inStep}) as value
      from (${gapsIn(inStep)}) pool`;
  });
}
