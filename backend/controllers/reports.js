import { unique } from '../../domain/collections.js';
import { LIMITS } from '../../domain/limits.js';
import { rowsByPage } from '../../domain/pages.js';
import { plotted } from '../../domain/reports/charts.js';
import { sliceOf } from '../db/paging.js';
import { withNames } from '../services/records/names.js';
import { csvFile } from './csv.js';

/** Gives `pageAt(cursor)`. A report that gives no `nextCursor` has given every row, so it is read once and cut up. */
function pagesOf(read, context, query) {
  let whole;
  return async (cursor) => {
    const found = whole ?? (await read(context, { ...query, cursor }));
    if ('nextCursor' in found) return found;
    whole = found;
    return { ...whole, ...sliceOf(whole.rows, { cursor, limit: query.limit }) };
  };
}

export async function reportPage(report, read, context, query) {
  const { cursor, limit, ...filters } = query;
  const page = await pagesOf(read, context, query)(cursor);
  const period = { from: filters.from, to: filters.asOf ?? filters.to };
  const charts = report.charts.map((chart) => [chart.key, plotted(chart, page.charts[chart.key], period)]);
  return { filters, ...page, charts: Object.fromEntries(charts) };
}

/** Figures stay bare, so that a spreadsheet can add them up: the currency goes in the heading, and units in a column. */
const csvColumns = (columns, { currency }) => [
  ...columns.map(({ key, label, kind }) => ({
    key,
    label:
      label +
      ({ money: ` (${currency})`, price: ` (${currency})`, percent: ' (%)', hours: ' (h)' }[kind] ?? ''),
  })),
  ...unique(columns.flatMap(({ unit }) => unit ?? [])).map((key) => ({ key, label: 'Unit' })),
];

export async function reportCsv({ name, columns }, read, context, query) {
  const pageAt = pagesOf(read, context, { ...query, limit: LIMITS.pageSize });
  const first = await pageAt();

  async function* batches() {
    for await (const rows of rowsByPage(first, pageAt)) yield withNames(context, rows);
  }
  return csvFile(`${name}-${context.today}`, csvColumns(columns, context.company), batches());
}
