// Loads what the pure figures in domain/machines/ are worked out from.
import { sql } from 'kysely';
import { groupBy } from '../../../domain/collections.js';
import { dayOf } from '../../../domain/dates.js';
import { downtimeOf, hoursOf, stoppedTime, stopsIn } from '../../../domain/machines/figures.js';
import { periodOf } from '../../../domain/machines/period.js';
import { DAY, isoOf, lengthOf, spanOf } from '../../../domain/machines/spans.js';
import { timelineOf } from '../../../domain/machines/timeline.js';
import { shiftCount } from '../../../domain/machines/workingHours.js';
import { invalidField } from '../../../domain/refusal.js';
import { filtered } from '../../db/paging.js';
import { requireDocument } from '../documents/rows.js';
import { readRecord } from '../masters/records.js';
import { fromCompany } from '../records/tables.js';
import { machines } from './masters.js';
import { runsOn } from './status.js';
import { keptStops, REASON_NAME, stopOf, stopsDuring, withReason } from './stopRows.js';

const LONGEST_TIMELINE_DAYS = 31;
const MOST_SHIFTS = 2_000_000;

const companyPeriod = ({ company: { timeZone }, now }, from, to) => periodOf({ from, to, timeZone, now });

/** Wider than the period by more than any time zone's offset; the figures do the exact cutting. */
const around = ({ wall }) => ({ start: wall.start - DAY, end: wall.end + DAY });

const millisecondsOf = (column) => sql`json_agg((date_part('epoch', ${sql.ref(column)}) * 1000)::bigint)`;

/** Spans by machine. A year's stops come as a few lists of numbers, several times faster than as rows. */
async function stopSpans(context, period, machineId) {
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

async function firstLoggedDay(context, machineId, to) {
  const stops = filtered(keptStops(context), [['d.machineId', '=', machineId]]);
  const first = await stops.select('d.start').orderBy('d.start').limit(1).executeTakeFirst();
  const day = dayOf(first?.start ?? context.now, context.company.timeZone);
  return day < to ? day : to;
}

/** With no `from`, the period begins with the log. An archived machine is listed only where it has stops. */
export async function downtimeReport(context, { machineId, from: givenFrom, to: givenTo }) {
  const to = givenTo < context.today ? givenTo : context.today;
  const from = givenFrom ?? (await firstLoggedDay(context, machineId, to));
  const period = companyPeriod(context, from, to);
  const stopsOf = await stopSpans(context, period, machineId);
  const all = filtered(fromCompany(context, 'machines'), [['id', '=', machineId]])
    .selectAll()
    .orderBy('sortKey');
  const listed = (await all.execute())
    .map((machine) => ({ ...machine, stops: stopsIn(stopsOf(machine.id), period) }))
    .filter(({ archived, stops }) => !archived || stops.length);
  if (listed.reduce((count, { schedules }) => count + shiftCount(schedules, period), 0) > MOST_SHIFTS)
    throw invalidField('from', 'That period holds too many shifts. Choose a shorter one, or one machine.');
  const { each, totals, reasons, days } = downtimeOf(listed, period);
  const rows = listed.map(({ id, name }, index) => ({ machineId: id, machineName: name, ...each[index] }));
  const bars = reasons.map(({ reason, hours, runningSharePct }) => ({
    label: reason,
    value: hours,
    note: `${runningSharePct}% so far`,
  }));
  const worst = rows.map(({ machineName, downtimeHours }) => ({ label: machineName, value: downtimeHours }));
  return { rows, totals, reasons, charts: { machines: rows.length > 1 ? worst : [], reasons: bars, days } };
}

export async function machineTimeline(context, id, { from = context.today, to = from }) {
  const { schedules } = await readRecord(context, machines, id);
  if (to < from) throw invalidField('to', 'The last day is before the first');
  if (Date.parse(to) - Date.parse(from) >= LONGEST_TIMELINE_DAYS * DAY)
    throw invalidField('to', `A timeline covers at most ${LONGEST_TIMELINE_DAYS} days`);
  const period = companyPeriod(context, from, to);
  const runs = await runsOn(context, [id])
    .where(sql`(results->>'startedAt')::timestamptz`, '<', isoOf(around(period).end))
    .where(sql`coalesce(results->>'endedAt', 'infinity')::timestamptz`, '>', isoOf(around(period).start))
    .execute();
  const machine = {
    schedules,
    stops: (await stopSpans(context, period, id))(id),
    runs: runs.map((run) => spanOf(run, context.now)),
  };
  return { from, to, figures: downtimeOf([machine], period).totals, days: timelineOf(machine, period) };
}

/** The stops of an order's machine between its start and its end, each with the `hours` that fell inside. */
export async function stopsOfOrder(context, id) {
  const { machineId, startedAt, endedAt } = await requireDocument(context, 'production-orders', id);
  if (!machineId || !startedAt) return { items: [], downtimeHours: hoursOf(0) };
  const run = spanOf({ start: startedAt, end: endedAt }, context.now);
  const during = stopsDuring(context, run).where('d.machineId', '=', machineId).orderBy('d.start');
  const stops = (await withReason(during).execute()).map(stopOf);
  const lost = stoppedTime(
    stops.map((stop) => spanOf(stop, context.now)),
    [run],
  );
  const lostTo = groupBy(lost, (piece) => piece.id);
  return {
    items: stops
      .filter((stop) => lostTo.has(stop.id))
      .map((stop) => ({ ...stop, hours: hoursOf(lengthOf(lostTo.get(stop.id))) })),
    downtimeHours: hoursOf(lengthOf(lost)),
  };
}
