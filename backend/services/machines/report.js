import { dayOf } from '../../../domain/dates.js';
import { downtimeOf, stopsIn } from '../../../domain/machines/figures.js';
import { shiftCount } from '../../../domain/machines/workingHours.js';
import { invalidField } from '../../../domain/refusal.js';
import { filtered } from '../../db/sql.js';
import { fromCompany } from '../records/tables.js';
import { keptStops } from './stopRows.js';
import { companyPeriod, stopSpans } from './stopSpans.js';

const MOST_SHIFTS = 2_000_000;

async function firstLoggedDay(context, machineId, to) {
  const stops = filtered(keptStops(context), [['d.machineId', '=', machineId]]);
  const first = await stops.select('d.start').orderBy('d.start').limit(1).executeTakeFirst();
  const day = dayOf(first?.start ?? context.now, context.company.timeZone);
  return day < to ? day : to;
}

/** With no `from`, the period begins with the log. An archived machine is listed only where it has stops. */
export async function readDowntime(context, { machineId, from: givenFrom, to: givenTo }) {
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
