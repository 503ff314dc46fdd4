import { sql } from 'kysely';
import { shiftDay } from '../../../domain/dates.js';
import { amountText, sum, unitCostText } from '../../../domain/decimal.js';
import { byWarehouse, NO_ROWS, pageOfProducts } from './productPages.js';
import { PRODUCTS_PER_STEP, readingAt } from './reading.js';
import { productsStocked, stockOfProduct, valueByDay } from './stockHistory.js';

const FIELDS = ['warehouseId', 'warehouseName', 'qtyBase', 'value'];

function holdingsOfProduct({ company }, reading, warehouseId, day) {
  const stock = stockOfProduct(reading, { warehouseId, from: day ? shiftDay(day, 1) : 'infinity', to: day });
  return byWarehouse(
    company,
    sql`select warehouse_id, trim_scale(qty) as qty_base, value from (${stock}) stock where qty > 0`,
  );
}

export async function readInventoryValue(context, query) {
  const { warehouseId, asOf = query.to } = query;
  const decimals = context.company.currencyDecimals;
  const reading = await readingAt(context, query);
  // Today's stock is read without its moves.
  if (!asOf) reading.stepSize = PRODUCTS_PER_STEP;
  const days = await valueByDay(context, reading, { warehouseId, to: asOf });
  const holdings = holdingsOfProduct(context, reading, warehouseId, asOf);
  const likely = productsStocked(context, reading, { warehouseId, from: asOf ?? context.today, to: asOf });
  const page = days.length ? await pageOfProducts(context, reading, holdings, FIELDS, likely) : NO_ROWS;
  for (const row of page.rows) {
    row.avgCost = unitCostText(row.value, row.qtyBase, decimals);
    row.value = amountText(row.value, decimals);
  }
  return {
    ...page,
    totals: {
      value: amountText(
        sum(days, (day) => day.value),
        decimals,
      ),
    },
    charts: { valueByDay: days },
  };
}
