import { sql } from 'kysely';
import { DAY, isoOf } from '../../../domain/dates.js';
import { downtimeOf } from '../../../domain/machines/figures.js';
import { spanOf } from '../../../domain/machines/spans.js';
import { timelineOf } from '../../../domain/machines/timeline.js';
import { invalidField } from '../../../domain/refusal.js';
import { readRecord } from '../masters/records.js';
import { machines } from './masters.js';
import { runsOn } from './status.js';
import { around, companyPeriod, stopSpans } from './stopSpans.js';

const LONGEST_TIMELINE_DAYS = 31;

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
