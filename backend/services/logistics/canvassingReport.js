import { sql } from 'kysely';
import { finishedDocuments, sumByProductAndDay } from '../reports/finishedDocuments.js';

export async function readCanvassing(context, { from, to, warehouseId, vehicleId }) {
  const settled = finishedDocuments(context, 'canvas-loads', 'settledOn', {
    from,
    to,
    warehouseId,
    vehicleId,
  });
  const facts = sql`
    select day, sign, "productId" as product_id, "qtyBase" as loaded_qty, "soldBase" as sold_qty,
      "returnedBase" as returned_qty, takings, "soldCost" as cost, takings - "soldCost" as margin
    from ${settled.select(['lines', 'lineResults'])} settled, rows from (
      json_to_recordset(lines) as ("productId" uuid, "qtyBase" numeric),
      json_to_recordset(line_results)
        as ("soldBase" numeric, "returnedBase" numeric, takings numeric, "soldCost" numeric))`;
  const { rows, days, totals } = await sumByProductAndDay(context, facts, {
    quantities: ['loadedQty', 'soldQty', 'returnedQty'],
    amounts: ['takings', 'cost', 'margin'],
  });
  return {
    rows,
    totals: { takings: totals.takings, cost: totals.cost, margin: totals.margin },
    charts: { takingsByDay: days.map(({ date, takings }) => ({ date, value: takings })) },
  };
}
