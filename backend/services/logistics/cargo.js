import { sql } from 'kysely';
import { indexBy } from '../../../domain/collections.js';
import { qtyText, sum } from '../../../domain/decimal.js';
import { weightWarnings } from '../../../domain/logistics/weight.js';
import { companyKey, isAnyOf, rowsOf } from '../../db/sql.js';
import { fromCompany } from '../records/tables.js';

async function weighedNotes({ db, company }, ids) {
  const isWanted = sql`company_id = ${companyKey(company)} and id = wanted.id`;
  const notes = await rowsOf(
    db,
    sql`
      select note.*, weight_kg, is_weighed from unnest(${ids}::uuid[]) wanted(id), lateral (
        select id, number, details ->> 'customerName' as customer_name, details ->> 'destination' as destination
        from documents where ${isWanted} limit 1) note, lateral (
        select weight_kg, is_weighed from shipped_notes where ${isWanted}
        union all select weight_kg, is_weighed from weighed_notes where ${isWanted} and status = 'posted' limit 1) weight`,
  );
  return indexBy(notes);
}

/** Gives each shipment its `notes`, their `weightKg`, the vehicle's `capacityKg` and any `warnings`. */
export async function withCargo(context, shipments) {
  const noteIds = shipments.flatMap((shipment) => shipment.deliveryNoteIds);
  const vehicleIds = shipments.map((shipment) => shipment.vehicleId);
  const notesById = await weighedNotes(context, noteIds);
  const fleet = indexBy(
    await fromCompany(context, 'vehicles').selectAll().where(isAnyOf('id', vehicleIds)).execute(),
  );
  return shipments.map((shipment) => {
    const vehicle = fleet.get(shipment.vehicleId);
    const notes = shipment.deliveryNoteIds.map((id) => notesById.get(id));
    const weightKg = qtyText(sum(notes, (note) => note.weightKg));
    return {
      ...shipment,
      notes,
      weightKg,
      capacityKg: vehicle.capacityKg,
      warnings: weightWarnings(weightKg, vehicle),
    };
  });
}
