import { sql } from 'kysely';
import { amountsAsText, sum } from '../../../domain/decimal.js';
import { NO_ROWS, pageOfProducts } from './productPages.js';
import { readingAt } from './reading.js';
import { productsStocked, stockOfProduct, valueByDay } from './stockHistory.js';

const QUANTITIES = ['openingQty', 'inQty', 'outQty', 'closingQty'];
const VALUES = ['openingValue', 'inValue', 'outValue', 'closingValue'];

const movementOfProduct = (reading, { warehouseId, from = '-infinity', to }) => sql`
  select ''::text as place,
    trim_scale(sum(qty)) as opening_qty, trim_scale(sum(in_qty)) as in_qty, trim_scale(sum(out_qty)) as out_qty,
    trim_scale(sum(qty + in_qty - out_qty)) as closing_qty,
    sum(value) as opening_value, sum(in_value) as in_value, sum(out_value) as out_value,
    sum(value + in_value - out_value) as closing_value
  from (${stockOfProduct(reading, { warehouseId, from, to })}) stock
  having sum(qty + in_qty + out_qty) > 0`;

export async function readStockMovement(context, query) {
  const asText = (figures) => amountsAsText(figures, VALUES, context.company.currencyDecimals);
  const reading = await readingAt(context, query);
  const days = await valueByDay(context, reading, query);
  const isEarlier = ({ date }) => date < (query.from ?? '');
  const period = days.filter((day) => !isEarlier(day));
  const likely = productsStocked(context, reading, query);
  const page = days.length
    ? await pageOfProducts(
        context,
        reading,
        movementOfProduct(reading, query),
        [...QUANTITIES, ...VALUES],
        likely,
      )
    : NO_ROWS;
  return {
    ...page,
    rows: page.rows.map(asText),
    totals: asText({
      openingValue: sum(days.filter(isEarlier), (day) => day.value),
      inValue: sum(period, (day) => day.inValue),
      outValue: sum(period, (day) => day.outValue),
      closingValue: sum(days, (day) => day.value),
    }),
    charts: { valueByDay: period },
  };
}
