import { sql } from 'kysely';
import { dayStart, shiftDay } from '../../../domain/dates.js';
import { pageOf } from '../../db/paging.js';
import { contains, filtered } from '../../db/sql.js';
import { matchesWords } from '../records/search.js';
import { fromCompany } from '../records/tables.js';
import { allStops, keptStops, stopOf, withReason } from './stopRows.js';

const WITH_STATUS = {
  begun: (context) => keptStops(context).where('d.start', '<=', context.now),
  open: (context) => keptStops(context).where('d.end', 'is', null),
  coming: (context) => keptStops(context).where('d.start', '>', context.now),
  deleted: (context) => allStops(context).where('d.deleted', '=', true),
};

export const STOP_STATUSES = Object.keys(WITH_STATUS);

function mentioning(context, q) {
  const named = (table) => fromCompany(context, table).select('id').where(matchesWords('searchText', q));
  return sql`(d.machine_id in ${named('machines')} or d.reason_id in ${named('downtimeReasons')}
    or ${contains(sql`d.note`, q)})`;
}

/** Latest first, except that coming stops are listed soonest first. `from` and `to` take every stop they touch. */
export async function listStops(context, { status, machineId, reasonId, kind, from, to, q, ...page }) {
  const { timeZone } = context.company;
  const stops = filtered((WITH_STATUS[status] ?? keptStops)(context), [
    ['d.machineId', '=', machineId],
    ['d.reasonId', '=', reasonId],
    ['d.kind', '=', kind],
    ['d.reach', '>', from && dayStart(from, timeZone)],
    ['d.start', '<', to && dayStart(shiftDay(to, 1), timeZone)],
  ]).$if(Boolean(q), (all) => all.where(mentioning(context, q)));
  const order = { keys: { 'd.start': 'timestamptz', 'd.id': 'uuid' }, descending: status !== 'coming' };
  const { items, nextCursor } = await pageOf(withReason(stops), order, page);
  return { items: items.map(stopOf), nextCursor };
}
