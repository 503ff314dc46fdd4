import { filtered } from '../../db/sql.js';
import { fromCompany } from '../records/tables.js';

/** The `parts` for `pageOf`: the days of a period on which a warehouse, shelf, account or document type was posted to. */
export const daysPostedTo = (context, subject, { from, to }) =>
  subject && {
    rows: filtered(fromCompany(context, 'postingDays as day'), [
      ['day.subject', '=', subject],
      ['day.date', '>=', from],
      ['day.date', '<=', to],
    ]),
    key: 'day.date',
    column: 'date',
  };
