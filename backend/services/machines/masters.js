import { sql } from 'kysely';
import { choice, queryFlag } from '../../../domain/fields.js';
import {
  MACHINE_STATUSES,
  machineSchema,
  reasonSchema,
  STOP_KINDS,
} from '../../../domain/machines/schemas.js';
import { conflict } from '../../../domain/refusal.js';
import { createRecord } from '../masters/records.js';
import { sortKeyOf } from '../masters/rows.js';
import { fromCompany } from '../records/tables.js';
import { statusColumn, withStatus } from './status.js';

const USUAL_REASONS = {
  unplanned: ['Breakdown', 'Jam', 'No material', 'No operator', 'Power cut'],
  planned: ['Changeover', 'Cleaning', 'Maintenance', 'Holiday'],
};

/** Stops are too many to keep links for, so they are counted. Deleted ones are history too. */
const usesThrough = (column) => async (context, record, linked) => {
  const stops = fromCompany(context, 'downtimes').where(column, '=', record.id);
  const { count } = await stops.select(sql`count(*)`.as('count')).executeTakeFirst();
  return count ? [...linked, { entity: 'downtimes', count }] : linked;
};

export const machines = {
  entity: 'machines',
  schema: machineSchema,
  namedBy: 'name',
  filters: { archived: queryFlag, status: choice(MACHINE_STATUSES) },
  derived: { status: statusColumn },
  present: withStatus,
  async prepare(context, { archived }, { existing }) {
    if (!archived || !existing || existing.archived) return;
    const [{ name, stops, runs }] = await withStatus(context, [existing]);
    if (runs.length || stops.some(({ end }) => !end))
      throw conflict('in_use', `End the ${runs.length ? 'order' : 'stop'} on ${name} before you archive it`);
  },
  uses: usesThrough('machineId'),
};

export const reasons = {
  entity: 'downtime-reasons',
  schema: reasonSchema,
  namedBy: 'name',
  filters: { archived: queryFlag, kind: choice(STOP_KINDS) },
  uses: usesThrough('reasonId'),
};

export async function addUsualReasons(context) {
  for (const [kind, names] of Object.entries(USUAL_REASONS)) {
    for (const name of names) await createRecord(context, reasons, { name, kind, archived: false });
  }
}

/** The company's reason of that name, whatever its letter case and spaces. A new one joins the list. */
export async function reasonNamed(context, typed, kind) {
  const known = fromCompany(context, 'downtimeReasons').selectAll().where('sortKey', '=', sortKeyOf(typed));
  const fresh = reasonSchema.parse({ name: typed.replace(/\s+/g, ' '), kind });
  return (await known.executeTakeFirst()) ?? createRecord(context, reasons, fresh);
}
