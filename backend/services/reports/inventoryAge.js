import { sql } from 'kysely';
import { shiftDay } from '../../../domain/dates.js';
import { amountsAsText, sum } from '../../../domain/decimal.js';
import { AGES } from '../../../domain/reports/stock.js';
import { byWarehouse, inWarehouse, pageOfProducts } from './productPages.js';
import { sumOverProducts } from './productSteps.js';
import { movesSince, ownMovesSince, readingAt } from './reading.js';
import { productsStocked } from './stockHistory.js';

const VALUES = AGES.map(({ valueKey }) => valueKey);
const FIELDS = [
  'warehouseId',
  'warehouseName',
  'qtyBase',
  'value',
  ...AGES.map(({ qtyKey }) => qtyKey),
  ...VALUES,
];

// Adding up in bulk is quicker than going product by product.
const LONGER_STEPS = 2;

const atLeast = (index) => (index < AGES.length ? sql.raw(`at_least_${index}`) : sql`0`);

/**
 * SQL for the stock that `isWanted`, less the moves in `since`: `at_least_N` is the quantity that has reached the Nth
 * age. Layers of the first age need not be read, as they are what is left.
 */
function agedStock(today, isWanted, since) {
  const lastDayOf = ({ fromDays }) => shiftDay(today, -fromDays);
  const reached = AGES.slice(1).map(
    (age, index) =>
      sql`coalesce(sum(qty) filter (where date <= ${lastDayOf(age)}), 0) as ${atLeast(index + 1)}`,
  );
  return sql`(
    select warehouse_id, sum(value) as value, sum(qty) filter (where date is null) as ${atLeast(0)}, ${sql.join(reached)}
    from (
      select product_id, warehouse_id, null::date as date, qty, value from stock_pools where ${isWanted}
      union all
      select product_id, warehouse_id, date, qty, null from stock_layers
      where ${isWanted} and date <= ${lastDayOf(AGES[1])}
      union all
      select product_id, warehouse_id, undone.* from ${since} m, lateral (
        select null::date, -qty_base, -value
        union all
        select date, -sign(qty_base) * qty, null from json_to_recordset(layers) as layer(date date, qty numeric)) undone
      where ${isWanted}) parts
    group by product_id, warehouse_id having sum(qty) filter (where date is null) > 0) aged`;
}

/** Rounding the running total, not each age, makes the ages add up to the stock's value. */
function valueOfAge(index, decimals) {
  const worth = (from) =>
    from === 0 ? sql`value` : sql`round(value * ${atLeast(from)} / ${atLeast(0)}, ${sql.lit(decimals)})`;
  return sql`${worth(index)} - ${worth(index + 1)}`;
}

function agesOfProduct({ company, today }, reading, warehouseId) {
  const isWanted = sql`company_id = p.company_id and product_id = p.id and ${inWarehouse(warehouseId)}`;
  const figures = AGES.map(
    (
      { qtyKey, valueKey },
      index,
    ) => sql`trim_scale(${atLeast(index)} - ${atLeast(index + 1)}) as ${sql.ref(qtyKey)},
      ${valueOfAge(index, company.currencyDecimals)} as ${sql.ref(valueKey)}`,
  );
  return byWarehouse(
    company,
    sql`
    select warehouse_id, trim_scale(${atLeast(0)}) as qty_base, value, ${sql.join(figures)}
    from ${agedStock(today, isWanted, ownMovesSince(reading))}`,
  );
}

function valueByAge(context, reading, warehouseId) {
  const { company, today } = context;
  const totals = VALUES.map(
    (key, index) => sql`sum(${valueOfAge(index, company.currencyDecimals)}) as ${sql.ref(key)}`,
  );
  return sumOverProducts(context, LONGER_STEPS * reading.stepSize, (inStep) => {
    const isWanted = sql`${inStep('productId')} and ${inWarehouse(warehouseId)}`;
    return sql`select ${sql.join(totals)} from ${agedStock(today, isWanted, movesSince(company, reading))}`;
  });
}

export async function readInventoryAge(context, { warehouseId, ...paging }) {
  const asText = (figures) => amountsAsText(figures, [...VALUES, 'value'], context.company.currencyDecimals);
  const reading = await readingAt(context, paging, VALUES);
  reading.totals ??= await valueByAge(context, reading, warehouseId);
  const totals = asText({ ...reading.totals, value: sum(Object.values(reading.totals)) });
  const ages = agesOfProduct(context, reading, warehouseId);
  const likely = productsStocked(context, reading, { warehouseId, from: context.today });
  const page = await pageOfProducts(context, reading, ages, FIELDS, likely);
  return {
    ...page,
    rows: page.rows.map(asText),
    totals,
    charts: { valueByAge: AGES.map(({ days, valueKey }) => ({ label: days, value: totals[valueKey] })) },
  };
}
