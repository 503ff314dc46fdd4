// Loads what the pure figures in domain/machines/ are worked out from.
import { sql } from 'kysely';
import { groupBy } from '../../../domain/collections.js';
import { DAY } from '../../../domain/dates.js';
import { periodOf } from '../../../domain/machines/period.js';
import { filtered } from '../../db/sql.js';
import { REASON_NAME, stopsDuring } from './stopRows.js';

export const companyPeriod = ({ company: { timeZone }, now }, from, to) =>
  periodOf({ from, to, timeZone, now });

/** Wider than the period by more than any time zone's offset; the figures do the exact cutting. */
export const around = ({ wall }) => ({ start: wall.start - DAY, end: wall.end + DAY });

const millisecondsOf = (column) => sql`json_agg((date_part('epoch', ${sql.ref(column)}) * 1000)::bigint)`;

/** Spans by machine. A year's stops come as a few lists of numbers, several times faster than as rows. */
export async function stopSpans(context, period, machineId) {
  const groups = await filtered(stopsDuring(context, around(period)), [['d.machineId', '=', machineId]])
    .select(['d.machineId', 'd.kind', REASON_NAME.as('reason')])
    .select([millisecondsOf('d.start').as('starts'), millisecondsOf('d.end').as('ends')])
    .groupBy(['d.companyId', 'd.machineId', 'd.reasonId', 'd.kind'])
    .execute();
  const spansOf = ({ kind, reason, starts, ends }) =>
    starts.map((start, index) => ({
      start,
      end: ends[index] ?? period.now,
      isOpen: ends[index] === null,
      kind,
      reason,
    }));
  const byMachine = groupBy(groups, (group) => group.machineId);
  return (id) => (byMachine.get(id) ?? []).flatMap(spansOf);
}
