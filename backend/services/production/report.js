import { sql } from 'kysely';
import { isZero, qtyText, share, unitCostText } from '../../../domain/decimal.js';
import { finishedDocuments, sumByProductAndDay } from '../reports/finishedDocuments.js';

export async function readProduction(context, { from, to, warehouseId, machineId }) {
  const completed = finishedDocuments(context, 'production-orders', 'completedOn', {
    from,
    to,
    warehouseId,
    machineId,
  });
  const facts = sql`
    select day, sign, details ->> 'productId' as product_id, 1 as orders, details ->> 'plannedQty' as planned_qty, actual_qty,
      case when actual_qty > 0 then results ->> 'cost' end as cost,
      case when actual_qty = 0 then results ->> 'cost' end as ruined
    from ${completed.select(['details', 'results', sql`(results ->> 'actualQty')::numeric`.as('actualQty')])} completed`;
  const { rows, days, totals } = await sumByProductAndDay(context, facts, {
    quantities: ['orders', 'plannedQty', 'actualQty'],
    amounts: ['cost', 'ruined'],
  });
  return {
    rows: rows.map((row) => ({
      ...row,
      orders: Number(row.orders),
      yieldPct: isZero(row.plannedQty) ? null : qtyText(share('100', row.actualQty, row.plannedQty, 1)),
      unitCost: unitCostText(row.cost, row.actualQty, context.company.currencyDecimals),
    })),
    totals: { orders: Number(totals.orders), cost: totals.cost, ruined: totals.ruined },
    charts: { costByDay: days },
  };
}
