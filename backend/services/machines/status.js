// A machine's status is worked out from its stops and its production orders, never stored.
import { sql } from 'kysely';
import { groupBy } from '../../../domain/collections.js';
import { statusOf } from '../../../domain/machines/board.js';
import { conflict } from '../../../domain/refusal.js';
import { isAnyOf } from '../../db/sql.js';
import { fromCompany } from '../records/tables.js';
import { keptStops, REASON_NAME } from './stopRows.js';

const MACHINE_ID = sql`details->>'machineId'`;

const stopsCoveringNow = (context) =>
  keptStops(context).where('d.start', '<=', context.now).where('d.reach', '>', context.now);

/** The production orders that have been started, as `{id, number, machineId, start, end}`. */
export const runsOn = (context, machineIds) =>
  fromCompany(context, 'documents')
    .select(['id', 'number', MACHINE_ID.as('machineId')])
    .select([sql`results->>'startedAt'`.as('start'), sql`results->>'endedAt'`.as('end')])
    .where(sql`entity = 'production-orders' and reversal_of_id is null and results->>'startedAt' is not null`)
    .where(sql`${MACHINE_ID} = any(${machineIds}::text[])`);

/** Adds `status`, the `stops` that cover now (two, where a breakdown has run into a planned stop) and the `runs`. */
export async function withStatus(context, machines) {
  const ids = machines.map(({ id }) => id);
  const byMachine = (rows) => groupBy(rows, ({ machineId }) => machineId);
  const current = stopsCoveringNow(context)
    .select(['id', 'machineId', 'start', 'end', 'kind', REASON_NAME.as('reason')])
    .where(isAnyOf('d.machineId', ids))
    .orderBy('d.start');
  const stops = byMachine(await current.execute());
  const runs = byMachine(await runsOn(context, ids).where('status', '=', 'in_progress').execute());
  return machines.map((machine) => {
    const now = { stops: stops.get(machine.id) ?? [], runs: runs.get(machine.id) ?? [] };
    return { ...machine, ...now, status: statusOf(now) };
  });
}

/** The same status in SQL, to filter the list of machines by. */
export function statusColumn(context) {
  const busy = fromCompany(context, 'documents')
    .select(MACHINE_ID)
    .where(sql`entity = 'production-orders' and status = 'in_progress'`);
  return sql`case when id in ${stopsCoveringNow(context).select('d.machineId')} then 'down'
    when id::text in ${busy} then 'running' else 'idle' end`;
}

export async function checkMachineIsUp(context, machineId) {
  const named = fromCompany(context, 'machines')
    .select(['id', 'name', 'archived'])
    .where('id', '=', machineId);
  const [{ name, archived, stops }] = await withStatus(context, await named.execute());
  if (archived) throw conflict('archived', `${name} is archived`);
  if (stops.length) throw conflict('machine_down', `${name} is down (${stops[0].reason})`);
}

export async function countMachinesDown(context) {
  const inUse = fromCompany(context, 'machines').select('id').where('archived', '=', false);
  const down = stopsCoveringNow(context)
    .where('d.machineId', 'in', inUse)
    .select(sql`count(distinct d.machine_id)`.as('count'));
  return (await down.executeTakeFirst()).count;
}
