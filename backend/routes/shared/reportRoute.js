import { choice, date, id } from '../../../domain/fields.js';
import { reportCsv, reportPage } from '../../controllers/reports.js';
import { DATE_RANGE, listQuery } from './schemas.js';

export const FORMAT = { format: choice(['json', 'csv']).describe('csv gives every row, as a file') };

const fieldsOf = (filter) =>
  ({ period: DATE_RANGE, asOf: { asOf: date, to: date } })[filter] ?? { [filter]: id };

/** The route of a report. `read(context, query)` gives `{rows, totals, charts}`; docs/extending.md has the rest. */
export const reportRoute = (report, read) => ({
  method: 'get',
  path: `/reports/${report.name}`,
  permission: `report:${report.name}`,
  summary: report.summary,
  query: listQuery(Object.assign({}, FORMAT, ...report.filters.map(fieldsOf)))
    .omit({ q: true })
    .refine(({ from, to }) => !(from > to), { path: ['to'], error: 'The last day is before the first' }),
  handle: (context, { query }) =>
    (query.format === 'csv' ? reportCsv : reportPage)(report, read, context, query),
});
