import { sql } from 'kysely';
import { notFound } from '../../../domain/refusal.js';
import { fromCompany } from '../records/tables.js';

export const REASON_NAME = sql`(select name from downtime_reasons where company_id = d.company_id and id = d.reason_id)`;

/** The company's stops as `d`, deleted ones too. */
export const allStops = (context) => fromCompany(context, 'downtimes as d');

export const keptStops = (context) => allStops(context).where(sql`not d.deleted`);

/** The stops that share time with a span or only touch its end, counting an open one as endless. */
export const stopsDuring = (context, { start, end }) =>
  keptStops(context).where('d.start', '<=', new Date(end)).where('d.reach', '>', new Date(start));

export const withReason = (stops) => stops.selectAll('d').select(REASON_NAME.as('reason'));

export const findStopRow = (context, id) =>
  withReason(allStops(context)).where('d.id', '=', id).executeTakeFirst();

export async function requireStopRow(context, id, { evenDeleted = false } = {}) {
  const row = await findStopRow(context, id);
  if (!row || (row.deleted && !evenDeleted)) throw notFound('stop');
  return row;
}

/** A stop as the API gives it. */
export const stopOf = ({ companyId, fingerprint, reach, start, end, history, ...stop }) => ({
  ...stop,
  start: start.toISOString(),
  end: end && end.toISOString(),
  history: history.map(({ tappedEnd, ...change }) => change),
});
