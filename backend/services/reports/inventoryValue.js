import { amountText, sum, unitCostText } from '../../../domain/decimal.js';
import { pageOfProducts, readingAt } from './productPages.js';
import { holdingsOfProduct, valueByDay } from './stockHistory.js';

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
