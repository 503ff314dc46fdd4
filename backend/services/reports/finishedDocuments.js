// For reports that add up finished documents by product, with a chart by day. They read `finished_lines`.
import { sql } from 'kysely';
import { amountsAsText, qtyText } from '../../../domain/decimal.js';
import { date as dateField } from '../../../domain/fields.js';
import { pageOf } from '../../db/paging.js';
import { filtered, inSnapshot, isAmong, rowsOf } from '../../db/sql.js';
import { fromCompany } from '../records/tables.js';

const dayIn = (dayField) => sql`results ->> ${sql.lit(dayField)}`;

/** A list's filters and conditions for the documents behind a row. */
export const FINISHED_FILTERS = { finishedFrom: dateField, finishedTo: dateField };
export const finishedConditions = (dayField) => ({
  finishedFrom: (day) => sql`${dayIn(dayField)} >= ${day}`,
  finishedTo: (day) => sql`${dayIn(dayField)} <= ${day}`,
});

/**
 * The lines of the documents that were finished in the period, and with a `sign` of -1 of those reversed in it, as in
 * the journal. One that did both is left out.
 */
function linesOfPeriod(context, entity, { from = '-infinity', to = 'infinity', ...ids }) {
  const inPeriod = (day) => sql`(${day} between ${from}::date and ${to}::date)`;
  const isFinished = inPeriod(sql`finished_on`);
  const lines = filtered(fromCompany(context, 'finishedLines'), [
    ['entity', '=', entity],
    [isFinished, '<>', sql`coalesce(${inPeriod(sql`reversed_on`)}, false)`],
    ...['warehouseId', 'machineId', 'vehicleId'].map((field) => [field, '=', ids[field]]),
  ]);
  return sql`(
    select *, case when ${isFinished} then finished_on else reversed_on end as date,
      case when ${isFinished} then 1 else -1 end as sign
    from ${lines.selectAll()} line) line`;
}

/** Adds up figures, each given as SQL on a line. Gives a page of `rows` by product, the `days` and the `totals`. */
export const sumByProductAndDay = (context, entity, query, { quantities, amounts }) =>
  inSnapshot(context.db, async (db) => {
    const lines = linesOfPeriod(context, entity, query);
    const sums = sql.join(
      Object.entries({ ...quantities, ...amounts }).map(([key, figure]) =>
        sql`coalesce(sum(sign * (${figure})), 0)::numeric`.as(key),
      ),
    );
    const shown = (group) => ({
      ...amountsAsText(group, Object.keys(amounts), context.company.currencyDecimals),
      ...Object.fromEntries(Object.keys(quantities).map((key) => [key, qtyText(group[key])])),
    });
    // A long file would otherwise go over every line again for each of its pages.
    const isRestOfFile = query.format === 'csv' && query.cursor;
    const products = fromCompany({ ...context, db }, 'products as p')
      .$if(!isRestOfFile, (all) =>
        all.where(isAmong('p.id', sql`(select distinct product_id from ${lines})`)),
      )
      .crossJoinLateral(
        sql`(select ${sums} from ${lines} where product_id = p.id having count(*) > 0)`.as('sums'),
      )
      .select('p.id as productId')
      .selectAll('sums');
    const { items, nextCursor } = await pageOf(products, { keys: { sortKey: 'text' } }, query);
    const page = { rows: items.map(shown), nextCursor, days: [], totals: {} };
    if (isRestOfFile) return page;
    const days = await rowsOf(
      db,
      sql`select date, ${sums} from ${lines} where product_id is null group by rollup (date)`,
    );
    return {
      ...page,
      days: days.filter(({ date }) => date),
      totals: shown(days.find(({ date }) => !date)),
    };
  });
