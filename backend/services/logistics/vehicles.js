import { sql } from 'kysely';
import { choice } from '../../../domain/fields.js';
import { VEHICLE_STATUSES, vehicleSchema } from '../../../domain/masters/vehicle.js';
import { conflictInField } from '../../../domain/refusal.js';
import { fromCompany, onRecord } from '../records/tables.js';

/** Refuses a vehicle that is on a trip, naming the shipment and pointing at `field`. */
export async function checkNotOnTrip(context, vehicle, field) {
  if (vehicle.status !== 'on_trip') return;
  const { number } = await fromCompany(context, 'documents')
    .select('number')
    .where('entity', '=', 'shipments')
    .where('status', '=', 'in_transit')
    .where(sql`details ->> 'vehicleId'`, '=', vehicle.id)
    .executeTakeFirst();
  const message = `${vehicle.plate} is on a trip until ${number} arrives`;
  throw conflictInField(field, 'on_trip', message);
}

export const setVehicleStatus = ({ db, company }, id, status) =>
  onRecord(db.updateTable('vehicles'), company, id)
    .set({ status, version: sql`version + 1` })
    .execute();

/** Only a shipment starts or ends a trip. */
async function prepareVehicle(context, vehicle, { existing }) {
  if (vehicle.status === 'on_trip') return { ...vehicle, status: existing?.status ?? 'available' };
  if (existing) await checkNotOnTrip(context, existing, 'status');
}

export const vehicles = {
  entity: 'vehicles',
  schema: vehicleSchema,
  namedBy: 'plate',
  filters: { status: choice(VEHICLE_STATUSES) },
  prepare: prepareVehicle,
};
