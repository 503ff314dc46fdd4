import { sql } from 'kysely';
import { shiftDay } from '../../../domain/dates.js';
import { amountText, sum, unitCostText } from '../../../domain/decimal.js';
import { pageOfProducts, readingAt } from './productPages.js';
import { stockOfProduct, valueByDay, withWarehouse } from './stockHistory.js';

function holdingsOfProduct(reading, warehouseId, day) {
  const stock = stockOfProduct(reading, { warehouseId, from: day ? shiftDay(day, 1) : 'infinity', to: day });
  return withWarehouse(
    sql`select warehouse_id, trim_scale(qty) as qty_base, value from (${stock}) stock where qty > 0`,
  );
}

export async function readInventoryValue(context, { warehouseId, to, asOf = to, cursor, limit }) {
  const decimals = context.company.currencyDecimals;
  const reading = await readingAt(context, cursor);
  const days = await valueByDay(context, reading, { warehouseId, to: asOf });
  const page = await pageOfProducts(context, reading, limit, holdingsOfProduct(reading, warehouseId, asOf));
  return {
    ...page,
    rows: page.rows.map((row) => ({
      ...row,
      avgCost: unitCostText(row.value, row.qtyBase, decimals),
      value: amountText(row.value, decimals),
    })),
    totals: {
      value: amountText(
        sum(days, (day) => day.value),
        decimals,
      ),
    },
    charts: { valueByDay: days },
  };
}
