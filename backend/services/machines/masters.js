import { sql } from 'kysely';
import { choice, queryFlag } from '../../../domain/fields.js';
import { machineSchema, reasonSchema, STOP_KINDS } from '../../../domain/machines/schemas.js';
import { createRecord } from '../masters/records.js';
import { fromCompany } from '../records/tables.js';
import { withStatus } from './status.js';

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
  filters: { archived: queryFlag },
  present: withStatus,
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
