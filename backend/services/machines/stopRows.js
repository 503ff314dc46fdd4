import { sql } from 'kysely';
import { fromCompany } from '../records/tables.js';

export const REASON_NAME = sql`(select name from downtime_reasons where company_id = d.company_id and id = d.reason_id)`;

/** The stops that count, as `d`. */
export const keptStops = (context) => fromCompany(context, 'downtimes as d').where(sql`not d.deleted`);

export const withReason = (stops) => stops.selectAll('d').select(REASON_NAME.as('reason'));

/** A stop as the API gives it. */
export const stopOf = ({ companyId, fingerprint, reach, start, end, history, ...stop }) => ({
  ...stop,
  start: start.toISOString(),
  end: end && end.toISOString(),
  history: history.map(({ tappedAt, ...change }) => change),
});
