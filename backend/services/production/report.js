import { sql } from 'kysely';
import { isZero, qtyText, share, unitCostText } from '../../../domain/decimal.js';
import { sumByProductAndDay } from '../reports/finishedDocuments.js';

const FIGURES = {
  quantities: { orders: sql`1`, plannedQty: sql`planned_qty`, actualQty: sql`done_qty` },
  amounts: {
    cost: sql`case when done_qty > 0 then cost end`,
    ruined: sql`case when done_qty = 0 then cost end`,
  },
};

export async function readProduction(context, query) {
  const { rows, nextCursor, days, totals } = await sumByProductAndDay(
    context,
    'production-orders',
    query,
    FIGURES,
  );
  return {
    rows: rows.map((row) => ({
      ...row,
      orders: Number(row.orders),
      yieldPct: isZero(row.plannedQty) ? null : qtyText(share('100', row.actualQty, row.plannedQty, 1)),
      unitCost: unitCostText(row.cost, row.actualQty, context.company.currencyDecimals),
    })),
    nextCursor,
    totals: { orders: Number(totals.orders), cost: totals.cost, ruined: totals.ruined },
    charts: { costByDay: days },
  };
}
