import { sql } from 'kysely';
import { shiftDay } from '../../../domain/dates.js';
import { amountText, sum, unitCostText } from '../../../domain/decimal.js';
import { byWarehouse, NO_ROWS, pageOfProducts, readingAt } from './productPages.js';
import { stockOfProduct, valueByDay } from './stockHistory.js';

function holdingsOfProduct({ company }, reading, warehouseId, day) {
  const stock = stockOfProduct(reading, { warehouseId, from: day ? shiftDay(day, 1) : 'infinity', to: day });
  return byWarehouse(
    company,
    sql`select warehouse_id, trim_scale(qty) as qty_base, value from (${stock}) stock where qty > 0`,
  );
}

export async function readInventoryValue(context, { warehouseId, to, asOf = to, cursor, limit }) {
  const decimals = context.company.currencyDecimals;
  const reading = await readingAt(context, cursor);
  const days = await valueByDay(context, reading, { warehouseId, to: asOf });
  const holdings = holdingsOfProduct(context, reading, warehouseId, asOf);
  const page = days.length ? await pageOfProducts(context, reading, limit, holdings) : NO_ROWS;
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
