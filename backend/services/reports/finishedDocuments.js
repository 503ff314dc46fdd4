// For reports that add up finished documents by product, with a chart by day.
import { sql } from 'kysely';
import { amountsAsText, qtyText } from '../../../domain/decimal.js';
import { date as dateField } from '../../../domain/fields.js';
import { filtered, rowsOf } from '../../db/sql.js';
import { fromCompany } from '../records/tables.js';

const dayIn = (dayField) => sql`results ->> ${sql.lit(dayField)}`;

/** A list's filters and conditions for the documents behind a row. */
export const FINISHED_FILTERS = { finishedFrom: dateField, finishedTo: dateField };
export const finishedConditions = (dayField) => ({
  finishedFrom: (day) => sql`${dayIn(dayField)} >= ${day}`,
  finishedTo: (day) => sql`${dayIn(dayField)} <= ${day}`,
});

const REVERSED_ON = sql`(select date::text from documents r where r.company_id = d.company_id and r.id = d.reversed_by_id)`;

/**
 * The documents whose last step, dated by `dayField` in their results, fell in the period, and with a `sign` of -1
 * those reversed in it, as in the journal. One that did both is left out. Selects `day` and `sign`.
 */
export function finishedDocuments(context, entity, dayField, { from = '0', to = '9', ...header }) {
  const finishedOn = dayIn(dayField);
  const inPeriod = (day) => sql`coalesce(${day} between ${from} and ${to}, false)`;
  const ifFinished = (then, otherwise) =>
    sql`case when ${inPeriod(finishedOn)} then ${then} else ${otherwise} end`;
  return filtered(fromCompany(context, 'documents as d').where(finishedOn, 'is not', null), [
    ['entity', '=', entity],
    [inPeriod(finishedOn), '<>', inPeriod(REVERSED_ON)],
    ...Object.entries(header).map(([field, id]) => [sql`details ->> ${sql.lit(field)}`, '=', id]),
  ]).select([ifFinished(finishedOn, REVERSED_ON).as('day'), ifFinished(sql`1`, sql`-1`).as('sign')]);
}

/** Adds up the named columns of `facts`, a query that also has `product_id`, `day` and `sign`. Gives `{rows, days, totals}`. */
export async function sumByProductAndDay({ db, company }, facts, { quantities, amounts }) {
  const sums = [...quantities, ...amounts].map((key) =>
    sql`coalesce(sum(sign * ${sql.ref(key)}::numeric), 0)`.as(key),
  );
  const groups = await rowsOf(
    db,
    sql`
      select * from (
        select product_id::uuid, day as date, ${sql.join(sums)} from (${facts}) facts
        group by grouping sets (product_id, day, ())) sums
      order by (select sort_key from products where company_id = ${company.id} and id = sums.product_id)`,
  );
  const shown = groups.map((group) => ({
    ...amountsAsText(group, amounts, company.currencyDecimals),
    ...Object.fromEntries(quantities.map((key) => [key, qtyText(group[key])])),
  }));
  return {
    rows: shown.filter((group) => group.productId).map(({ date, ...row }) => row),
    days: shown.filter((group) => group.date),
    totals: shown.find((group) => !group.productId && !group.date),
  };
}
